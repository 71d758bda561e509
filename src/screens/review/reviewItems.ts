import type { Day } from "../../domain/day";
import type { Leg } from "../../domain/leg";
import type { Stop } from "../../domain/records/month";
import {
  countReviewItems,
  type PurposeGroup,
  type RateGroup,
  type Review,
  type ReviewKind,
} from "../../domain/review";

/** One row of the list. */
export type ReviewItem = { key: string } & (
  | { type: "heading"; kind: ReviewKind; count: number }
  | { type: "unresolvedLeg"; leg: Leg }
  | { type: "mergedDay"; day: Day }
  | { type: "unconfirmedStop"; stop: Stop }
  | { type: "purposeGroup"; group: PurposeGroup }
  | { type: "purposeLeg"; leg: Leg; isLast: boolean }
  | { type: "rateGroup"; group: RateGroup }
);

/** A group's legs are rows of their own, so that the list virtualizes them. */
function listPurposeItems(group: PurposeGroup): ReviewItem[] {
  return [
    { type: "purposeGroup", key: group.destination.id, group },
    ...group.legs.map((leg): ReviewItem => ({
      type: "purposeLeg",
      key: leg.id,
      leg,
      isLast: leg === group.legs.at(-1),
    })),
  ];
}

export function listReviewItems(review: Review): ReviewItem[] {
  const itemsByKind: Record<ReviewKind, ReviewItem[]> = {
    miles: review.unresolvedLegs.map((leg) => ({ type: "unresolvedLeg", key: leg.id, leg })),
    merge: review.mergedDays.map((day) => ({ type: "mergedDay", key: day.id, day })),
    address: review.unconfirmedStops.map((stop) => ({
      type: "unconfirmedStop",
      key: stop.id,
      stop,
    })),
    purpose: review.purposeGroups.flatMap(listPurposeItems),
    rate: review.rateGroups.map((group, index) => ({ type: "rateGroup", key: `${index}`, group })),
  };
  return countReviewItems(review).flatMap(({ kind, count }): ReviewItem[] => [
    { type: "heading", key: kind, kind, count },
    ...itemsByKind[kind],
  ]);
}
