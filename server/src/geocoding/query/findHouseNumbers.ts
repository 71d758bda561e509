import { COSTS } from "../matching/costs";
import { getRangeEnds, parseHouseNumber } from "../text/houseNumber";
import type { Token } from "../text/tokenize";
import { COMMON_SUFFIXES, DIRECTIONALS, FINAL_SUFFIXES } from "../text/vocabulary";

const MAX_HOUSE_NUMBER_COUNT = 4;

interface HouseNumberReading {
  text: string;
  tokenCount: number;
  cost: number;
}

export function listHouseNumberReadings(token: Token, next: Token): HouseNumberReading[] {
  const text = /\d/.test(token.text) ? token.text : token.word;
  if (/^\d\/\d$/.test(next.text)) return [{ text: `${text} ${next.text}`, tokenCount: 2, cost: 0 }];
  const readings = [{ text, tokenCount: 1, cost: 0 }];
  const cost = COSTS.unusualHouseNumber;
  if (/^[a-z]$/.test(next.text) && !DIRECTIONALS.has(next.word)) {
    readings.push({ text: text + next.text, tokenCount: 2, cost });
  }
  if (/^\d\d$/.test(next.text))
    readings.push({ text: `${text}-${next.text}`, tokenCount: 2, cost });
  return [...readings, ...getRangeEnds(text).map((end) => ({ text: end, tokenCount: 1, cost }))];
}

/** In "Mercy West 412 Alder St", unlike in "West 400 South", the directional ends a name. */
function followsBusinessName(tokens: Token[], index: number): boolean {
  const [token, next] = tokens.slice(index);
  const preceding = tokens.slice(0, index).filter(({ segment }) => segment === token?.segment);
  const lastWord = preceding.at(-1)?.word ?? "";
  return (
    preceding.length > 1 &&
    (DIRECTIONALS.has(lastWord) || lastWord === "us") &&
    preceding.every(({ word }) => !/\d/.test(word) && word !== "and") &&
    next?.segment === token?.segment &&
    tokens.slice(index + 2).some(({ word }) => FINAL_SUFFIXES.has(word))
  );
}

function canBeHouseNumber(tokens: Token[], index: number): boolean {
  const token = tokens[index];
  if (!token || !parseHouseNumber(/\d/.test(token.text) ? token.text : token.word)) return false;
  // "421D" and "83R" are house numbers, although they look like unfinished ordinals.
  if (token.isOrdinal && !/^\d+[a-z]$/.test(token.text)) return false;
  const previous = tokens[index - 1];
  const followsStreetWord =
    previous?.segment === token.segment &&
    (DIRECTIONALS.has(previous.word) || /^(highway|route|road|us|sr|cr|fm|i)$/.test(previous.word));
  return !followsStreetWord || followsBusinessName(tokens, index);
}

/** True if the tokens before `index` in its segment already hold a house number and a street word. */
function followsAddress(tokens: Token[], index: number): boolean {
  const preceding = tokens
    .slice(0, index)
    .filter(({ segment }) => segment === tokens[index]?.segment);
  const numberIndex = preceding.findIndex((token) => /^\d/.test(token.text) && !token.isOrdinal);
  if (numberIndex < 0) return false;
  const between = preceding.slice(numberIndex + 1);
  // "100 5 Mile Rd" and "37 12 81st St" begin with the house number; "Studio 54 412 …" does not.
  if (between.length === 0) return numberIndex === 0;
  return between.some(({ word }) => DIRECTIONALS.has(word) || COMMON_SUFFIXES.has(word));
}

/** Returns the indexes of the tokens that can be the house number, in their order. */
export function findHouseNumbers(tokens: Token[]): number[] {
  return [...tokens.keys()]
    .filter((index) => canBeHouseNumber(tokens, index) && !followsAddress(tokens, index))
    .slice(0, MAX_HOUSE_NUMBER_COUNT);
}
