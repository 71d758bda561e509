/** Writes fairhaven.osm from townPlan.ts. Run with `npx tsx dev/fairhaven/writeOsmFile.ts`. */
import { writeFileSync } from "node:fs";
import path from "node:path";

import type { Coordinate } from "../../contract/api";
import {
  ISLAND_LANDMARK,
  LANDMARKS,
  type Landmark,
  locateBuilding,
  type PlanPoint,
  RIVER_EAST_BANK_X,
  RIVER_WEST_BANK_X,
  type Street,
  STREETS,
  toCoordinate,
  TOWN,
} from "./townPlan";

type Tags = Record<string, string>;

const nodes: string[] = [];
const ways: string[] = [];
const relations: string[] = [];
const nodeIdsByPoint = new Map<string, number>();

function formatTags(tags: Tags): string {
  return Object.entries(tags)
    .map(([key, value]) => `<tag k="${key}" v="${value}"/>`)
    .join("");
}

function addNode({ lat, lon }: Coordinate, tags: Tags = {}): number {
  const id = nodes.length + 1;
  return nodes.push(
    `<node id="${id}" version="1" lat="${lat}" lon="${lon}">${formatTags(tags)}</node>`,
  );
}

function getNodeId(point: PlanPoint): number {
  const id = nodeIdsByPoint.get(point.join()) ?? addNode(toCoordinate(point));
  nodeIdsByPoint.set(point.join(), id);
  return id;
}

function addWay(points: PlanPoint[], tags: Tags = {}): number {
  const references = points.map((point) => `<nd ref="${getNodeId(point)}"/>`).join("");
  const id = ways.length + 1;
  return ways.push(`<way id="${id}" version="1">${references}${formatTags(tags)}</way>`);
}

function addRelation(wayIdsByRole: Record<string, number>, tags: Tags): void {
  const members = Object.entries(wayIdsByRole)
    .map(([role, wayId]) => `<member type="way" ref="${wayId}" role="${role}"/>`)
    .join("");
  const id = relations.length + 1;
  relations.push(`<relation id="${id}" version="1">${members}${formatTags(tags)}</relation>`);
}

function addStreet({ name, highway, points, isOneWay }: Street): void {
  const tags = { highway, name, oneway: isOneWay ? "yes" : "no" };
  const westIndex = points.findIndex(([x]) => x === RIVER_WEST_BANK_X);
  const eastIndex = points.findIndex(([x]) => x === RIVER_EAST_BANK_X);
  if (westIndex === -1 || eastIndex === -1) {
    addWay(points, tags);
    return;
  }
  addWay(points.slice(0, westIndex + 1), tags);
  addWay(points.slice(westIndex, eastIndex + 1), { ...tags, bridge: "yes", layer: "1" });
  addWay(points.slice(eastIndex), tags);
}

function addAddress(point: PlanPoint, houseNumber: number, street: string, tags?: Tags): void {
  addNode(locateBuilding(point), {
    "addr:housenumber": String(houseNumber),
    "addr:street": street,
    "addr:city": TOWN.city,
    "addr:state": TOWN.state,
    "addr:postcode": TOWN.postcode,
    ...tags,
  });
}

function addLandmark({ name, houseNumber, street, point, tags }: Landmark): void {
  addAddress(point, houseNumber, street, tags && { name, ...tags });
}

function closeRing(points: PlanPoint[]): PlanPoint[] {
  return [...points, ...points.slice(0, 1)];
}

function createRectangle([west, south]: PlanPoint, [east, north]: PlanPoint): PlanPoint[] {
  return closeRing([
    [west, south],
    [east, south],
    [east, north],
    [west, north],
  ]);
}

function createShoreline([x, y]: PlanPoint, radiusM: number): PlanPoint[] {
  const vertexCount = 36;
  return closeRing(
    Array.from({ length: vertexCount }, (_, index) => {
      const angle = (2 * Math.PI * index) / vertexCount;
      const distanceM = radiusM * (1 + 0.12 * Math.sin(3 * angle) + 0.06 * Math.cos(5 * angle));
      return [x + distanceM * Math.cos(angle), y + distanceM * Math.sin(angle)];
    }),
  );
}

function createRiverLine(offsetM: number): PlanPoint[] {
  return Array.from({ length: 81 }, (_, index) => {
    const y = -5000 + index * 200;
    return [4500 + offsetM + 200 * Math.sin(y / 620) + 90 * Math.sin(y / 1700), y];
  });
}

STREETS.forEach(addStreet);
[...Object.values(LANDMARKS), ISLAND_LANDMARK].forEach(addLandmark);
for (const { name, points } of STREETS.filter((street) => /^(Alder|Oak|Elm) /.test(street.name))) {
  points.forEach((point, index) => addAddress(point, 100 * (index + 1), name));
}

addWay(createRiverLine(0), { waterway: "river", name: "Cottonwood River" });
addWay(closeRing([...createRiverLine(-80), ...createRiverLine(80).reverse()]), {
  natural: "water",
  water: "river",
});
addRelation(
  {
    outer: addWay(createShoreline(ISLAND_LANDMARK.point, 1300)),
    inner: addWay(createShoreline(ISLAND_LANDMARK.point, 450)),
  },
  { type: "multipolygon", natural: "water", name: "Heron Lake" },
);
addWay(createRectangle([3060, 2560], [3940, 3940]), { leisure: "park", name: "Founders Park" });
addWay(createRectangle([7060, 3560], [7940, 4940]), { leisure: "park", name: "Prairie Commons" });

addNode(toCoordinate([3250, 600]), { place: "town", name: TOWN.city, population: "18400" });
addRelation(
  { outer: addWay(createRectangle([-2500, -1500], [14000, 7500])) },
  { type: "boundary", boundary: "administrative", admin_level: "8", name: TOWN.city },
);

const southWest = toCoordinate([-3000, -5500]);
const northEast = toCoordinate([14500, 11500]);
writeFileSync(
  path.join(__dirname, "fairhaven.osm"),
  [
    '<?xml version="1.0" encoding="UTF-8"?>',
    '<osm version="0.6" generator="dev/fairhaven/writeOsmFile.ts">',
    `<bounds minlat="${southWest.lat}" minlon="${southWest.lon}" maxlat="${northEast.lat}" maxlon="${northEast.lon}"/>`,
    ...nodes,
    ...ways,
    ...relations,
    "</osm>\n",
  ].join("\n"),
);
