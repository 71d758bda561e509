import zipcodes from "zipcodes";

import type { Coordinate } from "../../../contract/api";
import { joinWords, tokenize, type Token } from "./text/tokenize";

export interface PostalArea extends Coordinate {
  postcode: string;
  /** The city that USPS prefers for the ZIP code. */
  city: string;
  state: string;
}

const MILITARY_STATES = new Set(["AA", "AE", "AP"]);
const CITY_NICKNAMES = new Map([
  ["nyc", "newyork"],
  ["newyorkcity", "newyork"],
  ["thebronx", "bronx"],
  ["la", "losangeles"],
  ["sf", "sanfrancisco"],
  ["slc", "saltlakecity"],
  ["okc", "oklahomacity"],
  ["philly", "philadelphia"],
]);

export const POSTAL_AREAS = new Map<string, PostalArea>(
  Object.values(zipcodes.codes)
    .filter(
      ({ country, state, latitude }) => country === "US" && latitude && !MILITARY_STATES.has(state),
    )
    .map(({ zip, city, state, latitude, longitude }) => [
      zip,
      { postcode: zip, city, state, lat: latitude, lon: longitude },
    ]),
);

/** In lower case, as tokens are. */
export const STATE_CODES = new Set(
  [...POSTAL_AREAS.values()].map(({ state }) => state.toLowerCase()),
);

/** Lower-case name without spaces to upper-case code. */
export const STATE_NAMES = new Map(
  Object.entries({ ...zipcodes.states.full, "PUERTO RICO": "PR", GUAM: "GU" })
    .filter(([, code]) => STATE_CODES.has(code.toLowerCase()))
    .map(([name, code]) => [name.toLowerCase().replaceAll(" ", ""), code]),
);

/** Returns the upper-case code for a state's name or code, or null. */
export function findStateCode(text: string): string | null {
  const letters = text.toLowerCase().replace(/[ .]/g, "");
  return STATE_CODES.has(letters) ? letters.toUpperCase() : (STATE_NAMES.get(letters) ?? null);
}

/** Equal for all spellings of a city: "St. Louis" and "Saint Louis", "Ft Worth" and "Fort Worth". */
export function getCityKey(city: string | Token[]): string {
  const key = joinWords(typeof city === "string" ? tokenize(city) : city).replace(
    /^(city|town|village|borough)of(?=.)/,
    "",
  );
  return CITY_NICKNAMES.get(key) ?? key;
}

function groupPostalAreasByCity(): Map<string, PostalArea[]> {
  const areasByCity = new Map<string, PostalArea[]>();
  for (const area of POSTAL_AREAS.values()) {
    const key = getCityKey(area.city);
    areasByCity.set(key, [...(areasByCity.get(key) ?? []), area]);
  }
  return areasByCity;
}

const POSTAL_AREAS_BY_CITY = groupPostalAreasByCity();

/** Lists the ZIP codes of the postal city `cityKey` in any of `states`, or anywhere if that is empty. */
export function listCityPostalAreas(cityKey: string, states: string[]): PostalArea[] {
  const areas = POSTAL_AREAS_BY_CITY.get(cityKey) ?? [];
  return states.length === 0 ? areas : areas.filter(({ state }) => states.includes(state));
}

export function isPostalCity(cityKey: string, states: string[]): boolean {
  return listCityPostalAreas(cityKey, states).length > 0;
}
