import { useMemo } from "react";

import type { StopLocation } from "../../domain/location";
import { filterLocations, listKnownLocations } from "../../domain/locationSearch";
import { useProfile, useRecentDays } from "../../store/ledgerHooks";

/** The saved places and recent stops that match `text`. Empty text matches all. */
export function useKnownLocations(text: string): StopLocation[] {
  const { places } = useProfile();
  const days = useRecentDays();
  const locations = useMemo(() => listKnownLocations(places, days), [places, days]);
  return useMemo(() => filterLocations(locations, text), [locations, text]);
}
