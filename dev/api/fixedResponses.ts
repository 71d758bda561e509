import { decode, encode } from "@mapbox/polyline";

import type { Coordinate, GeocodeMatch, Route, RoutesRequest } from "../../contract/api";
import { FAIRHAVEN_MATCHES, FAIRHAVEN_ROUTES } from "../fairhaven/fixedAnswers";

const ABBREVIATIONS = new Map([
  ["street", "st"],
  ["road", "rd"],
  ["kansas", "ks"],
]);

function splitWords(text: string): string[] {
  const words = text.toLowerCase().match(/[a-z0-9]+/g) ?? [];
  return words.map((word) => ABBREVIATIONS.get(word) ?? word);
}

/**
 * True when `query` has the house number and street name of `label`, with any text around them,
 * or is the beginning of `label`, as it is while the user types.
 */
function matchesLabel(query: string, label: string): boolean {
  const queryText = splitWords(query).join(" ");
  const labelWords = splitWords(label);
  const numberAndStreet = labelWords.slice(0, 2).join(" ");
  const isPrefix = queryText.includes(" ") && labelWords.join(" ").startsWith(queryText);
  return isPrefix || ` ${queryText} `.includes(` ${numberAndStreet} `);
}

export function findFixedMatches(query: string): GeocodeMatch[] {
  return FAIRHAVEN_MATCHES.filter((match) => matchesLabel(query, match.label));
}

/** The same three routes for any request, reversed when `from` is nearer to their end than `to`. */
export function getFixedRoutes({ from, to }: RoutesRequest): Route[] {
  return FAIRHAVEN_ROUTES.map((route) => {
    const points = decode(route.polyline);
    const [endLat, endLon] = points.at(-1) ?? [0, 0];
    const getDistanceToEnd = ({ lat, lon }: Coordinate) => Math.hypot(lat - endLat, lon - endLon);
    return getDistanceToEnd(from) < getDistanceToEnd(to)
      ? { ...route, polyline: encode(points.reverse()) }
      : route;
  });
}
