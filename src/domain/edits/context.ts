import type { TimeZone } from "../dates";
import { deriveMonth, type Month } from "../day";
import type { Profile } from "../profile";
import type { RateSetting } from "../rates";
import type { MonthChanges, MonthRecords } from "../records/month";
import { applyChanges } from "../records/version";

/** What an edit of a month may depend on besides the month itself. */
export interface EditContext {
  profile: Profile;
  rateSetting: RateSetting;
  timestamp: number;
  timeZone: TimeZone;
  createId: () => string;
}

/** A pure function from a month to the records that change in it. */
export type MonthEdit = (month: Month, context: EditContext) => MonthChanges;

/** The month as it would be after `changes`. */
export function previewChanges(month: Month, changes: MonthChanges): Month {
  const stamp = { timestamp: 0, deviceId: "", revision: 0 };
  return deriveMonth(applyChanges<MonthRecords>(month.records, changes, stamp));
}
