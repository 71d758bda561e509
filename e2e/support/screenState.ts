import type { Page } from "playwright-core";

import type { PreviewOptions } from "./openPreview";

/** Each file in e2e/screenshots/ exports the states of one screen as `states`. */
export interface ScreenState extends Pick<PreviewOptions, "scenario" | "path" | "now"> {
  /** Unique and in kebab case, starting with the screen's name: "today-pending-leg". */
  name: string;
  /** Brings the opened route into this state, and resolves once the state is visible. */
  prepare?: (page: Page) => Promise<unknown>;
}
