import { getRangeEnds, parseHouseNumber, type HouseNumber } from "../../geocoding/text/houseNumber";
import { foldText } from "../../geocoding/text/tokenize";

/** Queens, Fair Lawn and Hawaii, where "88-90" is one house number and not a range. */
const HYPHENATED_NUMBER_POSTCODES = /^(11(00[0-5]|[1346])|07410|96[78])/;

function parseOne(text: string): HouseNumber[] {
  const cleanText = foldText(text)
    .replace(/(#|\b(apt|ste|suite|unit|rear)\b).*|\.0?$/g, "")
    .replace(/\s+/g, " ")
    .replace(/ ?- ?/, "-")
    .trim();
  const houseNumber = parseHouseNumber(cleanText);
  // Sources use 0 for a parcel without a number.
  if (!houseNumber || houseNumber.label === "0") return [];
  return [houseNumber];
}

/** Reads a source's house number field, which can hold a list ("261;263") or a unit. */
export function parseSourceHouseNumbers(text: string): HouseNumber[] {
  // In "1,234" the comma separates thousands, and in "126,128" two numbers.
  const numbers = /^\d{1,2},\d{3}$/.test(text) ? [text.replace(",", "")] : text.split(/[;,&]/);
  return numbers.flatMap(parseOne);
}

/** Adds both ends of each range ("412-418") in `houseNumbers`. */
export function addRangeEnds(houseNumbers: HouseNumber[], postcode: string): HouseNumber[] {
  if (HYPHENATED_NUMBER_POSTCODES.test(postcode)) return houseNumbers;
  const ends = houseNumbers.flatMap(({ label }) => getRangeEnds(label));
  return [...houseNumbers, ...ends.flatMap((end) => parseHouseNumber(end) ?? [])];
}
