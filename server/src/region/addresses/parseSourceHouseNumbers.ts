import { getRangeEnds, parseHouseNumber, type HouseNumber } from "../../geocoding/text/houseNumber";
import { foldText } from "../../geocoding/text/tokenize";

/** With fewer digits, "88-90" is as likely to be one Queens number as a range. */
const MIN_RANGE_DIGIT_COUNT = 3;

function parseOne(text: string): HouseNumber[] {
  const cleanText = foldText(text)
    .replace(/(#|\b(apt|ste|suite|unit|rear)\b).*|\.0?$/g, "")
    .replace(/\s+/g, " ")
    .replace(/ ?- ?/, "-")
    .trim();
  const houseNumber = parseHouseNumber(cleanText);
  // Sources use 0 for a parcel without a number.
  if (!houseNumber || houseNumber.label === "0") return [];
  const rangeEnds = getRangeEnds(houseNumber.label).filter(
    (end) => end.length >= MIN_RANGE_DIGIT_COUNT,
  );
  return [houseNumber, ...rangeEnds.flatMap((end) => parseHouseNumber(end) ?? [])];
}

/** Reads a source's house number field, which can hold a list ("261;263"), a range or a unit. */
export function parseSourceHouseNumbers(text: string): HouseNumber[] {
  // In "1,234" the comma separates thousands, and in "126,128" two numbers.
  const numbers = /^\d{1,2},\d{3}$/.test(text) ? [text.replace(",", "")] : text.split(/[;,&]/);
  return numbers.flatMap(parseOne);
}
