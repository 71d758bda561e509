import { useLocalSearchParams } from "expo-router";
import { useMemo } from "react";
import { z } from "zod";

import type { DayKey } from "../domain/day";
import { findDefaultVehicle } from "../domain/profile";
import { getEarliestDate } from "../domain/rates";
import { useLedger, useProfile, useToday } from "../store/ledgerHooks";

const dateSchema = z.iso.date();

/**
 * The day that the route's `date` and `vehicleId` name. They default to today, which follows the
 * clock, and the default vehicle. Null when either is invalid.
 */
export function useDayKeyParams(): DayKey | null {
  const today = useToday();
  const profile = useProfile();
  const earliestDate = useLedger((state) => getEarliestDate(state.irsRates));
  const params = useLocalSearchParams<Partial<DayKey>>();
  const { date = today, vehicleId = findDefaultVehicle(profile)?.id ?? "" } = params;
  const isValid =
    dateSchema.safeParse(date).success &&
    date >= earliestDate &&
    profile.vehicles.some(({ id }) => id === vehicleId);
  return useMemo(() => (isValid ? { date, vehicleId } : null), [isValid, date, vehicleId]);
}
