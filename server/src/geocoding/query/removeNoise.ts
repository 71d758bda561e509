import { findStateCode, getCityKey, isPostalCity } from "../postalData";
import { foldText } from "../text/tokenize";

const UNIT_DESIGNATORS =
  "apartment|apt|suite|ste|unit|building|bldg|flr|dept|spc|trlr|hngr|ofc|pmb";
/** These also occur in the names of streets: "Gate 5 Rd". */
const AMBIGUOUS_DESIGNATORS =
  "floor|fl|room|rm|department|lot|space|trailer|hangar|office|slip|box|gate|door|level|number|no";
const SHORT_SUFFIXES = "st|street|ave|avenue|rd|road|dr|drive|ct|ln|pl";
/** What follows a designator: " 3B", ". #B-2", " No. 4". */
const UNIT_IDENTIFIER = String.raw`(?:[ .#]+(?:no\.? *)?|(?=\d))(?:[a-z]{0,2}-?\d{1,4}(?:-?[a-z]{1,2}\d*|[-/]\d+)?|[a-z])\b`;

/** Each match becomes a segment separator. Order matters: a phone number is not a unit. */
const NOISE_PATTERNS = [
  /(?<!\S)\S+@\S+\.\S+|\b(?:https?:\/\/|www\.)\S+/g,
  /(?:\+?\b1[ .-]?)?(?:\(\d{3}\)|\b\d{3})[ .-]?\d{3}[ .-]\d{4}\b(?:\s*(?:x|ext\.?)\s*\d+)?|\+?\b1?\d{10}\b/g,
  /\b\d{1,2}(?::\d\d(?: ?[ap]m)?| ?[ap]m)\b|\b\d{1,2}\/\d{1,2}\/\d{2,4}\b|\b\d{1,2}\/\d\d\b/g,
  // The number of an item in a list of stops.
  /^\d\d?[.)] (?=\d+ )/g,
  // The figures of a property listing.
  /\$[\d,.]*\d|\b\d ?(?:bds?|beds?)\W+[\d.]+ ?(?:ba|baths?)\b|\b\d[\d,]* ?sq\.? ?ft\b/g,
  /\b(?:p\.? ?o\.?|post office) box\s*#?\s*\d+/g,
  // In "Dental Office 412 N Alder St" and "#412 N Alder St", the first number is the house number.
  new RegExp(
    String.raw`(?<=^\D*)(?:\b(?:building|${AMBIGUOUS_DESIGNATORS})\.? |#)(?=\d+ (?!(?:${SHORT_SUFFIXES})\b)[a-z])`,
    "g",
  ),
  new RegExp(String.raw`\b(?:${UNIT_DESIGNATORS})${UNIT_IDENTIFIER}`, "g"),
  // "FL 33101" is Florida, and "RM 620" is a Texas highway.
  new RegExp(
    String.raw`\b(?!fl\.? +\d{3}|(?<=\d )rm \d)(?:${AMBIGUOUS_DESIGNATORS})${UNIT_IDENTIFIER}(?! (?:${SHORT_SUFFIXES})\b)`,
    "g",
  ),
  new RegExp(
    String.raw`\b(?:apartment|apt|suite|ste|unit|bldg)[ .#]+(?!(?:${SHORT_SUFFIXES})\b)(?:\d+|[a-z]{2}|rear|front|upper|lower)\b`,
    "g",
  ),
  /\b(?:\d+(?:st|nd|rd|th)|first|second|third|fourth|fifth|ground|top) (?:floor|flr|fl)\b(?! +\d{5})/g,
  /# *[a-z\d-]*/g,
  // A designator at the end of the query is unfinished, or still lacks its number.
  /\b(?:apartment|apt?|su|suite?|sui|ste|unit?|bldg?)\W*$/g,
  /\b(?:united states(?: of america)?|usa|u\.s\.a\.?|estados unidos)(?= *(?:$|[,\n•|]))|(?<=[, \n])u\.?s\.?\W*$/g,
  /(?<=\d.*) in (?=[a-z]{2})(?!(?:the|usa?|united)\b)/g,
  /(?<=,)[a-z .]+ (?:county|parish)(?= *,)/g,
  /^\W*(?:the )?(?:[ns][ew] |(?:north|south) ?(?:east|west) )?(?:corner|intersection) of\b/g,
  // A plus code and a rural route have digits, but no house number.
  /\b[2-9cfghjmpqrvwx]{4,8}\+[2-9cfghjmpqrvwx]{2,3}\b|^(?:rr|hc|rural route) ?\d+\b/g,
];

function isCityAndState(text: string): boolean {
  const [, city = "", stateText = ""] =
    /^(.+?),? +([a-z]{2}|(?<=, )[a-z ]+)(?: \d{5})?$/.exec(text) ?? [];
  const state = findStateCode(stateText);
  return state !== null && isPostalCity(getCityKey(city), [state]);
}

/** Removes remarks in brackets, units, phone numbers, times, prices, links and the country from `query`. */
export function removeNoise(query: string): string {
  const text = NOISE_PATTERNS.reduce(
    (remainder, pattern) => remainder.replace(pattern, ","),
    foldText(query).replace(/[^\S\n\r\t\u2028\u2029]+/g, " "),
  );
  return text
    .replace(/\b(\d{5})[- ]\d{4}\b(?! [a-z])|\b(\d{5})\d{4}\b|(?<=[a-z,] )(\d{5})-\d*$/g, "$1$2$3")
    .replace(/[([]([^)\]]*)[)\]]?/g, (_remark, content: string, offset: number, whole: string) =>
      // "Acme (412 N Alder St, Dayton)": the brackets hold the address, not a remark about it.
      (/\d \S+ [a-z]/.test(content) && !/\d [a-z]/.test(whole.slice(0, offset))) ||
      isCityAndState(content)
        ? `,${content},`
        : ",",
    );
}
