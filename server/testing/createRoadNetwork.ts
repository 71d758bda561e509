import type { Coordinate } from "../../contract/api";

const KM_PER_DEGREE = 111.195;
const ORIGIN = { lat: 38.1, lon: -98.4 };

type GridPoint = [eastKm: number, northKm: number];
export type Road = [tags: Record<string, string>, ...points: GridPoint[]];

export function convertToCoordinate([eastKm, northKm]: GridPoint): Coordinate {
  const kmPerLongitudeDegree = KM_PER_DEGREE * Math.cos((ORIGIN.lat * Math.PI) / 180);
  return {
    lat: ORIGIN.lat + northKm / KM_PER_DEGREE,
    lon: ORIGIN.lon + eastKm / kmPerLongitudeDegree,
  };
}

/** OpenStreetMap XML in which roads that share a point meet at a junction. */
export function createRoadNetwork(roads: Road[]): string {
  const pointsByKey = new Map(
    roads.flatMap(([, ...points]) => points).map((point) => [point.join(), point]),
  );
  const keys = [...pointsByKey.keys()];
  const nodes = [...pointsByKey.values()].map((point, index) => {
    const { lat, lon } = convertToCoordinate(point);
    return `<node id="${index + 1}" lat="${lat.toFixed(7)}" lon="${lon.toFixed(7)}"/>`;
  });
  const ways = roads.map(([tags, ...points], index) => {
    const references = points.map((point) => `<nd ref="${keys.indexOf(point.join()) + 1}"/>`);
    const tagElements = Object.entries(tags).map(
      ([key, value]) => `<tag k="${key}" v="${value}"/>`,
    );
    return `<way id="${index + 1}">${references.join("")}${tagElements.join("")}</way>`;
  });
  return `<osm version="0.6">\n${[...nodes, ...ways].join("\n")}\n</osm>\n`;
}
