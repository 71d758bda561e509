import { POSTAL_AREAS } from "../src/geocoding/postalData";
import type { SourcePoint, SourceRecord } from "../src/region/addresses/sourceRecord";

/** Invented addresses, as `house number|street`, under real ZIP codes. The city comes from the code. */
const ADDRESSES_BY_POSTCODE: Record<string, string[]> = {
  "45402": [
    "412|North Alder Street",
    "412 1/2|North Alder Street",
    "300|South Alder Street",
    "77|Elder Avenue",
    "12|Saint Clair Street",
    "100|Main Street",
    "250|North Main Street",
    "60|Oak Street",
    "61|Oak Hill Road",
    "15|O'Brien Court",
    "700-704|McKinley Avenue",
    "12-14|Water Street",
    "9B|Mountain View Drive",
    "1|Twenty-First Street",
    "400|Doctor Martin Luther King Junior Boulevard",
    "8|Dayton Street",
    "70|Gate 5 Road",
    "412|West Street",
  ],
  "45502": ["412|North Alder Street", "500|Birch Street"],
  "41074": ["640|Main Street"],
  "84106": [
    "915|East 2100 South",
    "150|South 400 East",
    "150|East 400 South",
    "50|West North Temple",
  ],
  "11372": ["37-12|81 STREET", "37-14|82 STREET", "80-05|37 AVENUE"],
  "11215": ["350|5th Avenue", "1800|Avenue N"],
  "10118": ["350|5th Avenue"],
  "53089": ["N64W23760|Main Street", "W240 N6385|County Road K"],
  "20004": ["900|E Street Northwest", "1600|Pennsylvania Avenue Northwest"],
  "20003": ["900|E Street Southeast"],
  "30309": ["1100|West Peachtree Street Northwest", "1100|Peachtree Street Northeast"],
  "63101": ["1|South Broadway"],
  "87111": ["3100|Camino de la Sierra Northeast", "20|Avenida Cañada"],
  "77070": ["8000|Farm to Market Road 1960 West", "200|US Highway 290", "300|State Highway 249"],
  "05680": ["4632|Vermont 15"],
  "27514": ["900|North Carolina Highway 54"],
  "31408": ["1809|U.S. 80"],
  "37211": ["1995|Nolensville Pike"],
  "48239": ["26000|5 Mile Road"],
  "33130": ["10|Southwest 8th Street"],
  "33139": ["1|Ocean Drive"],
  "06103": ["30|Laurel Court"],
  "68102": ["20|Dodge Street"],
};

export function createPoint(
  postcode: string,
  address: string,
  northDegrees = 0,
  eastDegrees = 0,
): SourcePoint {
  const [houseNumber = "", street = ""] = address.split("|");
  const { lat = NaN, lon = NaN } = POSTAL_AREAS.get(postcode) ?? {};
  return {
    kind: "point",
    houseNumber,
    street,
    postcode,
    lat: lat + northDegrees,
    lon: lon + eastDegrees,
  };
}

function createRoad(street: string, ...positions: [number, number][]): SourceRecord {
  return { kind: "segment", street, line: positions.map(([lat, lon]) => ({ lat, lon })) };
}

function createSquare(lat: number, lon: number, halfSide: number): number[][][][] {
  const corners = [
    [-1, -1],
    [1, -1],
    [1, 1],
    [-1, 1],
    [-1, -1],
  ];
  return [[corners.map(([x = 0, y = 0]) => [lon + x * halfSide, lat + y * halfSide])]];
}

export const ADDRESS_FIXTURE: SourceRecord[] = [
  { kind: "boundary", name: "Oakwood", level: 8, polygons: createSquare(39.72, -84.17, 0.01) },
  ...Object.entries(ADDRESSES_BY_POSTCODE).flatMap(([postcode, addresses]) =>
    addresses.map((address, index) => createPoint(postcode, address, index * 0.001)),
  ),
  { ...createPoint("45419", "30|Park Avenue"), lat: 39.72, lon: -84.17 },
  { ...createPoint("45402", "44|Ludlow Street"), businessName: "The Acme Dental Co." },
  { ...createPoint("45402", "5|Canal Street"), postcode: undefined },
  { ...createPoint("45402", "100|Linden Avenue"), lat: 39.75, lon: -84.2 },
  { ...createPoint("45402", "120|Linden Avenue"), lat: 39.751, lon: -84.2 },
  { ...createPoint("45402", "101|Linden Avenue"), lat: 39.75, lon: -84.1995 },
  { ...createPoint("45402", "121|Linden Avenue"), lat: 39.751, lon: -84.1995 },
  createRoad("Main Street", [39.755, -84.19], [39.757, -84.19], [39.759, -84.19]),
  createRoad("East 5th Street", [39.757, -84.192], [39.757, -84.19], [39.757, -84.188]),
  createRoad("Burger Barn", [39.75, -84.17], [39.751, -84.17]),
  createRoad("OH 48", [39.75, -84.16], [39.751, -84.16]),
  { ...createPoint("45402", "46|Ludlow Street", 0.02), businessName: "Burger Barn" },
  { ...createPoint("45402", "48|Ludlow Street"), businessName: "The Office" },
  createRoad("Wayne Avenue", [39.755, -84.18], [39.759, -84.18]),
];
