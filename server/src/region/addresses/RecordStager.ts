import { createHash } from "node:crypto";
import type { Client } from "pg";

import type { Coordinate } from "../../../../contract/api";
import { encodeLine } from "../../geocoding/geometry";
import { memoize } from "../../geocoding/memoize";
import {
  getCellScope,
  getCityScope,
  getPostcodeScope,
  getStateScope,
  NATION_SCOPE,
} from "../../geocoding/scopes";
import { getBusinessKey } from "../../geocoding/text/businessName";
import { parseHouseNumber } from "../../geocoding/text/houseNumber";
import { getStreetKey, listIndexedStreetNames } from "../../geocoding/text/streetName";
import { tokenize } from "../../geocoding/text/tokenize";
import { DIRECTIONALS } from "../../geocoding/text/vocabulary";
import type { Area } from "./AreaResolver";
import { CopyBuffer } from "./CopyBuffer";
import { formatStreetName } from "./formatNames";
import { addRangeEnds, parseSourceHouseNumbers } from "./parseSourceHouseNumbers";
import type { AddressRecord, SourceSegment } from "./sourceRecord";

interface IndexedName {
  label: string;
  key: string;
  bases: string[];
}

const MAX_STREET_LENGTH = 100;

const describeName = memoize((street): IndexedName | null => {
  const label = street.length <= MAX_STREET_LENGTH ? formatStreetName(street) : "";
  const names = listIndexedStreetNames(tokenize(label));
  if (!names[0]) return null;
  // "E St" and "East St" share a key, but are two streets.
  const spelling = DIRECTIONALS.has(names[0].base) ? names[0].baseTokens[0]?.text : "";
  return { label, key: getStreetKey(names[0]) + spelling, bases: names.map(({ base }) => base) };
});
const listHouseNumbers = memoize(parseSourceHouseNumbers);

/** Returns the position that decides the area of `record`. */
export function getRecordPosition(record: AddressRecord): Coordinate {
  if (record.kind === "point") return record;
  return record.line[Math.floor(record.line.length / 2)] ?? { lat: NaN, lon: NaN };
}

function parseRange({ range }: SourceSegment) {
  const from = parseHouseNumber(range?.from ?? "");
  const to = parseHouseNumber(range?.to ?? "");
  return range && from && to ? { from, to, side: range.side } : null;
}

/** Returns why `record` cannot be indexed, or null if it can. */
export function findDefect(record: AddressRecord): string | null {
  const { lat, lon } = getRecordPosition(record);
  if (!(Math.abs(lat) <= 90 && Math.abs(lon) <= 180)) return "invalid coordinates";
  if (!describeName(record.street)) return "no street name";
  if (record.kind === "segment")
    return record.range && !parseRange(record) ? "unreadable range" : null;
  return listHouseNumbers(record.houseNumber).length === 0 ? "no readable house number" : null;
}

/** Writes records to the staging tables. */
export class RecordStager {
  private readonly streets: CopyBuffer;
  private readonly points: CopyBuffer;
  private readonly segments: CopyBuffer;
  private readonly businesses: CopyBuffer;
  /**
   * An id is a hash of what defines the street. It is the same in every build, so a request that
   * spans the replacement of the index never reads another street's points.
   */
  private readonly getStreetEntry = memoize((identity) => ({
    id: createHash("sha256").update(identity).digest().readBigInt64BE().toString(),
    isStaged: false,
  }));

  constructor(client: Client) {
    this.streets = new CopyBuffer(client, "staged_street");
    this.points = new CopyBuffer(client, "staged_point");
    this.segments = new CopyBuffer(client, "staged_segment");
    this.businesses = new CopyBuffer(client, "staged_business");
  }

  get isFull(): boolean {
    return this.streets.isFull || this.points.isFull || this.segments.isFull;
  }

  /** `record` must have no defect. */
  add(record: AddressRecord, area: Area): void {
    const streetId = this.addStreet(record, area);
    if (record.kind === "point") {
      const houseNumbers = addRangeEnds(listHouseNumbers(record.houseNumber), area.postcode);
      const businessKey = record.businessName && getBusinessKey(tokenize(record.businessName));
      if (businessKey && houseNumbers[0])
        this.businesses.add(streetId, businessKey, houseNumbers[0].label);
      for (const { value, label } of houseNumbers) {
        this.points.add(streetId, record.lat, record.lon, value, label);
      }
      return;
    }
    const range = parseRange(record);
    const rangeFields = range
      ? [range.from.prefix, range.from.value, range.to.value, range.side]
      : [null, null, null, null];
    this.segments.add(streetId, ...rangeFields, encodeLine(record.line));
  }

  async flush(): Promise<void> {
    for (const buffer of [this.streets, this.points, this.segments, this.businesses])
      await buffer.flush();
  }

  private addStreet(
    record: AddressRecord,
    { cities, state, postcode, isPostcodeInferred }: Area,
  ): string {
    const name = describeName(record.street);
    if (!name) throw new Error(`record.street must be a street name, received "${record.street}"`);
    const position = getRecordPosition(record);
    const cellScope = getCellScope(position);
    const cityKeys = cities.map(({ key }) => key);
    const entry = this.getStreetEntry(
      `${name.key} ${cityKeys} ${state} ${postcode} ${isPostcodeInferred} ${cellScope}`,
    );
    const hasGeometry = record.kind === "segment";
    if (hasGeometry || !entry.isStaged) {
      entry.isStaged = true;
      const scopes = [
        ...cityKeys.map(getCityScope),
        getPostcodeScope(postcode),
        cellScope,
        getStateScope(state),
        NATION_SCOPE,
      ];
      this.streets.add(
        entry.id,
        name.label,
        JSON.stringify(cities.map((city) => city.name)),
        state,
        postcode,
        isPostcodeInferred,
        hasGeometry,
        position.lat,
        position.lon,
        JSON.stringify(scopes),
        JSON.stringify(name.bases),
      );
    }
    return entry.id;
  }
}
