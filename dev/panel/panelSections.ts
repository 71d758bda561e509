import type { ComponentType } from "react";

import type { DevSession } from "../DevSession";
import { NetworkSection } from "./NetworkSection";
import { ScenarioSection } from "./ScenarioSection";

/** In display order. */
export const panelSections: Record<string, ComponentType<DevSession>> = {
  ScenarioSection,
  NetworkSection,
};
