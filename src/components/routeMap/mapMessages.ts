import type { Coordinate } from "../../../contract/api";
import type { MapColors } from "./mapColors";

export interface MapRoute {
  /** Encoded polyline, precision 5. */
  polyline: string;
  distanceLabel: string;
  roadName: string | null;
}

export interface MapEndpoint extends Coordinate {
  label: string;
}

export interface MapScene {
  routes: MapRoute[];
  selectedIndex: number | null;
  start: MapEndpoint | null;
  end: MapEndpoint | null;
  colors: MapColors;
}

/** From the app to the page. `base64` is null when the tile archive is absent or unreadable. */
export type HostMessage =
  { type: "scene"; scene: MapScene } | { type: "bytes"; requestId: number; base64: string | null };

/** From the page to the app. */
export type PageMessage =
  | { type: "ready" }
  | { type: "read"; requestId: number; offset: number; length: number }
  | { type: "select"; routeIndex: number };
