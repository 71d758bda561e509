import type { IrsRateTable } from "../../contract/irsRates";
import type { Day } from "./day";
import { groupBy } from "./groupBy";
import type { Leg } from "./leg";
import { getLocationKey } from "./location";
import { sumBy } from "./money";
import { isIrsRateOutdated } from "./outdatedRates";
import { getIrsRate, type Rate } from "./rates";
import type { Stop } from "./records/month";

/** The legs without a purpose that end at one location. */
export interface PurposeGroup {
  destination: Stop;
  legs: Leg[];
}

/** Days that share both their own rate and the IRS table's rate for their date. */
export interface RateGroup {
  rate: Rate;
  irsRate: Rate;
  days: Day[];
}

/** What to check before filing. Legs, stops and days are in date order. */
export interface Review {
  /** Largest first. */
  purposeGroups: PurposeGroup[];
  unresolvedLegs: Leg[];
  unconfirmedStops: Stop[];
  mergedDays: Day[];
  rateGroups: RateGroup[];
}

export type ReviewKind = "miles" | "purpose" | "address" | "merge" | "rate";

/** A leg that deducts nothing, such as the same place twice in a row, needs no purpose. */
export function isPurposeMissing(leg: Leg): boolean {
  const canDeduct = leg.status !== "ready" || leg.distanceTenths > 0 || leg.tollsCents > 0;
  return leg.tag === "business" && leg.note === "" && canDeduct;
}

function listPurposeGroups(legs: Leg[]): PurposeGroup[] {
  const groups = groupBy(legs.filter(isPurposeMissing), (leg) => getLocationKey(leg.to));
  return [...groups.values()]
    .flatMap((groupLegs) => {
      const destination = groupLegs.at(-1)?.to;
      return destination ? { destination, legs: groupLegs } : [];
    })
    .sort((a, b) => b.legs.length - a.legs.length);
}

function needsRateReview(day: Day, irsRates: IrsRateTable): boolean {
  if (day.businessTenths === 0) return false;
  if (day.rateSource === "custom")
    return day.rateMills !== getIrsRate(day.date, irsRates).rateMills;
  return day.rateSource === "estimate" || isIrsRateOutdated(day, irsRates);
}

function listRateGroups(days: Day[], irsRates: IrsRateTable): RateGroup[] {
  const groups = groupBy(
    days.filter((day) => needsRateReview(day, irsRates)),
    (day) => JSON.stringify([day.rateMills, day.rateSource, getIrsRate(day.date, irsRates)]),
  );
  return [...groups.values()].flatMap((groupDays) => {
    const [firstDay] = groupDays;
    if (!firstDay) return [];
    const { date, rateMills, rateSource } = firstDay;
    return {
      rate: { rateMills, rateSource },
      irsRate: getIrsRate(date, irsRates),
      days: groupDays,
    };
  });
}

export function buildReview(days: Day[], irsRates: IrsRateTable): Review {
  const legs = days.flatMap((day) => day.legs);
  return {
    purposeGroups: listPurposeGroups(legs),
    unresolvedLegs: legs.filter((leg) => leg.status !== "ready"),
    unconfirmedStops: days.flatMap((day) =>
      day.stops.filter((stop) => stop.addressStatus === "unconfirmed"),
    ),
    mergedDays: days.filter((day) => day.needsMergeReview),
    rateGroups: listRateGroups(days, irsRates),
  };
}

/** The kinds that `review` has, with the number of legs, stops or days, in order of urgency. */
export function countReviewItems(review: Review): { kind: ReviewKind; count: number }[] {
  const counts = [
    { kind: "miles", count: review.unresolvedLegs.length },
    { kind: "merge", count: review.mergedDays.length },
    { kind: "address", count: review.unconfirmedStops.length },
    { kind: "purpose", count: sumBy(review.purposeGroups, (group) => group.legs.length) },
    { kind: "rate", count: sumBy(review.rateGroups, (group) => group.days.length) },
  ] as const;
  return counts.filter(({ count }) => count > 0);
}
