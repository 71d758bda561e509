import { getHomeOfficeAnswer, type Profile } from "./profile";

/**
 * The answer of each of `years` after `newAnswers`. A new answer fills later years that have none,
 * but never changes a year that has one.
 */
export function mergeHomeOfficeAnswers(
  profile: Profile,
  years: number[],
  newAnswers: Record<number, boolean>,
): { year: number; answer: boolean | null }[] {
  let answer: boolean | null = null;
  return [...years]
    .sort((a, b) => a - b)
    .map((year) => {
      answer = newAnswers[year] ?? getHomeOfficeAnswer(profile, year) ?? answer;
      return { year, answer };
    });
}
