export interface HouseNumber {
  /** As it appears in a label: "412", "412B", "412 1/2", "37-12", "N64W23760". */
  label: string;
  /** Position along the street. The Queens number "37-12" gives 3712. */
  value: number;
  /** The grid block before the value ("N64W" in Wisconsin, "27W" in Illinois), or "". */
  prefix: string;
  /** A letter or fraction after the value, or "". */
  suffix: string;
}

const HOUSE_NUMBER =
  /^([NSEW]\d{1,4}[NSEW]|\d{1,2}[NSEW](?=\d{3})|[NSEW](?=\d{3}))?(\d{1,6})(?:-(\d{1,4}))?(?:[ -]?([A-Z])| (\d\/\d))?$/;
/** The most that the ends of a range such as "412-418" differ by. */
const MAX_RANGE_WIDTH = 20;
const MAX_VALUE = 99_999_999;

export function parseHouseNumber(text: string): HouseNumber | null {
  const match = HOUSE_NUMBER.exec(text.toUpperCase().replace(/^([NSEW]\d+)[ -](?=[NSEW]\d)/, "$1"));
  if (!match) return null;
  const [, prefix = "", digits = "", digitsAfterHyphen, letter, fraction] = match;
  const first = prefix ? digits : String(Number(digits));
  const second = digitsAfterHyphen?.padStart(2, "0");
  const value = Number(first + (second ?? ""));
  if (value > MAX_VALUE) return null;
  const suffix = letter ?? (fraction ? ` ${fraction}` : "");
  return {
    label: `${prefix}${first}${second ? `-${second}` : ""}${suffix}`,
    value,
    prefix,
    suffix,
  };
}

/** Returns both ends if `label` can be a range ("412-418"), and otherwise an empty array. */
export function getRangeEnds(label: string): string[] {
  const [, first = "", last = ""] = /^(\d+)-([1-9]\d*)$/.exec(label) ?? [];
  const width = Number(last) - Number(first);
  return width > 0 && width <= MAX_RANGE_WIDTH && width % 2 === 0 ? [first, last] : [];
}

/** People omit the hyphen of a Queens number, but "1214" is not the range "12-14". */
export function isSameHouseNumber(typed: HouseNumber, stored: HouseNumber): boolean {
  if (typed.label === stored.label) return true;
  if (getRangeEnds(typed.label).length > 0 || getRangeEnds(stored.label).length > 0) return false;
  return typed.label.replace("-", "") === stored.label.replace("-", "");
}

/** True if the value of `stored` tells where `typed` is. That of the range "12-14" does not. */
export function hasSameNumbering(typed: HouseNumber, stored: HouseNumber): boolean {
  const isRange = !typed.label.includes("-") && getRangeEnds(stored.label).length > 0;
  return typed.prefix === stored.prefix && !isRange;
}
