import { useEffect } from "react";
import { useStore } from "zustand";

import type { Leg } from "../../domain/leg";
import { useServices } from "../../store/ServicesContext";

/** Fetches the routes of a leg whose miles were typed before it had any, so that one can be chosen. */
export function useLoadAlternatives(leg: Leg): void {
  const { legResolver } = useServices();
  const isOnline = useStore(legResolver.store, (state) => state.isOnline);
  useEffect(() => {
    if (!isOnline) return;
    legResolver.loadAlternatives(leg).catch(() => {
      // The routes could not be stored. The typed miles are unaffected.
    });
  }, [legResolver, leg, isOnline]);
}
