import { useLocalSearchParams } from "expo-router";
import { z } from "zod";

import { getYear } from "../../domain/dates";
import { getPeriod, type Period } from "../../domain/periods";
import type { Vehicle } from "../../domain/profile";
import { useProfile, useToday } from "../../store/ledgerHooks";

const MAX_YEAR_COUNT = 100;

const periodSchema = z
  .object({ startDate: z.iso.date(), endDate: z.iso.date() })
  .refine(
    ({ startDate, endDate }) =>
      startDate <= endDate && getYear(endDate) - getYear(startDate) < MAX_YEAR_COUNT,
  );

/** The route's period and vehicle. They default to the current year and all vehicles. */
export function useReviewParams(): { period: Period; vehicle: Vehicle | undefined } {
  const params = useLocalSearchParams();
  const today = useToday();
  return {
    period: periodSchema.safeParse(params).data ?? getPeriod("year", today),
    vehicle: useProfile().vehicles.find(({ id }) => id === params.vehicleId),
  };
}
