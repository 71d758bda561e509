import type { Coordinate } from "../../contract/api";
import type { Region } from "../domain/reminders/regions";

/** Only `granted` ("Always", with Precise Location on) lets the system monitor regions. */
export type LocationPermission = "granted" | "approximate" | "denied";

export interface RegionEvent {
  regionId: string;
  isInside: boolean;
}

export interface Geofencing {
  getPermission(): Promise<LocationPermission>;
  /** Shows the "While Using" and "Always" prompts unless the user has already answered them. */
  requestPermission(): Promise<LocationPermission>;
  /** Null when the device cannot determine its position. */
  getPosition(): Promise<Coordinate | null>;
  /**
   * Replaces the monitored regions; an empty list stops monitoring. The system then reports the
   * current state of every region, and does so again at each launch.
   */
  setRegions(regions: readonly Region[]): Promise<void>;
  /** Must be called while the entry module is evaluated, since an event can launch the app. */
  defineTask(handleEvent: (event: RegionEvent) => Promise<void>): void;
}
