import type { Feature, Geometry, Position } from "geojson";

import type { Coordinate } from "../../../../contract/api";
import { toCoordinate, type SourceRecord } from "./sourceRecord";

export type OsmTags = Record<string, string | undefined>;

const ROAD_CLASSES =
  "motorway,trunk,primary,secondary,tertiary,unclassified,residential,living_street,service,pedestrian,road,track";
const ROAD_CLASS_SET = new Set(ROAD_CLASSES.split(","));
const NAME_TAGS = ["name", "alt_name", "official_name", "short_name"];
/** How far from its point a settlement's name is taken to apply. */
const SETTLEMENT_RADII_M: Record<string, number> = {
  city: 8000,
  town: 4000,
  village: 2500,
  hamlet: 1500,
  suburb: 2500,
};
const MUNICIPALITY_LEVEL = 8;
/** Level 6 is the county, whose name is often that of one city in it. */
const BOUNDARY_LEVELS = new Set([4, 5, 7, 8, 9]);

export const STREET_FILTERS = ["addr:housenumber", `w/highway=${ROAD_CLASSES}`];
export const LOCALITY_FILTERS = [
  `wr/admin_level=${[...BOUNDARY_LEVELS].join(",")}`,
  "wr/boundary=census",
  `place=${Object.keys(SETTLEMENT_RADII_M).join(",")}`,
];

function getBoundsCenter(positions: Position[]): Coordinate {
  const getMiddle = (values: number[]) =>
    (values.reduce((a, b) => Math.min(a, b)) + values.reduce((a, b) => Math.max(a, b))) / 2;
  const coordinates = positions.map(toCoordinate);
  return {
    lat: getMiddle(coordinates.map(({ lat }) => lat)),
    lon: getMiddle(coordinates.map(({ lon }) => lon)),
  };
}

/** osmium exports a closed way both as a line and as an area. Only the area is used. */
function getAddressPosition(geometry: Geometry): Coordinate | null {
  if (geometry.type === "Point") return toCoordinate(geometry.coordinates);
  if (geometry.type === "MultiPolygon") return getBoundsCenter(geometry.coordinates.flat(2));
  if (geometry.type !== "LineString") return null;
  const isClosed = String(geometry.coordinates[0]) === String(geometry.coordinates.at(-1));
  return isClosed ? null : getBoundsCenter(geometry.coordinates);
}

function convertAddress(geometry: Geometry, tags: OsmTags): SourceRecord[] {
  const houseNumber = tags["addr:housenumber"];
  const position = houseNumber ? getAddressPosition(geometry) : null;
  if (!houseNumber || !position) return [];
  return [
    {
      kind: "point",
      houseNumber,
      businessName: tags.name,
      street: tags["addr:street"] ?? tags["addr:place"] ?? "",
      city: tags["addr:city"],
      state: tags["addr:state"],
      postcode: tags["addr:postcode"],
      ...position,
    },
  ];
}

function convertRoad(geometry: Geometry, tags: OsmTags): SourceRecord[] {
  if (geometry.type !== "LineString" || !ROAD_CLASS_SET.has(tags.highway ?? "")) return [];
  const routeNames =
    tags.ref?.split(";").filter((ref) => /^\s*[A-Z]{1,3}[ -]\w+\s*$/.test(ref)) ?? [];
  const names = [...NAME_TAGS.flatMap((tag) => tags[tag]?.split(";") ?? []), ...routeNames];
  const line = geometry.coordinates.map(toCoordinate);
  const postcode = tags.postal_code ?? tags["tiger:zip_left"];
  return names.map((street) => ({ kind: "segment", street, postcode, line }));
}

function convertLocality(geometry: Geometry, tags: OsmTags): SourceRecord[] {
  const { name, place = "", boundary } = tags;
  if (!name) return [];
  const radiusM = Object.hasOwn(SETTLEMENT_RADII_M, place) ? SETTLEMENT_RADII_M[place] : undefined;
  if (geometry.type === "Point" && radiusM) {
    const isSuburb = place === "suburb";
    return [{ kind: "settlement", name, isSuburb, radiusM, ...toCoordinate(geometry.coordinates) }];
  }
  if (geometry.type !== "MultiPolygon") return [];
  const isTown = boundary === "census" || radiusM !== undefined;
  const level =
    boundary === "administrative" ? Number(tags.admin_level) : isTown && MUNICIPALITY_LEVEL;
  if (!level || !BOUNDARY_LEVELS.has(level)) return [];
  return [{ kind: "boundary", name, level, polygons: geometry.coordinates }];
}

export function convertOsmFeature({
  geometry,
  properties,
}: Feature<Geometry, OsmTags>): SourceRecord[] {
  return [convertAddress, convertRoad, convertLocality].flatMap((convert) =>
    convert(geometry, properties),
  );
}
