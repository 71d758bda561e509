import type { Month } from "../day";
import type { LegDetails } from "../records/month";
import type { Fields } from "../records/version";

/** The details of the leg that arrives at `stopId`, or the defaults if none are stored. */
export function getDetailsOfStop(month: Month, stopId: string): Fields<LegDetails> {
  const details = month.records.legDetails.find(({ id }) => id === stopId);
  return (
    details ?? { id: stopId, tag: "business", taggedFromStopId: null, note: "", tollsCents: 0 }
  );
}
