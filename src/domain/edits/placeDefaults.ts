import type { Month } from "../day";
import { findPlaceAt, type StopLocation } from "../location";
import type { Profile } from "../profile";
import type { MonthChanges } from "../records/month";
import { getDetailsOfStop } from "./legDetails";

function getDefaultsAt(location: StopLocation | undefined, { places }: Profile) {
  const place = location && findPlaceAt(location, places);
  return { tag: place?.defaultTag ?? "business", note: place?.defaultNote ?? "" };
}

interface LocationChange {
  stopId: string;
  location: StopLocation;
  /** Absent for a new stop. */
  previousLocation?: StopLocation;
}

/** Gives the leg that arrives at a stop its place's tag and purpose, except those that the user set. */
export function applyPlaceDefaults(
  month: Month,
  { stopId, location, previousLocation }: LocationChange,
  profile: Profile,
): MonthChanges {
  const details = getDetailsOfStop(month, stopId);
  const defaults = getDefaultsAt(location, profile);
  const previousDefaults = getDefaultsAt(previousLocation, profile);
  const isTagDefault = details.taggedFromStopId === null && details.tag === previousDefaults.tag;
  const tag = isTagDefault ? defaults.tag : details.tag;
  const note = details.note === previousDefaults.note ? defaults.note : details.note;
  const isUnchanged = tag === details.tag && note === details.note;
  return isUnchanged ? {} : { legDetails: [{ ...details, tag, note }] };
}
