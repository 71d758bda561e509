import { getYear, type IsoDate } from "../dates";
import { isAtPlace, type StopLocation } from "../location";
import { findHome, getHomeOfficeAnswer, type Profile } from "../profile";
import type { Stop } from "../records/month";

/** A year before the first answer follows it, so that days added for that year deduct no commute. */
function getApplicableAnswer(profile: Profile, date: IsoDate): boolean | null {
  const answeredYears = profile.records.homeOfficeAnswers.map(({ id }) => Number(id));
  return getHomeOfficeAnswer(profile, Math.max(getYear(date), Math.min(...answeredYears)));
}

/** True at Home when it is not the main place of business on `date`. */
export function isCommuteEndpoint(
  location: StopLocation,
  date: IsoDate,
  profile: Profile,
): boolean {
  const home = findHome(profile);
  return (
    home !== undefined && isAtPlace(location, home) && getApplicableAnswer(profile, date) === false
  );
}

/** Like `isCommuteEndpoint`, and also true for a logged stop at an earlier home. */
export function isLoggedCommuteEndpoint(stop: Stop, date: IsoDate, profile: Profile): boolean {
  return (
    isCommuteEndpoint(stop, date, profile) ||
    (stop.isCommuteEndpoint && getApplicableAnswer(profile, date) !== true)
  );
}
