import { COSTS } from "../matching/costs";
import { isOneEditApart } from "../text/isOneEditApart";
import { createToken, type Token } from "../text/tokenize";
import {
  CANONICAL_WORDS,
  COMMON_SUFFIXES,
  DIRECTIONALS,
  FINAL_SUFFIXES,
  NUMBER_WORDS,
  SUFFIXES,
} from "../text/vocabulary";
import { parseQuery, type Interpretation } from "./parseQuery";

const MAX_RESPELLING_COUNT = 12;
const STRUCTURAL_WORDS = [...FINAL_SUFFIXES, ...DIRECTIONALS.keys()];
/** Words whose canonical form is not their spelling, so that a typo in one changes the index key. */
const CORRECTABLE_WORDS = [
  ...STRUCTURAL_WORDS,
  ...["ave", "blvd", "pkwy", "hwy", "saint", "avenida"],
  ...NUMBER_WORDS.keys(),
  ...[...SUFFIXES.keys()].filter((word) => !STRUCTURAL_WORDS.includes(word)),
];

/** The second meaning of an abbreviation: "Pk" is "Park", and in some states "Pike". */
const SECOND_MEANINGS = new Map([
  ["pk", "pike"],
  ["tr", "terrace"],
  ["cr", "circle"],
]);

function listReplacements({ text, word }: Token, isLast: boolean): string[] {
  if (/\d/.test(word) || COMMON_SUFFIXES.has(word)) return [];
  const secondMeaning = SECOND_MEANINGS.get(text);
  if (secondMeaning) return [secondMeaning];

  const completions = isLast ? STRUCTURAL_WORDS.filter((whole) => whole.startsWith(text)) : [];
  const isKnown = CANONICAL_WORDS.get(text) === text || DIRECTIONALS.has(word);
  const corrections =
    isKnown || text.length < 3
      ? []
      : CORRECTABLE_WORDS.filter((known) => isOneEditApart(text, known));
  return (
    [...new Set([...completions, ...corrections])]
      // "North" is not the unfinished form of "Northeast": it is a different directional.
      .filter((replacement) => !(DIRECTIONALS.has(word) && DIRECTIONALS.has(replacement)))
  );
}

/**
 * Lists the readings of `tokens` with one mistyped or unfinished suffix, directional or number of
 * the street repaired. No word after the street is repaired: the state "WA" is not the start of "Way".
 */
export function listRespellings(tokens: Token[]): Interpretation[] {
  return tokens
    .flatMap((token, index) =>
      listReplacements(token, index === tokens.length - 1).map((text) => ({
        index,
        replacement: createToken(text, token.segment),
      })),
    )
    .slice(0, MAX_RESPELLING_COUNT)
    .flatMap(({ index, replacement }) =>
      parseQuery(tokens.with(index, replacement)).filter(({ streetTokens }) =>
        streetTokens.includes(replacement),
      ),
    )
    .map((interpretation) => ({
      ...interpretation,
      isRespelled: true,
      cost: interpretation.cost + COSTS.respelledWord,
    }));
}
