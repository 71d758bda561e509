import { getBusinessKey } from "../text/businessName";
import type { Token } from "../text/tokenize";
import { parseLocality, type Locality } from "./parseLocality";

export interface BusinessReading {
  name: string;
  locality: Locality;
}

const MAX_NAME_TOKEN_COUNT = 10;
/** Drivers use these for their own stops, and mean no bar named "The Office". */
const GENERIC_NAMES = new Set(["home", "office", "work", "shop", "school", "warehouse", "client"]);

/**
 * Lists the readings of `tokens` as a business name followed by nothing but a locality. With a
 * street in the query there are none, because another branch of the business is a wrong match.
 */
export function parseBusiness(tokens: Token[]): BusinessReading[] {
  return tokens.slice(0, MAX_NAME_TOKEN_COUNT).flatMap(({ segment }, index) => {
    const tail = tokens.slice(index + 1);
    if (tail.some(({ text }) => /\d/.test(text) && !/^\d{5}$/.test(text))) return [];
    const name = getBusinessKey(tokens.slice(0, index + 1));
    if (GENERIC_NAMES.has(name)) return [];
    return parseLocality(tail, { segment, isComplete: false })
      .filter(({ skipsWords }) => !skipsWords)
      .map((locality) => ({ name, locality: { ...locality, isCityDistinct: false } }));
  });
}
