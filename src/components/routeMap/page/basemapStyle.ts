import {
  CenteredTextSymbolizer,
  exp,
  type Feature,
  type LabelRule,
  LineLabelPlacement,
  LineLabelSymbolizer,
  LineSymbolizer,
  Padding,
  type PaintRule,
  PolygonSymbolizer,
} from "protomaps-leaflet";

import type { MapColors } from "../mapColors";

const FONT_FAMILY = "-apple-system, Inter, sans-serif";

/** Bottom to top. Each width is given in pixels at zoom levels 6, 11 and 17. */
const ROAD_STYLES = [
  { roadClass: "minor", color: "minorRoad", widths: [0, 0.5, 4.5] },
  { roadClass: "medium", color: "minorRoad", widths: [0, 0.9, 7] },
  { roadClass: "major", color: "majorRoad", widths: [0.4, 1.2, 9] },
  { roadClass: "highway", color: "highway", widths: [0.9, 2.2, 11] },
] as const;

function matchClass(...classes: string[]) {
  return (_zoom: number, feature: Feature) => classes.includes(String(feature.props.class));
}

function interpolateWidth([low, middle, high]: readonly [number, number, number]) {
  return exp(1.4, [
    [6, low],
    [11, middle],
    [17, high],
  ]);
}

export function createPaintRules(colors: MapColors): PaintRule[] {
  return [
    { dataLayer: "parks", symbolizer: new PolygonSymbolizer({ fill: colors.park }) },
    { dataLayer: "water", symbolizer: new PolygonSymbolizer({ fill: colors.water }) },
    {
      dataLayer: "waterways",
      symbolizer: new LineSymbolizer({ color: colors.water, width: interpolateWidth([1, 2, 12]) }),
    },
    ...ROAD_STYLES.map(({ roadClass, color, widths }) => ({
      dataLayer: "roads",
      filter: matchClass(roadClass),
      symbolizer: new LineSymbolizer({
        color: colors[color],
        width: interpolateWidth(widths),
        lineCap: "round",
        lineJoin: "round",
      }),
    })),
  ];
}

/**
 * Rules in order of priority. At a fractional zoom level, Leaflet scales the tiles by `tileScale`,
 * so font sizes are divided by it.
 */
export function createLabelRules(colors: MapColors, tileScale: number): LabelRule[] {
  const createText = (fill: string, weight: number, sizePx: number) => ({
    fill,
    font: `${weight} ${sizePx / tileScale}px ${FONT_FAMILY}`,
    stroke: colors.land,
  });
  const createRoadRule = (minzoom: number, ...classes: string[]): LabelRule => ({
    dataLayer: "road_labels",
    minzoom,
    filter: matchClass(...classes),
    symbolizer: new LineLabelSymbolizer({
      ...createText(colors.roadLabel, 500, 9),
      width: 3,
      position: LineLabelPlacement.Center,
      // The spacing of candidate positions. Basemap keeps one label of each name in view.
      repeatDistance: 12,
    }),
  });
  return [
    {
      dataLayer: "places",
      maxzoom: 14,
      sort: (a, b) => Number(b.population) - Number(a.population),
      symbolizer: new Padding(
        4,
        new CenteredTextSymbolizer({ ...createText(colors.placeLabel, 600, 11), width: 1.5 }),
      ),
    },
    createRoadRule(8, "highway"),
    createRoadRule(11, "major"),
    createRoadRule(13, "medium"),
    createRoadRule(14, "minor"),
  ];
}
