import type { Services } from "../src/services/createServices";
import type { DevAdapters } from "./createDevAdapters";

/** What the dev panel's sections and the browser tests control. */
export interface DevSession {
  adapters: DevAdapters;
  services: Services;
}

declare global {
  /** The running session, for the browser's console and for `page.evaluate`. */
  var dev: DevSession;
}
