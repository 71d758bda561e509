import type { Coordinate } from "../../contract/api";
import { parseCoordinate } from "./pastedCoordinate";

/** The destination of a map link. A viewport center is not a destination and is never returned. */
export interface MapLinkTarget {
  coordinate: Coordinate | null;
  name: string | null;
  address: string | null;
}

interface Link {
  path: string;
  getParameter(name: string): string | null;
}

const SHORT_LINK =
  /^(maps\.app\.goo\.gl|goo\.gl|g\.co|g\.page|share\.google|maps\.apple|apple\.co|bit\.ly|t\.co|tinyurl\.com|maps\.apple\.com\/p)\//i;
const APPLE_LINK = /^(maps\.apple\.com(?=[/?]|$)|maps:)/i;
const GOOGLE_LINK = /^(maps\.google\.[a-z.]+|google\.[a-z.]+\/maps|comgooglemaps:)/i;
const WAZE_LINK = /^(ul\.)?waze\.com\//i;
const GEO_LINK = /^geo:/i;

function removeScheme(url: string): string {
  return url.replace(/^(https?:\/\/)?(www\.)?/i, "");
}

/** Uses URLSearchParams because decodeURIComponent throws on a truncated escape. */
function decodeComponent(component: string): string {
  return (new URLSearchParams(`value=${component.replace(/&/g, "%26")}`).get("value") ?? "").trim();
}

/** Classifies `text`, which is a coordinate, an address or the name of a business. */
function readSearchText(text: string | null): MapLinkTarget {
  const labelled = /^(?:loc:)?(.*?)(?:\s*\((.+)\))?$/.exec(text ?? "");
  const coordinate = parseCoordinate(labelled?.[1] ?? "");
  if (coordinate) return { coordinate, name: labelled?.[2] ?? null, address: null };
  if (!text || /^(place_id:|(my|current) location$)/i.test(text)) {
    return { coordinate: null, name: null, address: null };
  }
  const isAddress = /(^|,\s*)[NSEW]?\d\S*\s+\S/.test(text);
  return { coordinate: null, name: isAddress ? null : text, address: isAddress ? text : null };
}

function readAppleLink({ getParameter }: Link): MapLinkTarget {
  const destination = getParameter("daddr") ?? getParameter("destination");
  if (destination) return readSearchText(destination);
  const search = readSearchText(getParameter("q") ?? getParameter("query"));
  const pin = parseCoordinate(getParameter("coordinate") ?? getParameter("ll") ?? "");
  return {
    coordinate: pin ?? search.coordinate,
    name: getParameter("name") ?? search.name,
    address: getParameter("address") ?? search.address,
  };
}

function readGoogleLink({ path, getParameter }: Link): MapLinkTarget {
  const parameter = ["destination", "daddr", "query", "q"].map(getParameter).find(Boolean);
  if (parameter) return readSearchText(parameter.split(" to:").pop() ?? null);

  const [, kind, rest = ""] = /\/maps\/(place|search|dir)\/(.*)/.exec(path) ?? [];
  const segments = rest
    .replace(/(^|\/)(@|data=|am=).*/, "")
    .replace(/\/$/, "")
    .split("/");
  // In directions, the first segment is the origin and the last is the destination.
  const segment = kind === "dir" ? segments.slice(1).pop() : segments[0];
  const target = readSearchText(decodeComponent(segment ?? ""));
  // `!3d` and `!4d` hold the pin. Earlier pairs belong to places that were viewed before.
  const pin = kind === "place" ? /.*!3d(-?[\d.]+)!4d(-?[\d.]+)/.exec(rest) : null;
  return pin ? { ...target, coordinate: parseCoordinate(`${pin[1]},${pin[2]}`) } : target;
}

function readWazeLink({ getParameter }: Link): MapLinkTarget {
  return readSearchText(
    getParameter("ll") ?? getParameter("to")?.replace(/^ll\./, "") ?? getParameter("q"),
  );
}

function readGeoLink({ path, getParameter }: Link): MapLinkTarget {
  return readSearchText(getParameter("q") ?? path.replace(/^geo:|;.*$/gi, ""));
}

const LINK_READERS: [RegExp, (link: Link) => MapLinkTarget][] = [
  [APPLE_LINK, readAppleLink],
  [GOOGLE_LINK, readGoogleLink],
  [WAZE_LINK, readWazeLink],
  [GEO_LINK, readGeoLink],
];

export function isShortLink(url: string): boolean {
  return SHORT_LINK.test(removeScheme(url));
}

/** Reads the destination from `url` without fetching it. Returns null if `url` is not a map link. */
export function readMapLink(url: string): MapLinkTarget | null {
  const bareUrl = removeScheme(url).replace(/&amp;/g, "&");
  const readLink = LINK_READERS.find(([pattern]) => pattern.test(bareUrl))?.[1];
  const [, path = "", query = ""] = /^([^?#]*)\??([^#]*)/.exec(bareUrl) ?? [];
  const parameters = new URLSearchParams(query);
  return readLink?.({ path, getParameter: (name) => parameters.get(name)?.trim() || null }) ?? null;
}
