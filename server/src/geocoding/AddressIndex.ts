import type { Pool, QueryResultRow } from "pg";

import type { Coordinate } from "../../../contract/api";
import { decodeLine } from "./geometry";
import { memoize } from "./memoize";
import { getCityKey } from "./postalData";
import { STATEMENTS } from "./statements";
import { parseHouseNumber, type HouseNumber } from "./text/houseNumber";
import { getStreetKey, listIndexedStreetNames, type StreetName } from "./text/streetName";
import { tokenize } from "./text/tokenize";

/** The part of a street that has one set of city names and one ZIP code. */
export interface Street extends Coordinate {
  id: string;
  label: string;
  /** Equal for all streets of the same name. */
  key: string;
  names: StreetName[];
  /** The postal city first, then the other names that people use for the place. */
  cities: { name: string; key: string }[];
  state: string;
  postcode: string;
  isPostcodeInferred: boolean;
  hasGeometry: boolean;
}

export interface AddressPoint extends Coordinate {
  houseNumber: HouseNumber;
}

export interface AddressRange {
  prefix: string;
  fromValue: number;
  toValue: number;
  side: "left" | "right";
  line: Coordinate[];
}

export interface Business {
  /** The key from `getBusinessKey`. */
  name: string;
  houseNumber: string;
  street: Street;
}

export interface NameLookup {
  scope: string;
  name: string;
}

export interface HouseLookup {
  streetId: string;
  value: number;
}

type StreetRow = Omit<Street, "key" | "names" | "cities"> & { cities: string[] };
type BusinessRow = StreetRow & Omit<Business, "street">;
type PointRow = Coordinate & { lookupIndex: number; label: string };
type RangeRow = Omit<AddressRange, "line"> & { lookupIndex: number; line: string };

function toPoint({ label, lat, lon }: PointRow): AddressPoint[] {
  const houseNumber = parseHouseNumber(label);
  return houseNumber ? [{ houseNumber, lat, lon }] : [];
}

function toColumns<Row>(rows: Row[], ...keys: (keyof Row)[]): unknown[][] {
  return keys.map((key) => rows.map((row) => row[key]));
}

const listNames = memoize((label) => listIndexedStreetNames(tokenize(label)));
const describeCity = memoize((name) => ({ name, key: getCityKey(name) }));

function toStreet(row: StreetRow): Street {
  const names = listNames(row.label);
  const key = names[0] ? getStreetKey(names[0]) : "";
  return { ...row, names, key, cities: row.cities.map(describeCity) };
}

/** Reads the tables that `region:build` writes. Methods that take lookups answer in their order. */
export class AddressIndex {
  constructor(private readonly pool: Pool) {}

  async findStreets(lookups: NameLookup[], proximity: Coordinate | undefined): Promise<Street[]> {
    const rows = await this.run<StreetRow>("findStreets", lookups, [
      ...toColumns(lookups, "scope", "name"),
      proximity?.lat ?? 0,
      proximity?.lon ?? 0,
    ]);
    return rows.map(toStreet);
  }

  async findBusinesses(lookups: NameLookup[]): Promise<Business[]> {
    const rows = await this.run<BusinessRow>(
      "findBusinesses",
      lookups,
      toColumns(lookups, "scope", "name"),
    );
    return rows.map(({ name, houseNumber, ...street }) => ({
      name,
      houseNumber,
      street: toStreet(street),
    }));
  }

  /** For each lookup, the names in its scope that may be one edit away from its name. */
  async findSimilarNames(lookups: NameLookup[]): Promise<string[][]> {
    return this.findNames("findSimilarNames", lookups);
  }

  /** For each lookup, the names in its scope that start with its name. */
  async findCompletions(lookups: NameLookup[]): Promise<string[][]> {
    return this.findNames("findCompletions", lookups);
  }

  /** For each lookup, the points with its value: 412, 412A and 412 1/2 all have the value 412. */
  async findPoints(lookups: HouseLookup[]): Promise<AddressPoint[][]> {
    const rows = await this.runPerHouse<PointRow>("findPoints", lookups);
    return rows.map((points) => points.flatMap(toPoint));
  }

  /** For each lookup, the nearest numbers on both sides of the street, and the ranges that hold it. */
  async findNeighborhoods(
    lookups: HouseLookup[],
  ): Promise<{ points: AddressPoint[]; ranges: AddressRange[] }[]> {
    const pointRows = await this.runPerHouse<PointRow>("findNeighborPoints", lookups);
    const rangeRows = await this.runPerHouse<RangeRow>("findRanges", lookups);
    return pointRows.map((points, index) => ({
      points: points.flatMap(toPoint),
      ranges: (rangeRows[index] ?? []).map((range) => ({ ...range, line: decodeLine(range.line) })),
    }));
  }

  /** For each street, the vertices of its center line, under keys that are equal at a junction. */
  async findVertices(streetIds: string[]): Promise<Map<string, Map<string, Coordinate>>> {
    const rows = await this.run<{ id: string; lines: string[] }>("findLines", streetIds, [
      streetIds,
    ]);
    return new Map(
      rows.map(({ id, lines }) => [
        id,
        new Map(lines.flatMap(decodeLine).map((vertex) => [`${vertex.lat},${vertex.lon}`, vertex])),
      ]),
    );
  }

  private async findNames(
    statement: keyof typeof STATEMENTS,
    lookups: NameLookup[],
  ): Promise<string[][]> {
    const rows = await this.run<{ names: string[] }>(
      statement,
      lookups,
      toColumns(lookups, "scope", "name"),
    );
    return rows.map(({ names }) => names);
  }

  private async runPerHouse<Row extends { lookupIndex: number }>(
    statement: keyof typeof STATEMENTS,
    lookups: HouseLookup[],
  ): Promise<Row[][]> {
    const rowsByLookup = lookups.map((): Row[] => []);
    for (const row of await this.run<Row>(
      statement,
      lookups,
      toColumns(lookups, "streetId", "value"),
    )) {
      rowsByLookup[row.lookupIndex]?.push(row);
    }
    return rowsByLookup;
  }

  /** Runs a prepared statement, or skips the round trip if `lookups` is empty. */
  private async run<Row extends QueryResultRow>(
    statement: keyof typeof STATEMENTS,
    lookups: unknown[],
    values: unknown[],
  ): Promise<Row[]> {
    if (lookups.length === 0) return [];
    const result = await this.pool.query<Row>({
      name: statement,
      text: STATEMENTS[statement],
      values,
    });
    return result.rows;
  }
}
