import { formatCount } from "../domain/format";
import type { ReviewKind } from "../domain/review";

const TITLES: Record<ReviewKind, [singular: string, plural: string]> = {
  miles: ["leg has no miles yet", "legs have no miles yet"],
  merge: ["day was combined by iCloud", "days were combined by iCloud"],
  address: ["address needs a check", "addresses need a check"],
  purpose: ["leg needs a purpose", "legs need a purpose"],
  rate: ["day has a rate to check", "days have a rate to check"],
};

export const REVIEW_REASONS: Record<ReviewKind, string> = {
  miles: "A leg counts as 0 until it has miles",
  merge: "A stop may appear twice",
  address: "A wrong match gives wrong miles",
  purpose: "The IRS asks why you drove",
  rate: "Your return takes the confirmed IRS rate",
};

export function formatReviewTitle(kind: ReviewKind, count: number): string {
  return formatCount(count, ...TITLES[kind]);
}
