import type { Coordinate } from "../../contract/api";

/** Metres east and north of the town's origin. */
export type PlanPoint = readonly [x: number, y: number];

export interface Street {
  name: string;
  highway: "motorway" | "primary" | "secondary" | "tertiary" | "residential";
  /** Vertices in driving order. Streets connect where they share a vertex. */
  points: PlanPoint[];
  isOneWay: boolean;
}

export interface Landmark {
  name: string;
  houseNumber: number;
  street: string;
  /** The street vertex in front of the building. */
  point: PlanPoint;
  /** OpenStreetMap tags of a business. */
  tags?: Record<string, string>;
}

export const TOWN = { city: "Fairhaven", state: "KS", postcode: "67999" };
export const BLOCK_LENGTH_M = 250;
export const RIVER_WEST_BANK_X = 4000;
export const RIVER_EAST_BANK_X = 5000;

const ORIGIN = { lat: 38.4, lon: -98.6 };
const METRES_PER_DEGREE_LAT = 111_195;
const METRES_PER_DEGREE_LON = 87_105;

/** Applies a slight sinusoidal offset, so that the grid does not render as exact rectangles. */
export function toCoordinate([x, y]: PlanPoint): Coordinate {
  const lat = ORIGIN.lat + (y + 70 * Math.sin(x / 1100)) / METRES_PER_DEGREE_LAT;
  const lon = ORIGIN.lon + (x + 50 * Math.sin(y / 900)) / METRES_PER_DEGREE_LON;
  return { lat: Number(lat.toFixed(6)), lon: Number(lon.toFixed(6)) };
}

/** Joins `corners` with axis-aligned or 45° segments that have one vertex per block. */
export function interpolateCorners(corners: PlanPoint[]): PlanPoint[] {
  return corners.flatMap(([x, y], index): PlanPoint[] => {
    const [nextX, nextY] = corners[index + 1] ?? [x, y];
    const blockCount = Math.max(Math.abs(nextX - x), Math.abs(nextY - y)) / BLOCK_LENGTH_M;
    return Array.from({ length: Math.max(blockCount, 1) }, (_, step) => [
      x + Math.sign(nextX - x) * step * BLOCK_LENGTH_M,
      y + Math.sign(nextY - y) * step * BLOCK_LENGTH_M,
    ]);
  });
}

type StreetRow = [
  name: string,
  highway: Street["highway"],
  from: PlanPoint,
  to: PlanPoint,
  direction?: "one-way",
];

