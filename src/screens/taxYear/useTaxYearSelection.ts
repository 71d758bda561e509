import { useLocalSearchParams } from "expo-router";
import { useState } from "react";

import { getYear } from "../../domain/dates";
import { findDefaultVehicle } from "../../domain/profile";
import { getEarliestDate } from "../../domain/rates";
import { useLedger, useProfile, useToday } from "../../store/ledgerHooks";

/** Starts from the route's `year` and `vehicleId`, or else the current year and the default vehicle. */
export function useTaxYearSelection() {
  const params = useLocalSearchParams<{ year?: string; vehicleId?: string }>();
  const profile = useProfile();
  const currentYear = getYear(useToday());
  const earliestYear = useLedger((state) => getYear(getEarliestDate(state.irsRates)));
  const [requestedYear, selectYear] = useState(Number(params.year));
  const [vehicleId, selectVehicle] = useState(params.vehicleId ?? null);
  const isYearValid =
    Number.isInteger(requestedYear) &&
    requestedYear >= earliestYear &&
    requestedYear <= currentYear;
  const year = isYearValid ? requestedYear : currentYear;

  return {
    year,
    vehicle: profile.vehicles.find(({ id }) => id === vehicleId) ?? findDefaultVehicle(profile),
    hasPrevious: year > earliestYear,
    isCurrentYear: year === currentYear,
    selectYear,
    selectVehicle,
  };
}
