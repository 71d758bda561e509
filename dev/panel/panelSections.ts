import type { ComponentType } from "react";

import type { DevSession } from "../DevSession";
import { BackgroundSection } from "./BackgroundSection";
import { BillingSection } from "./BillingSection";
import { NetworkSection } from "./NetworkSection";
import { PermissionsSection } from "./PermissionsSection";
import { ScenarioSection } from "./ScenarioSection";
import { WidgetSection } from "./WidgetSection";

/** In display order. */
export const panelSections: Record<string, ComponentType<DevSession>> = {
  ScenarioSection,
  NetworkSection,
  BillingSection,
  PermissionsSection,
  BackgroundSection,
  WidgetSection,
};
