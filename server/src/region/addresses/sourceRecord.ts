import type { Position } from "geojson";

import type { Coordinate } from "../../../../contract/api";

/** The fields of a record as its source wrote them. Any but `street` may be missing or invalid. */
export interface SourceAddress {
  street: string;
  city?: string;
  state?: string;
  postcode?: string;
}

export interface SourcePoint extends SourceAddress, Coordinate {
  kind: "point";
  houseNumber: string;
  /** The shop, office or building at the address. */
  businessName?: string;
}

/** A stretch of a street's center line, with the house numbers on one side of it if they are known. */
export interface SourceSegment extends SourceAddress {
  kind: "segment";
  line: Coordinate[];
  range?: { from: string; to: string; side: "left" | "right" };
}

/** An administrative or census area that people name in an address. */
export interface SourceBoundary {
  kind: "boundary";
  name: string;
  /** OpenStreetMap's `admin_level`: 4 is a state and 8 a municipality. */
  level: number;
  polygons: Position[][][];
}

/** A town or suburb that is mapped as a point. */
export interface SourceSettlement extends Coordinate {
  kind: "settlement";
  name: string;
  isSuburb: boolean;
  radiusM: number;
}

export interface SkippedRecord {
  kind: "skipped";
  reason: string;
}

export type AddressRecord = SourcePoint | SourceSegment;
export type SourceRecord = AddressRecord | SourceBoundary | SourceSettlement | SkippedRecord;

export interface Source {
  name: string;
  records: AsyncIterable<SourceRecord> | Iterable<SourceRecord>;
}

export function toCoordinate([lon = NaN, lat = NaN]: Position): Coordinate {
  return { lat, lon };
}
