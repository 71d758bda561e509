import type { IrsRateTable } from "../../../contract/irsRates";
import type { Day, Month } from "../day";
import { createLocationFromPlace, getLocationKey, isAtPlace } from "../location";
import { getRate } from "../rates";
import type { PlaceRecord } from "../records/profile";
import { isCommuteEndpoint, isLoggedCommuteEndpoint } from "./commuting";
import type { MonthEdit } from "./context";
import { getDetailsOfStop } from "./legDetails";
import { createDayRecord } from "./stopEdits";

/** Gives each day that passes `includesDay` the rate that the current setting has for its date. */
export function createRateEdit(includesDay: (day: Day) => boolean = () => true): MonthEdit {
  return (month, { rateSetting }) => ({
    days: month.days.filter(includesDay).flatMap((day) => {
      const rate = getRate(day.date, rateSetting);
      const isUnchanged = rate.rateMills === day.rateMills && rate.rateSource === day.rateSource;
      return isUnchanged ? [] : [createDayRecord(day, rate)];
    }),
  });
}

/** Gives each day that passes `includesDay` the IRS rate for its date, whatever the setting is. */
export function createIrsRateEdit(
  includesDay: (day: Day, irsRates: IrsRateTable) => boolean,
): MonthEdit {
  return (month, context) => {
    const { irsRates } = context.rateSetting;
    const edit = createRateEdit((day) => includesDay(day, irsRates));
    return edit(month, { ...context, rateSetting: { irsRates, customRateMills: null } });
  };
}

/**
 * Applies Home and each year's home-office answer to logged stops, which retags the legs that were
 * not tagged by hand. Commutes from an earlier home stay, unless that is `unmarkedHome`.
 */
export function createCommutingEdit(unmarkedHome?: PlaceRecord): MonthEdit {
  return (month, { profile }) => ({
    stops: listStops(month).flatMap((stop) => {
      const expected =
        unmarkedHome && isAtPlace(stop, unmarkedHome)
          ? isCommuteEndpoint(stop, stop.date, profile)
          : isLoggedCommuteEndpoint(stop, stop.date, profile);
      return expected === stop.isCommuteEndpoint ? [] : [{ ...stop, isCommuteEndpoint: expected }];
    }),
  });
}

/** Copies the place's name and address to the stops made from it. A new location reroutes their legs. */
export function createPlaceEdit(place: PlaceRecord): MonthEdit {
  const location = createLocationFromPlace(place);
  return (month) => ({
    stops: listStops(month)
      .filter((stop) => stop.placeId === place.id)
      .filter(
        (stop) =>
          stop.label !== place.name ||
          stop.address !== place.address ||
          getLocationKey(stop) !== getLocationKey(place),
      )
      .map((stop) => ({ ...stop, ...location })),
  });
}

/** Sets the purpose of the legs that arrive at `destinationStopIds` and have none. */
export function createPurposeEdit(
  destinationStopIds: ReadonlySet<string>,
  note: string,
): MonthEdit {
  return (month) => ({
    legDetails: month.days
      .flatMap((day) => day.legs)
      .filter((leg) => leg.note === "" && destinationStopIds.has(leg.to.id))
      .map((leg) => ({ ...getDetailsOfStop(month, leg.to.id), note })),
  });
}

function listStops(month: Month) {
  return month.days.flatMap((day) => day.stops);
}

/** What an edit that keeps every stop in its position would do. */
export interface EditImpact {
  dayCount: number;
  retaggedLegCount: number;
  /** Legs that would need a new route. `changeCents` counts them as 0 miles. */
  reroutedLegCount: number;
  changeCents: number;
  /** A changed day would have an estimated rate. */
  isEstimate: boolean;
}

export function measureImpact(daysBefore: Day[], daysAfter: Day[]): EditImpact {
  const impact = {
    dayCount: 0,
    retaggedLegCount: 0,
    reroutedLegCount: 0,
    changeCents: 0,
    isEstimate: false,
  };
  daysBefore.forEach((before, dayIndex) => {
    const after = daysAfter[dayIndex] ?? before;
    const isChanged =
      after.rateMills !== before.rateMills ||
      after.rateSource !== before.rateSource ||
      after.stops.some((stop, index) => stop !== before.stops[index]) ||
      after.legs.some((leg, index) => leg.details !== before.legs[index]?.details);
    if (!isChanged) return;
    impact.dayCount += 1;
    impact.isEstimate ||= after.rateSource === "estimate";
    impact.retaggedLegCount += after.legs.filter(
      (leg, index) => leg.tag !== before.legs[index]?.tag,
    ).length;
    impact.reroutedLegCount += after.legs.filter(
      (leg, index) => leg.status === "pending" && before.legs[index]?.status !== "pending",
    ).length;
    impact.changeCents +=
      after.deductionCents + after.tollsCents - before.deductionCents - before.tollsCents;
  });
  return impact;
}
