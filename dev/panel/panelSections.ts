import type { ComponentType } from "react";

import type { DevSession } from "../DevSession";
import { NetworkSection } from "./NetworkSection";

/** In display order. */
export const panelSections: Record<string, ComponentType<DevSession>> = {
  NetworkSection,
};
