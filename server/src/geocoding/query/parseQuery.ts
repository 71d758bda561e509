import { COSTS } from "../matching/costs";
import { findStateCode, getCityKey, isPostalCity } from "../postalData";
import { parseHouseNumber, type HouseNumber } from "../text/houseNumber";
import { listStreetNames, readHighway, type StreetName } from "../text/streetName";
import { createToken, joinText, type Token } from "../text/tokenize";
import { FINAL_SUFFIXES, NUMBER_WORDS, SUFFIXES } from "../text/vocabulary";
import { findHouseNumbers, listHouseNumberReadings } from "./findHouseNumbers";
import { parseLocality, type Locality } from "./parseLocality";

/** One reading of a whole query. The data, not the parser, decides which reading is right. */
export interface Interpretation {
  houseNumber: HouseNumber | null;
  /** The part of the query that is read as the street, or as both streets. */
  streetTokens: Token[];
  streetNames: StreetName[];
  /** The other street of an intersection, or empty. */
  crossStreetNames: StreetName[];
  locality: Locality;
  /** True if the query ends in the street, which may then be unfinished. */
  endsInStreet: boolean;
  /** True if the reading is too speculative to be shown as a bare street. */
  requiresHouse: boolean;
  /** True if a word has been corrected already, so that no second typo is assumed. */
  isRespelled?: boolean;
  cost: number;
}

type StreetReading = Pick<
  Interpretation,
  "streetTokens" | "streetNames" | "locality" | "endsInStreet"
>;

const MAX_STREET_TOKEN_COUNT = 8;
const MAX_INTERPRETATION_COUNT = 120;

/** "Dayton, OH" on the line above the street. */
function findLeadingLocality(tokens: Token[], streetStart: number): Token[] {
  const leading = tokens.filter((token) => token.segment < (tokens[streetStart]?.segment ?? 0));
  const hasPostcode = /^\d{5}$/.test(leading.at(-1)?.text ?? "");
  const stateEnd = leading.length - (hasPostcode ? 1 : 0);
  const isLocality = [1, 2].some((stateTokenCount) => {
    const stateStart = stateEnd - stateTokenCount;
    const state = findStateCode(joinText(leading.slice(Math.max(stateStart, 0), stateEnd)));
    if (!state || hasPostcode) return state !== null;
    const city = leading.slice(0, Math.max(stateStart, 0));
    // Without a comma, "Acme Co" and "Smith MD" are told from "Santa Fe NM" by the postal data.
    const isSeparated = city.length > 0 && city.at(-1)?.segment !== leading[stateStart]?.segment;
    return isSeparated || isPostalCity(getCityKey(city), [state]);
  });
  return isLocality ? leading : [];
}

function isCompleteName({
  predirectional,
  baseTokens,
  type,
  postdirectional,
}: StreetName): boolean {
  const isGridStreet = predirectional !== null && postdirectional !== null;
  return FINAL_SUFFIXES.has(type ?? "") || isGridStreet || readHighway(baseTokens) !== null;
}

/** Lists each street that can begin at index `start`, with each reading of what follows it. */
function listStreetReadings(tokens: Token[], start: number): StreetReading[] {
  const readings: StreetReading[] = [];
  const segment = tokens[start]?.segment ?? 0;
  const lastEnd = Math.min(tokens.length, start + MAX_STREET_TOKEN_COUNT);
  for (let end = start + 1; end <= lastEnd && tokens[end - 1]?.segment === segment; end += 1) {
    const span = tokens.slice(start, end);
    const next = tokens[end];
    const endsInsideHighway =
      next?.segment === segment &&
      next.text.length < 5 &&
      listStreetNames([...span, next]).some(
        (name) => name.baseTokens.at(-1) === next && readHighway(name.baseTokens),
      );
    // The "Eleven" of "7-Eleven" is not 11th St.
    const isCardinalWord =
      span.length === 1 && NUMBER_WORDS.get(span[0]?.text ?? "")?.isOrdinal === false;
    if (endsInsideHighway || isCardinalWord) continue;

    const streetNames = listStreetNames(span);
    const isComplete = streetNames.some(isCompleteName);
    const tail = next ? tokens.slice(end) : findLeadingLocality(tokens, start);
    for (const locality of parseLocality(tail, { segment, isComplete })) {
      readings.push({ streetTokens: span, streetNames, locality, endsInStreet: !next });
    }
  }
  return readings;
}

