import { router } from "expo-router";

import type { DayKey } from "../domain/day";

export function openDay({ date, vehicleId }: DayKey): void {
  router.push({ pathname: "/day", params: { date, vehicleId } });
}
