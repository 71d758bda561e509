import type { Month } from "../day";
import type { Leg } from "../leg";
import type { MonthChanges } from "../records/month";
import { getDetailsOfStop } from "./legDetails";

/** Parking and tolls that move from the leg arriving at one stop to the leg arriving at another. */
export interface TollsTransfer {
  sourceStopId: string;
  targetStopId: string;
  cents: number;
}

/** The transfer that keeps the deductible tolls of `leg` when it ceases to exist. */
export function planTollsTransfer(
  leg: Leg | undefined,
  targetStopId: string | undefined,
): TollsTransfer | null {
  if (leg?.tag !== "business" || leg.tollsCents === 0 || targetStopId === undefined) return null;
  return { sourceStopId: leg.to.id, targetStopId, cents: leg.tollsCents };
}

export function transferTolls(month: Month, transfer: TollsTransfer | null): MonthChanges {
  if (!transfer) return {};
  const source = getDetailsOfStop(month, transfer.sourceStopId);
  const target = getDetailsOfStop(month, transfer.targetStopId);
  const cents = Math.min(transfer.cents, source.tollsCents);
  return {
    legDetails: [
      { ...source, tollsCents: source.tollsCents - cents },
      { ...target, tollsCents: target.tollsCents + cents },
    ],
  };
}
