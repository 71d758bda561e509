export interface DetailLevel {
  name: "streets" | "major-roads" | "primary-roads" | "highways";
  maxZoom: number;
  /** `osmium tags-filter` expressions. Each level selects a subset of the level before it. */
  filters: string[];
  /** A lower bound of archive bytes per byte of filtered input, to skip a build that cannot fit. */
  minSizeRatio: number;
}

const HIGHWAYS = "w/highway=motorway,trunk";
const PRIMARY_ROADS = `${HIGHWAYS},primary`;
const MAJOR_ROADS = `${PRIMARY_ROADS},secondary`;
const STREETS = `${MAJOR_ROADS},tertiary,unclassified,residential,living_street,motorway_link,trunk_link,primary_link,secondary_link`;

/** Large lakes are mapped as relations, and ponds as single ways. */
const LAKES = "r/natural=water";
const RIVERS = "w/waterway=river";

/** From most to least detailed. */
export const DETAIL_LEVELS: DetailLevel[] = [
  {
    name: "streets",
    maxZoom: 13,
    filters: [
      STREETS,
      RIVERS,
      "wr/natural=water,coastline",
      "wr/leisure=park,golf_course",
      "n/place=city,town,village",
    ],
    minSizeRatio: 0.25,
  },
  {
    name: "major-roads",
    maxZoom: 11,
    filters: [MAJOR_ROADS, RIVERS, LAKES, "w/natural=coastline", "n/place=city,town,village"],
    minSizeRatio: 0.05,
  },
  {
    name: "primary-roads",
    maxZoom: 10,
    filters: [PRIMARY_ROADS, RIVERS, LAKES, "n/place=city,town,village"],
    minSizeRatio: 0.02,
  },
  {
    name: "highways",
    maxZoom: 8,
    filters: [HIGHWAYS, LAKES, "n/place=city,town"],
    minSizeRatio: 0,
  },
];

const MIN_ZOOM = 4;
const LAYER_NAMES = ["parks", "water", "waterways", "roads", "road_labels", "places"];

export function createTilemakerConfig(maxZoom: number) {
  const layer = {
    minzoom: MIN_ZOOM,
    maxzoom: maxZoom,
    // The tolerance is in degrees and doubles with each lower zoom level: about half a pixel.
    simplify_below: maxZoom,
    simplify_level: 360 / 2 ** (maxZoom - 1) / 512,
  };
  return {
    layers: Object.fromEntries(LAYER_NAMES.map((name) => [name, layer])),
    settings: {
      minzoom: MIN_ZOOM,
      maxzoom: maxZoom,
      basezoom: maxZoom,
      combine_below: maxZoom + 1,
      include_ids: false,
      compress: "gzip",
      name: "Mileage Ledger",
      version: "1",
      description: "© OpenStreetMap contributors",
    },
  };
}
