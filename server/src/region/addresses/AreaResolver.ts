import type { Feature, MultiPolygon } from "geojson";
import whichPolygon from "which-polygon";

import type { Coordinate } from "../../../../contract/api";
import { getDistanceM } from "../../geocoding/geometry";
import {
  findStateCode,
  getCityKey,
  POSTAL_AREAS,
  type PostalArea,
} from "../../geocoding/postalData";
import { isOneEditApart } from "../../geocoding/text/isOneEditApart";
import { memoize } from "../../geocoding/memoize";
import { formatName } from "./formatNames";
import { PointGrid } from "./PointGrid";
import type { SourceAddress, SourceBoundary, SourceSettlement } from "./sourceRecord";

export interface City {
  name: string;
  key: string;
}

export interface Area {
  /** The postal city first, then the other names that people use for the place. */
  cities: City[];
  state: string;
  postcode: string;
  isPostcodeInferred: boolean;
}

/** `otherCities` are names that may apply to a record whose municipality is unknown. */
type PostalHint = Partial<PostalArea> & { postcode: string; otherCities?: (string | undefined)[] };
type Neighbor = PostalArea & { statedCity: string };
type BoundaryProperties = Pick<SourceBoundary, "name" | "level">;

const STATE_LEVEL = 4;
const MUNICIPALITY_LEVEL = 8;
/** A stated ZIP code whose center is farther from the record than this is an error in the source. */
const MAX_POSTCODE_RADIUS_M = 150_000;
const NEIGHBOR_RADIUS_M = 3000;
const MAX_SETTLEMENT_RADIUS_M = 8000;
/** USPS names most of New York City after neighborhoods, and people after boroughs or the city. */
const NEW_YORK_BOROUGHS: [RegExp, string][] = [
  [/^10[0-2]/, "Manhattan"],
  [/^103/, "Staten Island"],
  [/^104/, "Bronx"],
  [/^112/, "Brooklyn"],
  [/^11(00[45]|[1346])/, "Queens"],
];

/** Reads "85718-5729", and what a spreadsheet makes of "02134": "2134" or "2,134". */
function parsePostcode(text: string | undefined): string | null {
  const digits = /^(?:[A-Z]{2} )?(\d{3,5})(?:\.0|[- ]?\d{4}|[-;:].*)?$/.exec(
    text?.trim().replace(/(?<=^\d\d?),/, "") ?? "",
  )?.[1];
  const postcode = digits?.padStart(5, "0");
  if (!postcode || postcode === "00000") return null;
  return digits === postcode || POSTAL_AREAS.has(postcode) ? postcode : null;
}

/** Completes the city, state and ZIP code of a record from boundaries, ZIP data and its neighbors. */
export class AreaResolver {
  private readonly boundaries: Feature<MultiPolygon, BoundaryProperties>[] = [];
  private findBoundaries: whichPolygon.Query<BoundaryProperties> | null = null;
  private readonly settlements = new PointGrid<SourceSettlement>(0.1);
  private readonly postcodeCenters = new PointGrid<PostalArea>(0.2);
  /** A sample of the records that state their ZIP code. */
  private readonly neighbors = new PointGrid<Neighbor>(0.01, 2);
  private readonly getCity = memoize((text): City => {
    const name = formatName(text.split(/[;,]/)[0] ?? "").replace(
      /^(City|Town|Village|Borough) [Oo]f /,
      "",
    );
    return { name, key: /[a-z]/i.test(name) ? getCityKey(name) : "" };
  });

  constructor() {
    for (const area of POSTAL_AREAS.values()) this.postcodeCenters.add(area);
  }

  addBoundary({ name, level, polygons }: SourceBoundary): void {
    const geometry: MultiPolygon = { type: "MultiPolygon", coordinates: polygons };
    this.boundaries.push({ type: "Feature", geometry, properties: { name, level } });
    this.findBoundaries = null;
  }

  addSettlement(settlement: SourceSettlement): void {
    this.settlements.add(settlement);
  }

