import streetTypes from "street-types";

function cleanEntry(entry: string): string {
  return entry.trim().toLowerCase();
}

/** Canonical word to USPS abbreviation. */
export const DIRECTIONALS = new Map([
  ["north", "n"],
  ["south", "s"],
  ["east", "e"],
  ["west", "w"],
  ["northeast", "ne"],
  ["northwest", "nw"],
  ["southeast", "se"],
  ["southwest", "sw"],
]);

/** Canonical word to USPS abbreviation. */
export const SUFFIXES = new Map(
  streetTypes.map((type) => [cleanEntry(type.suffix), cleanEntry(type.standardAbbr)]),
);

/** Suffixes that are seldom the last word of a name, unlike "Hill" in "Oak Hill Rd". */
export const COMMON_SUFFIXES = new Set(
  "street avenue road drive lane boulevard court place circle way parkway terrace highway".split(
    " ",
  ),
);

/** After one of these, the name of a street is almost always over. */
export const FINAL_SUFFIXES = new Set([
  ...COMMON_SUFFIXES,
  ..."trail loop pike turnpike plaza square crossing expressway freeway".split(" "),
]);

/** Spellings that the USPS table lacks, with the Spanish abbreviations that TIGER uses. */
const SYNONYMS: Record<string, string> = {
  // "St" is both "Street" and "Saint", so the two share a canonical word.
  street: "saint sainte ste",
  drive: "doctor",
  avenue: "avenida avda",
  boulevard: "bl blv",
  parkway: "pkwy pkw",
  park: "park pk",
  route: "rt",
  trail: "tr",
  turnpike: "tpk",
  calle: "cll",
  camino: "cam cmo",
  paseo: "pso",
  placita: "pla plta",
  county: "cnty cty",
  junior: "jr",
  and: "at",
};

/** Every known spelling to its canonical word, which is the unabbreviated one. */
export const CANONICAL_WORDS = new Map<string, string>([
  ...streetTypes.flatMap(({ suffix, abbrs }) =>
    [suffix, ...abbrs].map((spelling) => [cleanEntry(spelling), cleanEntry(suffix)] as const),
  ),
  ...[...DIRECTIONALS].flatMap(([word, abbreviation]) => [
    [word, word] as const,
    [abbreviation, word] as const,
  ]),
  ...Object.entries(SYNONYMS).flatMap(([word, spellings]) =>
    [word, ...spellings.split(" ")].map((spelling) => [spelling, word] as const),
  ),
]);

export interface NumberWord {
  value: number;
  isOrdinal: boolean;
}

function listNumberWords(words: string, first: number, step: number, isOrdinal: boolean) {
  return words
    .split(" ")
    .map((word, index) => [word, { value: first + index * step, isOrdinal }] as const);
}

export const NUMBER_WORDS = new Map<string, NumberWord>([
  ...listNumberWords(
    "one two three four five six seven eight nine ten eleven twelve thirteen fourteen fifteen " +
      "sixteen seventeen eighteen nineteen",
    1,
    1,
    false,
  ),
  ...listNumberWords(
    "first second third fourth fifth sixth seventh eighth ninth tenth eleventh twelfth " +
      "thirteenth fourteenth fifteenth sixteenth seventeenth eighteenth nineteenth",
    1,
    1,
    true,
  ),
  ...listNumberWords(
    "twenty thirty forty fifty sixty seventy eighty ninety hundred",
    20,
    10,
    false,
  ),
  ...listNumberWords(
    "twentieth thirtieth fortieth fiftieth sixtieth seventieth eightieth ninetieth hundredth",
    20,
    10,
    true,
  ),
]);
