import type { Coordinate } from "../../../contract/api";

// A scope is an area in which a name is looked up. Each street is indexed under all of its scopes,
// so a lookup reads the streets of one name in one area, whatever the size of the index.

const CELL_SIZE_DEGREES = 0.5;

export const NATION_SCOPE = "wide:US";
/** The names in this scope are cities, for the correction and completion of a city's name. */
export const CITY_NAMES_SCOPE = "cities";
/** A state or the nation. A name with too many streets in such a scope is left out of it. */
export const WIDE_SCOPE_PREFIX = "wide:";
export const CITY_SCOPE_PREFIX = "city:";

export function getStateScope(state: string): string {
  return WIDE_SCOPE_PREFIX + state;
}

export function getCityScope(cityKey: string): string {
  return CITY_SCOPE_PREFIX + cityKey;
}

export function getPostcodeScope(postcode: string): string {
  return `zip:${postcode}`;
}

export function getCellScope({ lat, lon }: Coordinate): string {
  return `cell:${Math.floor(lat / CELL_SIZE_DEGREES)}:${Math.floor(lon / CELL_SIZE_DEGREES)}`;
}

/** The cell that holds `center`, and the eight around it. */
export function listNearbyCellScopes(center: Coordinate): string[] {
  const offsets = [0, -CELL_SIZE_DEGREES, CELL_SIZE_DEGREES];
  return offsets.flatMap((latOffset) =>
    offsets.map((lonOffset) =>
      getCellScope({ lat: center.lat + latOffset, lon: center.lon + lonOffset }),
    ),
  );
}
