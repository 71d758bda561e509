import { router } from "expo-router";

import type { Leg } from "../domain/leg";

export interface LegCardProps {
  leg: Leg;
  isEditable: boolean;
}

/** The start of the accessible name of each control on a leg's card. */
export function formatLegName({ from, to }: Leg): string {
  return `${from.label} to ${to.label}`;
}

export function openLegRoute(leg: Leg, extraParams: { manual?: "1" } = {}): void {
  router.navigate({
    pathname: "/leg",
    params: { date: leg.to.date, legId: leg.id, ...extraParams },
  });
}
