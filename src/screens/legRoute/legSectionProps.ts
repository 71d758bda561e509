import type { Leg } from "../../domain/leg";
import type { LegForm } from "./useLegForm";

export interface LegSectionProps {
  leg: Leg;
  form: LegForm;
  /** False when a lapsed subscription has made the leg's vehicle read-only. */
  isEditable: boolean;
}
