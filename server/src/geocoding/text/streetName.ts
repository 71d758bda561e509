import { STATE_CODES, STATE_NAMES } from "../postalData";
import { joinWords, type Token } from "./tokenize";
import { COMMON_SUFFIXES, DIRECTIONALS, SUFFIXES } from "./vocabulary";

/** One way to divide a street name into parts. "Oak Hill" is "Oak" + "Hill", or lacks its suffix. */
export interface StreetName {
  predirectional: string | null;
  /** The name without directionals and type. It is the key in the index. */
  base: string;
  baseTokens: Token[];
  /** The suffix ("avenue"), or the network of a numbered highway ("us", "county"). */
  type: string | null;
  postdirectional: string | null;
}

const HIGHWAY_NETWORKS: [RegExp, string | null][] = [
  [/^(us|u south|united states)( highway| route)?$/, "us"],
  [/^(i|ih|interstate)( highway)?$/, "interstate"],
  [/^(sr|sh|sth|(state|street) (trunk )?(highway|route|road))$/, "state"],
  [/^(cr|cth|(county|co|parish) (trunk )?(highway|route|road|trunk)|county)$/, "county"],
  [/^(fm|rm|(farm|ranch) to market|farm(?= road)|ranch(?= road))( road)?$/, "farm"],
  [/^(highway|route)$/, null],
];
const HIGHWAY_WORDS = new Set(["highway", "route", "road", "state"]);
/** After these words, a letter is the name of the street and not a directional: "Avenue N". */
const LETTERED_STREET =
  /^(avenue|road|calle|highway|route|cr|cth|(county|co) (road|highway|route|trunk))$/;

function joinWithSpaces(tokens: Token[]): string {
  return tokens.map((token) => token.word).join(" ");
}

/** True for "Vermont", "Illinois Route" and "New York State Route". */
function isNetworkNamedAfterState(tokens: Token[]): boolean {
  const nameEnd = tokens.findLastIndex(({ word }) => !HIGHWAY_WORDS.has(word)) + 1;
  return STATE_NAMES.has(joinWords(tokens.slice(0, nameEnd)));
}

/** Reads "US-89", "State Route 77", "AZ 77", "Ohio 48", "County Road K" and the like. */
export function readHighway(tokens: Token[]): Pick<StreetName, "base" | "type"> | null {
  const [first, ...middle] = tokens.slice(0, -1);
  const identifier = tokens.at(-1);
  if (!first || !identifier || identifier.isOrdinal) return null;
  const isNumbered = /^\d+[a-z]?$/.test(identifier.word);
  const isLettered = /^([a-z])\1?$/.test(identifier.text);
  if (!isNumbered && !isLettered) return null;

  const base = `highway${isNumbered ? identifier.word : identifier.text}`;
  const networkText = joinWithSpaces([first, ...middle]);
  const network = HIGHWAY_NETWORKS.find(([pattern]) => pattern.test(networkText));
  if (network) return { base, type: network[1] };
  const hasStateCode =
    STATE_CODES.has(first.text) && middle.every((token) => HIGHWAY_WORDS.has(token.word));
  const isStateHighway =
    isNumbered && (hasStateCode || isNetworkNamedAfterState([first, ...middle]));
  return isStateHighway ? { base, type: "state" } : null;
}

function readBaseAndType(tokens: Token[]): Pick<StreetName, "base" | "baseTokens" | "type">[] {
  const highway = readHighway(tokens);
  if (highway) return [{ ...highway, baseTokens: tokens }];
  const whole = { base: joinWords(tokens), baseTokens: tokens, type: null };
  const type = tokens.at(-1)?.word ?? "";
  if (tokens.length < 2 || !SUFFIXES.has(type)) return [whole];
  const baseTokens = tokens.slice(0, -1);
  const divided = { base: joinWords(baseTokens), baseTokens, type };
  return COMMON_SUFFIXES.has(type) ? [divided] : [divided, whole];
}

function isDirectional(token: Token | undefined): token is Token {
  return token !== undefined && DIRECTIONALS.has(token.word);
}

/** Returns "northeast" for "north", "east", and null for any pair that is not a quadrant. */
function joinQuadrant([first, second]: Token[]): Token | null {
  const word = `${first?.word}${second?.word}`;
  return first && DIRECTIONALS.has(word) ? { ...first, text: word, word } : null;
}

/** Drops the suffix that some add to a grid street ("400 S St") or a highway ("FM 1960 Rd"). */
function dropRedundantSuffix(tokens: Token[]): Token[] {
  const isGridStreet = /(^| )\d+ (north|south|east|west) street$/.test(joinWithSpaces(tokens));
  if (isGridStreet) return tokens.slice(0, -1);
  const index = tokens.findLastIndex(({ word }) => word === "road" || word === "highway");
  const start = isDirectional(tokens[0]) ? 1 : 0;
  return index > 0 && readHighway(tokens.slice(start, index)) ? tokens.toSpliced(index, 1) : tokens;
}

/** Lists every way to divide `tokens`. The most divided, and most likely, comes first. */
export function listStreetNames(allTokens: Token[]): StreetName[] {
  const tokens = dropRedundantSuffix(allTokens);
  const trailingQuadrant = tokens.length > 3 && joinQuadrant(tokens.slice(-2));
  const leadingQuadrant = tokens.length > 3 && joinQuadrant(tokens);
  return [
    ...divideName(trailingQuadrant ? [...tokens.slice(0, -2), trailingQuadrant] : tokens),
    ...(leadingQuadrant ? divideName([leadingQuadrant, ...tokens.slice(2)]) : []),
  ];
}

function divideName(tokens: Token[]): StreetName[] {
  const names: StreetName[] = [];
  const last = tokens.at(-1);
  const isLettered =
    last?.text.length === 1 && LETTERED_STREET.test(joinWithSpaces(tokens.slice(0, -1)));
  const postdirectionals = isDirectional(last) && !isLettered ? [last.word, null] : [null];
  for (const postdirectional of postdirectionals) {
    const rest = postdirectional ? tokens.slice(0, -1) : tokens;
    // In "North St", "E St NW" and "North Carolina 54", the directional is part of the name.
    const isNamedAfterDirection =
      (rest.length === 2 && COMMON_SUFFIXES.has(rest[1]?.word ?? "")) || readHighway(rest) !== null;
    const first = rest[0];
    const predirectionals =
      isDirectional(first) && !isNamedAfterDirection ? [first.word, null] : [null];
    for (const predirectional of predirectionals) {
      const core = predirectional ? rest.slice(1) : rest;
      if (core.length === 0) continue;
      for (const parts of readBaseAndType(core)) {
        names.push({ predirectional, ...parts, postdirectional });
      }
    }
  }
  return names;
}

/** The divisions under which a street is indexed. In source data, directionals are taken as such. */
export function listIndexedStreetNames(tokens: Token[]): StreetName[] {
  const names = listStreetNames(tokens);
  return names.filter(
    (name) =>
      name.predirectional === names[0]?.predirectional &&
      name.postdirectional === names[0].postdirectional,
  );
}

/** Equal for two spellings of the same street name. */
export function getStreetKey(name: StreetName): string {
  return [name.predirectional, name.base, name.type, name.postdirectional].join("|");
}
