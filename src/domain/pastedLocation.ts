import { MAX_QUERY_LENGTH, type Coordinate } from "../../contract/api";
import { isShortLink, readMapLink } from "./mapLink";
import { parseCoordinate } from "./pastedCoordinate";

export type PastedLocation =
  /** `query` is one line for `POST /geocode`; each line break has become a comma. */
  | { kind: "address"; query: string }
  /** `label` is the name of the business or pin, and `address` the address, if a link had them. */
  | { kind: "coordinate"; coordinate: Coordinate; label: string | null; address: string | null }
  | { kind: "poBox" }
  | { kind: "shortLink" }
  | { kind: "unusableLink" }
  | { kind: "tooLong"; maxLength: number }
  | { kind: "empty" };

/** Map links are longer than any address, so the raw text has a higher limit than the query. */
const MAX_TEXT_LENGTH = 4000;
const TOO_LONG: PastedLocation = { kind: "tooLong", maxLength: MAX_QUERY_LENGTH };

const INVISIBLE_CHARACTERS = /[\u00AD\u061C\u200B-\u200F\u202A-\u202E\u2060-\u2069\uFEFF\uFFFC]/g;
const LINE_BREAKS = /[\n\r\v\f\u0085\u2028\u2029]/;
const LINKS =
  /\b(?:[a-z]+:\/\/|www\.|(?:geo|maps):(?=[-\d?])|(?:[a-z0-9-]+\.)+(?:com|gl|apple|google|co|ly|page)[/?])[^\s<>]*/gi;
const PO_BOX =
  /\b(?:p\.?\s*o\.?\s*b(?:ox|\.)?|post(?:al| office)\s+box)\s*(?:#|no\.?)?\s*\d+\w*|\bp\.?\s*o\.?\s*box\b(?:\s+[a-z]{1,2}\b)?|^box\s*#?\s*\d+/i;
/** A house number and the start of a street name. */
const STREET_LINE = /(?:^|[\s,])(?:[NSEW]\d+)?[NSEW]?\d+(?:-\d+)?[a-z]?\s+(?:\d+\s*)?[a-z]/i;

function joinLines(text: string): string {
  return text
    .split(LINE_BREAKS)
    .map((line) => line.replace(/[\s\p{Cc}]+/gu, " ").replace(/^[ ,]+|[ ,]+$/g, ""))
    .filter(Boolean)
    .join(", ");
}

/** A shared pin is a title, such as "Dropped pin", with its coordinate on another line. */
function findCoordinateLine(text: string): Coordinate | null {
  const lines = text.split(LINE_BREAKS);
  const hasStreetLine = lines.some((line) => !parseCoordinate(line) && STREET_LINE.test(line));
  return hasStreetLine ? null : (lines.map(parseCoordinate).find(Boolean) ?? null);
}

function parsePlainText(text: string): PastedLocation {
  const query = joinLines(text);
  if (query === "") return { kind: "empty" };
  if (query.length > MAX_QUERY_LENGTH) return TOO_LONG;
  const coordinate = parseCoordinate(query) ?? findCoordinateLine(text);
  if (coordinate) return { kind: "coordinate", coordinate, label: null, address: null };
  if (!PO_BOX.test(query)) return { kind: "address", query };

  // A letterhead often has both a street address and a box.
  const queryWithoutBox = joinLines(query.replace(PO_BOX, "\n"));
  const hasStreetLine = STREET_LINE.test(queryWithoutBox.replace(/\b[A-Z]{2},? \d{5}\b.*/i, ""));
  return hasStreetLine ? { kind: "address", query: queryWithoutBox } : { kind: "poBox" };
}

function parseMapLink(url: string): PastedLocation | null {
  const { coordinate, name, address } = readMapLink(url) ?? {};
  if (coordinate) {
    const label = name && name !== address ? joinLines(name) : null;
    return { kind: "coordinate", coordinate, label, address: address ? joinLines(address) : null };
  }
  const searchText = address ?? name;
  return searchText ? parsePlainText(searchText) : null;
}

/** Classifies what the user typed or pasted into the address field. Makes no request. */
export function parsePastedLocation(text: string): PastedLocation {
  if (text.length > MAX_TEXT_LENGTH) return TOO_LONG;
  const visibleText = text.replace(INVISIBLE_CHARACTERS, "");
  const urls = (visibleText.match(LINKS) ?? []).map((url) => url.replace(/[.,;]+$/, ""));
  if (urls.length === 0) return parsePlainText(visibleText);

  const linkedLocation = urls.map(parseMapLink).find(Boolean);
  if (linkedLocation) return linkedLocation;
  // A share sheet or a signature puts the address beside a link that says nothing.
  const surroundings = parsePlainText(visibleText.replace(LINKS, "\n"));
  const isUsable =
    surroundings.kind === "address"
      ? STREET_LINE.test(surroundings.query)
      : surroundings.kind !== "empty";
  if (isUsable) return surroundings;
  return { kind: urls.some(isShortLink) ? "shortLink" : "unusableLink" };
}