const STREET_ROWS: StreetRow[] = [
  // The three river crossings.
  ["Sunflower Hwy", "motorway", [-2000, -1000], [12000, -1000]],
  ["Main St", "primary", [-1000, 2000], [10000, 2000]],
  ["Northgate Blvd", "primary", [-1000, 6000], [10000, 6000]],
  // Arterials.
  ["Depot Ave", "secondary", [1000, -1000], [1000, 7000]],
  ["Mill Ave", "secondary", [3000, 0], [3000, 6000]],
  ["College Ave", "secondary", [6000, 0], [6000, 7000]],
  ["Airport Rd", "secondary", [8000, -1000], [8000, 7000]],
  ["Prairie Rd", "secondary", [5000, 5000], [10000, 5000]],
  ["Harvest Rd", "tertiary", [0, 4000], [4000, 4000]],
  ["Orchard Rd", "tertiary", [5000, 3500], [9000, 3500]],
  ["Foundry Rd", "tertiary", [0, 0], [4000, 0]],
  ["Stockyard Rd", "tertiary", [5000, 0], [9000, 0]],
  ["Levee Dr", "tertiary", [4000, 0], [4000, 6000]],
  ["Riverside Dr", "tertiary", [5000, 0], [5000, 6000]],
  ["Santa Fe Trl", "tertiary", [1000, 4000], [3000, 6000]],
  // Downtown, west of the river.
  ["Market St", "residential", [500, 2250], [4000, 2250], "one-way"],
  ["Commerce St", "residential", [4000, 1750], [500, 1750], "one-way"],
  ["Walnut St", "residential", [0, 500], [3000, 500]],
  ["Locust St", "residential", [0, 1000], [4000, 1000]],
  ["Cedar St", "residential", [500, 1250], [3500, 1250]],
  ["Elm St", "residential", [0, 1500], [4000, 1500]],
  ["Oak St", "residential", [0, 2500], [4000, 2500]],
  ["Maple St", "residential", [500, 2750], [3000, 2750]],
  ["Alder St", "residential", [0, 3000], [3000, 3000]],
  ["Birch St", "residential", [0, 3500], [3000, 3500]],
  ["Juniper St", "residential", [0, 4500], [3000, 4500]],
  ["Willow St", "residential", [1000, 5000], [4000, 5000]],
  ["1st Ave", "residential", [0, 0], [0, 4500]],
  ["2nd Ave", "residential", [500, 0], [500, 4500]],
  ["3rd Ave", "residential", [1250, 1000], [1250, 3000]],
  ["4th Ave", "residential", [1500, 0], [1500, 5000]],
  ["5th Ave", "residential", [1750, 1000], [1750, 3500]],
  ["6th Ave", "residential", [2000, 0], [2000, 6000]],
  ["7th Ave", "residential", [2250, 500], [2250, 3000]],
  ["8th Ave", "residential", [2500, 0], [2500, 5000]],
  ["9th Ave", "residential", [2750, 1000], [2750, 3000]],
  ["10th Ave", "residential", [3500, 0], [3500, 2500]],
  // East of the river.
  ["Bluestem Ln", "residential", [5000, 1000], [8000, 1000]],
  ["Clover Ln", "residential", [5500, 1500], [9000, 1500]],
  ["Meadowlark Ln", "residential", [5000, 2500], [9000, 2500]],
  ["Quail Ln", "residential", [6000, 3000], [8500, 3000]],
  ["Sage Ln", "residential", [5000, 4000], [7000, 4000]],
  ["Thistle Ln", "residential", [5500, 4500], [7000, 4500]],
  ["Wheatland Dr", "residential", [6000, 5500], [9000, 5500]],
  ["Adams Ave", "residential", [5500, 1000], [5500, 5000]],
  ["Garfield Ave", "residential", [6500, 1000], [6500, 5500]],
  ["Lincoln Ave", "residential", [7000, 0], [7000, 6000]],
  ["Monroe Ave", "residential", [7500, 1000], [7500, 3500]],
  ["Taft Ave", "residential", [8500, 1500], [8500, 5500]],
  ["Wilson Ave", "residential", [9000, 0], [9000, 6000]],
  // Not connected to any other street, and more than 1 km from each.
  ["Heron Island Rd", "residential", [11750, 3500], [12250, 3500]],
];

export const STREETS: Street[] = STREET_ROWS.map(([name, highway, from, to, direction]) => ({
  name,
  highway,
  points: interpolateCorners([from, to]),
  isOneWay: direction === "one-way",
}));

export const LANDMARKS = {
  home: { name: "Home", houseNumber: 100, street: "Main St", point: [1000, 2000] },
  client: { name: "Alvarez listing", houseNumber: 742, street: "Prairie Rd", point: [8000, 5000] },
  office: {
    name: "Fairhaven Realty",
    houseNumber: 410,
    street: "Mill Ave",
    point: [3000, 3750],
    tags: { office: "estate_agent" },
  },
  titleCompany: {
    name: "Sunflower Title",
    houseNumber: 1840,
    street: "College Ave",
    point: [6000, 2750],
    tags: { office: "company" },
  },
  signShop: {
    name: "Bluestem Signs",
    houseNumber: 315,
    street: "Stockyard Rd",
    point: [7500, 0],
    tags: { shop: "signs" },
  },
  bank: {
    name: "Harvest Bank",
    houseNumber: 25,
    street: "Northgate Blvd",
    point: [2250, 6000],
    tags: { amenity: "bank" },
  },
  hardwareStore: {
    name: "Depot Hardware",
    houseNumber: 58,
    street: "Foundry Rd",
    point: [2250, 0],
    tags: { shop: "hardware" },
  },
  school: {
    name: "Meadowlark School",
    houseNumber: 900,
    street: "Wilson Ave",
    point: [9000, 3000],
    tags: { amenity: "school" },
  },
} satisfies Record<string, Landmark>;

/** No road leads here. */
export const ISLAND_LANDMARK: Landmark = {
  name: "Heron Island Lodge",
  houseNumber: 1,
  street: "Heron Island Rd",
  point: [12000, 3500],
  tags: { tourism: "hotel" },
};

/** A building stands north-east of its street vertex. */
export function locateBuilding([x, y]: PlanPoint): Coordinate {
  return toCoordinate([x + 20, y + 15]);
}
