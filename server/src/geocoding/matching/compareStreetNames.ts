import { isOneEditApart } from "../text/isOneEditApart";
import type { StreetName } from "../text/streetName";
import { DIRECTIONALS } from "../text/vocabulary";
import { COSTS } from "./costs";

export type PartComparison = "equal" | "moved" | "omittedInQuery" | "omittedInData" | "conflict";
export type BaseComparison = "equal" | "unfinished" | "mistyped";

export interface NameComparison {
  base: BaseComparison;
  directionals: PartComparison;
  type: PartComparison;
  /** Infinity if a part conflicts. */
  cost: number;
}

export interface Tolerance {
  allowsTypo: boolean;
  allowsUnfinished: boolean;
}

export const MIN_INEXACT_LENGTH = 3;

const PART_COSTS: Record<PartComparison, number> = {
  equal: 0,
  moved: COSTS.movedDirectional,
  omittedInQuery: COSTS.partOmittedInQuery,
  omittedInData: COSTS.partOmittedInData,
  conflict: Infinity,
};
const BASE_COSTS: Record<BaseComparison, number> = {
  equal: 0,
  unfinished: COSTS.unfinishedName,
  mistyped: COSTS.mistypedName,
};

function comparePart(typed: string | null, stored: string | null): PartComparison {
  if (typed === stored) return "equal";
  if (typed === null) return "omittedInQuery";
  return stored === null ? "omittedInData" : "conflict";
}

function compareDirectionals(typed: StreetName, stored: StreetName): PartComparison {
  const before = comparePart(typed.predirectional, stored.predirectional);
  const after = comparePart(typed.postdirectional, stored.postdirectional);
  if (before === "equal") return after;
  if (after === "equal" || after === before) return before;
  const isMoved =
    typed.predirectional === stored.postdirectional &&
    typed.postdirectional === stored.predirectional;
  return isMoved && before !== "conflict" ? "moved" : "conflict";
}

/** Numbers and single letters tell neighboring streets apart, so a typo in one is never assumed. */
function getIdentifiers({ baseTokens }: StreetName): string {
  return baseTokens
    .filter(({ text, word }) => text.length === 1 || /\d/.test(word))
    .map(({ word }) => word)
    .join(" ");
}

function compareBase(
  typed: StreetName,
  stored: StreetName,
  tolerance: Tolerance,
): BaseComparison | null {
  if (typed.base === stored.base) return "equal";
  const isUnfinished =
    tolerance.allowsUnfinished &&
    typed.type === null &&
    typed.postdirectional === null &&
    typed.base.length >= MIN_INEXACT_LENGTH &&
    !/\d$/.test(typed.base) &&
    (stored.base + (stored.type ?? "")).startsWith(typed.base);
  if (isUnfinished) return "unfinished";
  const isMistyped =
    tolerance.allowsTypo &&
    stored.base.length >= MIN_INEXACT_LENGTH &&
    isOneEditApart(typed.base, stored.base) &&
    getIdentifiers(typed) === getIdentifiers(stored);
  return isMistyped ? "mistyped" : null;
}

/** "E St" and "East St" have one base, and a city can have both. */
function differsInLetterForm(typed: StreetName, stored: StreetName): boolean {
  const isLetter = (name: StreetName) => name.baseTokens[0]?.text.length === 1;
  return DIRECTIONALS.has(stored.base) && isLetter(typed) !== isLetter(stored);
}

/** Returns null if the two names have different bases. */
export function compareStreetNames(
  typed: StreetName,
  stored: StreetName,
  tolerance: Tolerance,
): NameComparison | null {
  const base = compareBase(typed, stored, tolerance);
  if (!base) return null;
  const directionals = compareDirectionals(typed, stored);
  const type = comparePart(typed.type, stored.type);
  const letterCost = differsInLetterForm(typed, stored) ? COSTS.letterForWord : 0;
  const cost = BASE_COSTS[base] + PART_COSTS[directionals] + PART_COSTS[type] + letterCost;
  return { base, directionals, type, cost };
}