function listAddresses(tokens: Token[]): Interpretation[] {
  return findHouseNumbers(tokens).flatMap((index, rank) => {
    const [token, next] = tokens.slice(index);
    // Only a leading number may be cut off from its street by a comma: "412, North Alder Street".
    const isAlone = tokens[index - 1]?.segment !== token?.segment;
    if (!token || !next || (next.segment !== token.segment && (rank > 0 || !isAlone))) return [];
    return listHouseNumberReadings(token, next).flatMap(({ text, tokenCount, cost }) => {
      const houseNumber = parseHouseNumber(text);
      if (!houseNumber) return [];
      return listStreetReadings(tokens, index + tokenCount).map((reading) => ({
        ...reading,
        houseNumber,
        crossStreetNames: [],
        requiresHouse: cost > 0 || (rank > 0 && !isAlone),
        cost: cost + rank * COSTS.laterHouseNumber,
      }));
    });
  });
}

function createNumberless(reading: StreetReading, crossStreetNames: StreetName[]): Interpretation {
  return { ...reading, houseNumber: null, crossStreetNames, requiresHouse: false, cost: 0 };
}

function listIntersections(tokens: Token[]): Interpretation[] {
  return tokens.flatMap((token, index) => {
    if (token.word !== "and") return [];
    const crossStreet = tokens.slice(0, index).filter(({ segment }) => segment === token.segment);
    if (crossStreet.length === 0 || crossStreet.length > MAX_STREET_TOKEN_COUNT) return [];
    const crossStreetNames = listStreetNames(crossStreet);
    return listStreetReadings(tokens, index + 1).map((reading) =>
      createNumberless(
        { ...reading, streetTokens: [...crossStreet, ...reading.streetTokens] },
        crossStreetNames,
      ),
    );
  });
}

/** A street without a number: the first segment or, after a business name, the second. */
function listStreets(tokens: Token[]): Interpretation[] {
  const secondSegmentStart = tokens.findIndex((token) => token.segment !== tokens[0]?.segment);
  const hasLeadingName =
    secondSegmentStart > 0 &&
    tokens
      .slice(0, secondSegmentStart)
      .every(({ word }) => !/\d/.test(word) && word !== "and" && !SUFFIXES.has(word));
  return (hasLeadingName ? [0, secondSegmentStart] : [0])
    .flatMap((start) => listStreetReadings(tokens, start))
    .map((reading) => createNumberless(reading, []));
}

/** "915E 2100S" becomes "915 E 2100 S". */
function detachDirectionals(tokens: Token[]): Token[] {
  return tokens.flatMap((token) => {
    const parts = /^(\d+)([nsew]|[ns][ew])$/.exec(token.text)?.slice(1);
    return parts?.map((text) => createToken(text, token.segment)) ?? token;
  });
}

/**
 * True if `reading` is the name before an address. "7-Eleven, 9 Elm St" is not 7 11th St, and
 * "Main Street, 9 Elm St" is not Main St, even if the data lacks Elm St.
 */
function precedesAddress(
  reading: Interpretation,
  address: Interpretation,
  tokens: Token[],
): boolean {
  const getStreetEnd = ({ streetTokens }: Interpretation) =>
    tokens.findIndex((token) => token === streetTokens.at(-1)) + 1;
  const addressStart = getStreetEnd(address) - address.streetTokens.length - 1;
  if (getStreetEnd(reading) > addressStart) return false;
  return !reading.houseNumber || !reading.streetNames.some(isCompleteName);
}

function listInterpretations(tokens: Token[]): Interpretation[] {
  const addresses = listAddresses(tokens);
  const completeAddresses = addresses.filter(
    ({ houseNumber, streetNames }) => !houseNumber?.suffix && streetNames.some(isCompleteName),
  );
  return [...addresses, ...listIntersections(tokens), ...listStreets(tokens)].filter(
    (reading) => !completeAddresses.some((address) => precedesAddress(reading, address, tokens)),
  );
}

/** Lists the plausible readings of `tokens` as an address, an intersection or a street. */
export function parseQuery(tokens: Token[]): Interpretation[] {
  const detached = detachDirectionals(tokens);
  return (detached.length > tokens.length ? [tokens, detached] : [tokens])
    .flatMap(listInterpretations)
    .slice(0, MAX_INTERPRETATION_COUNT);
}