  /** Returns the area of a record that states a plausible ZIP code, and otherwise null. */
  resolveStated(address: SourceAddress, position: Coordinate): Area | null {
    const postcode = parsePostcode(address.postcode);
    if (!postcode) return null;
    const postalArea = POSTAL_AREAS.get(postcode);
    if (postalArea && getDistanceM(postalArea, position) > MAX_POSTCODE_RADIUS_M) return null;
    const area = this.resolve(address, position, { ...postalArea, postcode }, false);
    if (area?.cities[0]) {
      const { lat, lon } = position;
      const statedCity = area.cities[0].name;
      this.neighbors.add({
        lat,
        lon,
        postcode,
        state: area.state,
        city: postalArea?.city ?? statedCity,
        statedCity,
      });
    }
    return area;
  }

  /** Call this after `resolveStated` has seen every record. Returns null outside the United States. */
  resolveInferred(address: SourceAddress, position: Coordinate): Area | null {
    const neighbor = this.neighbors.findNearest(position, NEIGHBOR_RADIUS_M);
    // The short search is much faster, and succeeds outside the most remote areas.
    const center =
      this.postcodeCenters.findNearest(position, MAX_POSTCODE_RADIUS_M / 10) ??
      this.postcodeCenters.findNearest(position, MAX_POSTCODE_RADIUS_M);
    const postalArea = neighbor ?? center;
    if (!postalArea) return null;
    const isCenterNear = center && getDistanceM(center, position) <= NEIGHBOR_RADIUS_M;
    const otherCities = [neighbor?.statedCity, isCenterNear ? center.city : undefined];
    return this.resolve(address, position, { ...postalArea, otherCities }, true);
  }

  private resolve(
    address: SourceAddress,
    position: Coordinate,
    postalArea: PostalHint,
    isPostcodeInferred: boolean,
  ): Area | null {
    const boundaries = this.listBoundaries(position);
    const boundaryState = findStateCode(
      boundaries.find(({ level }) => level === STATE_LEVEL)?.name ?? "",
    );
    const state = findStateCode(address.state?.trim() ?? "") ?? boundaryState ?? postalArea.state;

    const municipalities = boundaries.filter(({ level }) => level === MUNICIPALITY_LEVEL);
    const districts = boundaries.filter(
      ({ level }) => level !== MUNICIPALITY_LEVEL && level !== STATE_LEVEL,
    );
    const settlement = this.findSettlement(position, municipalities.length > 0);
    const borough = NEW_YORK_BOROUGHS.find(([pattern]) => pattern.test(postalArea.postcode))?.[1];
    const municipalNames = municipalities.map(({ name }) => name);
    const derived = [
      ...(isPostcodeInferred
        ? [...municipalNames, postalArea.city]
        : [postalArea.city, ...municipalNames]),
      ...(municipalities.length > 0 || address.city ? [] : (postalArea.otherCities ?? [])),
      settlement?.name,
      ...districts.map(({ name }) => name),
      ...(borough ? [borough, "New York"] : []),
    ].map((name) => this.getCity(name ?? ""));

    // A city that is one edit from a derived name is a typo in the source.
    const stated = this.getCity(address.city ?? "");
    const isMisspelled = derived.some(({ key }) => isOneEditApart(key, stated.key));
    const cities = (isMisspelled ? derived : [stated, ...derived]).filter(
      ({ key }, index, all) => key && all.findIndex((other) => other.key === key) === index,
    );
    if (!state || cities.length === 0) return null;
    return { cities, state, postcode: postalArea.postcode, isPostcodeInferred };
  }

  private listBoundaries({ lat, lon }: Coordinate): BoundaryProperties[] {
    this.findBoundaries ??= whichPolygon({ type: "FeatureCollection", features: this.boundaries });
    return this.findBoundaries([lon, lat], true) ?? [];
  }

  /** Inside a municipality, a neighboring town's name does not apply, but a suburb's does. */
  private findSettlement(position: Coordinate, isInMunicipality: boolean): SourceSettlement | null {
    const settlement = this.settlements.findNearest(position, MAX_SETTLEMENT_RADIUS_M);
    if (!settlement || getDistanceM(position, settlement) > settlement.radiusM) return null;
    return settlement.isSuburb || !isInMunicipality ? settlement : null;
  }
}
