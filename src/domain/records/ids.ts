import { v5 as createNameBasedId } from "uuid";

import type { IsoDate } from "../dates";

/** Part of the storage format: two devices must derive the same id from the same name. */
const ID_NAMESPACE = "b0c7f0f4-5d0e-4c55-9a54-2f6f3c1d8e71";

export function deriveId(...nameParts: (string | null)[]): string {
  return createNameBasedId(nameParts.join("\n"), ID_NAMESPACE);
}

export function deriveDayId(date: IsoDate, vehicleId: string): string {
  return deriveId("day", date, vehicleId);
}

export function deriveLegId(fromStopId: string, toStopId: string): string {
  return deriveId("leg", fromStopId, toStopId);
}

export function deriveRouteId(
  legId: string,
  fromLocationKey: string | null,
  toLocationKey: string | null,
): string {
  return deriveId("route", legId, fromLocationKey, toLocationKey);
}
