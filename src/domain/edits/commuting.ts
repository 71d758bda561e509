import { getYear, type IsoDate } from "../dates";
import { isAtPlace, type StopLocation } from "../location";
import { findHome, getHomeOfficeAnswer, type Profile } from "../profile";

/**
 * True at Home when it is not the main place of business on `date`. A year before the first answer
 * follows that answer, so that days added for an earlier tax year do not deduct their commutes.
 */
export function isCommuteEndpoint(
  location: StopLocation,
  date: IsoDate,
  profile: Profile,
): boolean {
  const home = findHome(profile);
  if (!home || !isAtPlace(location, home)) return false;
  const firstAnsweredYear = Math.min(
    ...profile.records.homeOfficeAnswers.map(({ id }) => Number(id)),
  );
  return getHomeOfficeAnswer(profile, Math.max(getYear(date), firstAnsweredYear)) === false;
}
