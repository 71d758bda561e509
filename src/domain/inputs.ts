import { formatPlainRate } from "./format";
import { MAX_NOTE_LENGTH } from "./records/month";
import { MAX_NAME_LENGTH, MAX_RATE_MILLS, MIN_RATE_MILLS } from "./records/profile";

/** `message` is shown to the user beside the field. */
export type ParseResult<T> = { ok: true; value: T } | { ok: false; message: string };

const MIN_MANUAL_TENTHS = 1;
const MAX_MANUAL_TENTHS = 9990;
const MAX_PLATE_NOTE_LENGTH = 40;
const MAX_TOLLS_CENTS = 99_999;

const THOUSANDS_PATTERN = /^[1-9]\d{0,2}(,\d{3})+(\.\d*)?$/;
const DECIMAL_PATTERN = /^(\d+[.,]?\d*|[.,]\d+)$/;

/**
 * Reads a decimal number as an integer count of `10 ** -decimalCount`, rounded half up. A comma is a
 * thousands separator in `1,200` and a decimal mark in `12,5` and `0,655`. Returns null for other text.
 */
export function parseDecimal(text: string, decimalCount: number): number | null {
  const trimmed = text.trim();
  const digits = THOUSANDS_PATTERN.test(trimmed) ? trimmed.replaceAll(",", "") : trimmed;
  if (!DECIMAL_PATTERN.test(digits)) return null;
  return Math.round(Number(`${digits.replace(",", ".")}e${decimalCount}`));
}

function isRateInRange(rateMills: number): boolean {
  return rateMills >= MIN_RATE_MILLS && rateMills <= MAX_RATE_MILLS;
}

export function parseRateMills(text: string): ParseResult<number> {
  const amount = text.replace(/\$|\s*(\/|per|a)\s*(mile|mi)\.?\s*$/gi, "").trim();
  const centsText = amount.replace(/\s*(¢|c|cents?)$/i, "");
  const millsIfCents = parseDecimal(centsText, 1);
  const rateMills = centsText === amount ? parseDecimal(amount, 3) : millsIfCents;
  if (rateMills !== null && isRateInRange(rateMills)) return { ok: true, value: rateMills };

  const message = "Enter a rate between $0.01 and $5.00 a mile.";
  return millsIfCents !== null && isRateInRange(millsIfCents)
    ? { ok: false, message: `${message} Did you mean ${formatPlainRate(millsIfCents)}?` }
    : { ok: false, message };
}

export function parseDistanceTenths(text: string): ParseResult<number> {
  const distanceTenths = parseDecimal(text.replace(/(miles?|mi\.?)\s*$/i, ""), 1);
  if (
    distanceTenths === null ||
    distanceTenths < MIN_MANUAL_TENTHS ||
    distanceTenths > MAX_MANUAL_TENTHS
  ) {
    return { ok: false, message: "Enter a distance between 0.1 and 999 miles." };
  }
  return { ok: true, value: distanceTenths };
}

/** An empty field is $0.00. */
export function parseTollsCents(text: string): ParseResult<number> {
  const cents = parseDecimal(text.replace("$", "").trim() || "0", 2);
  if (cents === null || cents > MAX_TOLLS_CENTS) {
    return { ok: false, message: "Enter an amount between $0.00 and $999.99." };
  }
  return { ok: true, value: cents };
}

function collapseWhitespace(text: string): string {
  return text.trim().replace(/\s+/g, " ");
}

export function parseName(text: string): ParseResult<string> {
  const name = collapseWhitespace(text);
  if (name === "") return { ok: false, message: "Enter a name." };
  if (name.length > MAX_NAME_LENGTH) {
    return { ok: false, message: `Keep the name to ${MAX_NAME_LENGTH} characters.` };
  }
  return { ok: true, value: name };
}

/** An empty field is no note. */
export function parsePlateNote(text: string): ParseResult<string> {
  const plateNote = collapseWhitespace(text);
  if (plateNote.length > MAX_PLATE_NOTE_LENGTH) {
    return { ok: false, message: `Keep the plate note to ${MAX_PLATE_NOTE_LENGTH} characters.` };
  }
  return { ok: true, value: plateNote };
}

export function parseNote(text: string): ParseResult<string> {
  const note = text.trim();
  if (note.length > MAX_NOTE_LENGTH) {
    return { ok: false, message: `Keep the purpose to ${MAX_NOTE_LENGTH} characters.` };
  }
  return { ok: true, value: note };
}
