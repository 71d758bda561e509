import { findStateCode, getCityKey, STATE_NAMES } from "../postalData";
import { isOneEditApart } from "../text/isOneEditApart";
import { joinText, type Token } from "../text/tokenize";
import { COMMON_SUFFIXES, DIRECTIONALS, SUFFIXES } from "../text/vocabulary";
import { findTypedState } from "./findTypedState";

/** One reading of the text after the street. */
export interface Locality {
  /** Empty if the text names no city. */
  cityKey: string;
  /** False if the words taken as the city could be the rest of the street's name. */
  isCityDistinct: boolean;
  /** True if the query ends in the city, which may then be unfinished. */
  endsInCity: boolean;
  /** True if words between the street and the city are taken as a remark. */
  skipsWords: boolean;
  /** Empty if the text names no state. An unfinished state gives several. */
  states: string[];
  postcode: string | null;
}

export interface StreetEnd {
  segment: number;
  /** True if the name of the street is probably over, as it is after "St". */
  isComplete: boolean;
}

const MAX_STATE_TOKEN_COUNT = 3;
const BARE_UNITS =
  /^(rear|front|upper|lower|upstairs|downstairs|basement|bsmt|penthouse|ph|lobby)$/;

function isPostcode(token: Token): boolean {
  return /^\d{5}$/.test(token.text);
}

/** "3B" in "412 Alder St 3B Dayton". */
function isBareUnit(token: Token): boolean {
  if (isPostcode(token) || token.isOrdinal || DIRECTIONALS.has(token.word)) return false;
  return /\d|^[a-z]$/.test(token.text) || BARE_UNITS.test(token.text);
}

/** True if `tokens`, which follow a street without a separator, may be the rest of its name. */
function resemblesStreet(tokens: Token[]): boolean {
  const firstWord = tokens[0]?.word ?? "";
  if (firstWord === "and" || SUFFIXES.has(firstWord) || DIRECTIONALS.has(firstWord)) return true;
  return tokens.some(({ text, word }) => {
    if (findStateCode(text)) return false;
    if (SUFFIXES.has(word)) return COMMON_SUFFIXES.has(word);
    return [...COMMON_SUFFIXES].some((suffix) => isOneEditApart(word, suffix));
  });
}

function getSegment(tokens: Token[], member: Token | undefined): Token[] {
  return tokens.filter((token) => token.segment === member?.segment);
}

function listStatesStartingWith(text: string): string[] {
  return [...STATE_NAMES].filter(([name]) => name.startsWith(text)).map(([, code]) => code);
}

interface CityAndStates {
  city: Token[];
  states: string[];
}

function listReadingsWithState(tokens: Token[], canBeUnfinished: boolean): CityAndStates[] {
  const readings: CityAndStates[] = [];
  for (let start = 0; start < tokens.length; start += 1) {
    const city = getSegment(tokens.slice(0, start), tokens[start - 1]);
    const lastEnd = Math.min(tokens.length, start + MAX_STATE_TOKEN_COUNT);
    for (let end = start + 1; end <= lastEnd; end += 1) {
      const isLast = end === tokens.length;
      const text = joinText(tokens.slice(start, end));
      const state = city.length > 0 ? findTypedState(text) : findStateCode(text);
      if (state && (isLast || city.length > 0)) readings.push({ city, states: [state] });
      if (!state && isLast && canBeUnfinished && city.length > 0) {
        const states = listStatesStartingWith(text);
        if (states.length > 0) readings.push({ city, states });
      }
    }
  }
  return readings;
}

function listReadingsWithoutState(tokens: Token[]): CityAndStates[] {
  const firstSegment = getSegment(tokens, tokens[0]);
  const rest = tokens.slice(firstSegment.length);
  // In "Buffalo, New York" and "Dayton, KY", the state must not be ignored or taken as the city.
  if (rest.some((token) => findTypedState(joinText(getSegment(rest, token))))) return [];
  const cities = rest.length > 0 ? [firstSegment, getSegment(rest, rest.at(-1))] : [firstSegment];
  return cities.map((city) => ({ city, states: [] }));
}

/**
 * Lists the readings of `tail`, the tokens after a street, as `[remarks] [city] [state] [ZIP]
 * [remarks]`. Returns none if the street's own segment has words that no reading explains.
 */
export function parseLocality(tail: Token[], streetEnd: StreetEnd): Locality[] {
  let start = 0;
  for (const token of tail) {
    const followsStreet =
      streetEnd.isComplete || /^\d+[a-d]$/.test(token.text) || token.segment !== streetEnd.segment;
    const isInitial =
      token === tail.at(-1) && /^[a-z]$/.test(token.text) && token.segment !== streetEnd.segment;
    if (!followsStreet || !isBareUnit(token) || isInitial) break;
    start += 1;
  }
  const postcodeToken = tail.find(isPostcode);
  const tokens = tail.slice(start, postcodeToken ? tail.indexOf(postcodeToken) : undefined);
  // An unfinished ZIP code.
  if (/^\d{1,4}$/.test(tokens.at(-1)?.text ?? "")) tokens.pop();

  const first = tokens[0];
  const adjoining = tokens.filter(({ segment }) => segment === streetEnd.segment);
  const continuesStreet =
    adjoining.length > 0 && (!streetEnd.isComplete || resemblesStreet(adjoining));
  return [...listReadingsWithState(tokens, !postcodeToken), ...listReadingsWithoutState(tokens)]
    .filter(({ city }) => !continuesStreet || city.length === 0 || city[0] === first)
    .map(({ city, states }) => ({
      cityKey: getCityKey(city),
      isCityDistinct: !continuesStreet,
      skipsWords: city.length > 0 && city[0] !== first,
      endsInCity: city.length > 0 && city.at(-1) === tail.at(-1),
      states,
      postcode: postcodeToken?.text ?? null,
    }))
    .filter(({ cityKey, states }) => {
      // "Main St NE" and "Oak Ct" do not name Nebraska and Connecticut.
      return !(continuesStreet && cityKey === "" && states.length > 0 && !postcodeToken);
    });
}
