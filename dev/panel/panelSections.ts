import type { ComponentType } from "react";

import type { DevSession } from "../DevSession";
import { BackgroundSection } from "./BackgroundSection";
import { BillingSection } from "./BillingSection";
import { ICloudSection } from "./ICloudSection";
import { NetworkSection } from "./NetworkSection";
import { PermissionsSection } from "./PermissionsSection";
import { ScenarioSection } from "./ScenarioSection";
import { WidgetSection } from "./WidgetSection";

/** In display order. */
export const panelSections: Record<string, ComponentType<DevSession>> = {
  ScenarioSection,
  NetworkSection,
  ICloudSection,
  BillingSection,
  PermissionsSection,
  BackgroundSection,
  WidgetSection,
};
