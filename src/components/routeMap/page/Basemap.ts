import * as L from "leaflet";
import { type Header, PMTiles } from "pmtiles";
import { type Bbox, type LabelRule, leafletLayer } from "protomaps-leaflet";

import type { MapColors } from "../mapColors";
import { createLabelRules, createPaintRules } from "./basemapStyle";
import { hostTileSource } from "./bridge";
import type { LabelLayout } from "./labelLayout";

/** An archive that reaches this zoom level holds every street. */
const STREET_DETAIL_ZOOM = 13;
const SAME_NAME_DISTANCE_PX = 400;
const LABEL_LINE_TOLERANCE_PX = 2;

function formatTileKey({ x, y, z }: L.Coords): string {
  return `${x}:${y}:${z}`;
}

/** The library labels only nearly straight stretches, and treats each vertex as a possible break. */
function straightenLine<Vertex>(line: Vertex[]): Vertex[] {
  return L.LineUtil.simplify(line as L.Point[], LABEL_LINE_TOLERANCE_PX) as Vertex[];
}

/** Drops each label of `rule` that has a bounding box for which `isFree` is false. */
function filterLabels(rule: LabelRule, isFree: (bbox: Bbox) => boolean): LabelRule {
  return {
    ...rule,
    symbolizer: {
      place: (layout, lines, feature) =>
        rule.symbolizer
          .place(layout, lines.map(straightenLine), feature)
          ?.filter((label) => label.bboxes.every(isFree))
          .map((label) => ({ ...label, deduplicationDistance: SAME_NAME_DISTANCE_PX })),
    },
  };
}

/** The road tiles of the bundled archive. */
export class Basemap {
  readonly bounds: L.LatLngBounds;
  readonly hasStreetDetail: boolean;
  private readonly layer: ReturnType<typeof leafletLayer>;
  private readonly zoomsByTileKey = new Map<string, number>();

  /** Resolves to null when the app has no readable archive. */
  static async open(map: L.Map): Promise<Basemap | null> {
    const archive = new PMTiles(hostTileSource);
    const header = await archive.getHeader().catch(() => null);
    return header && new Basemap(map, archive, header);
  }

  private constructor(
    private readonly map: L.Map,
    archive: PMTiles,
    header: Header,
  ) {
    this.bounds = L.latLngBounds([header.minLat, header.minLon], [header.maxLat, header.maxLon]);
    this.hasStreetDetail = header.maxZoom >= STREET_DETAIL_ZOOM;
    this.layer = leafletLayer({
      sources: { "": { url: archive, maxDataZoom: header.maxZoom, levelDiff: 0 } },
      bounds: this.bounds,
      attribution: "",
    });
    this.layer.on({
      tileloadstart: ({ coords }: L.TileEvent) =>
        this.zoomsByTileKey.set(formatTileKey(coords), coords.z),
      tileunload: ({ coords }: L.TileEvent) => this.zoomsByTileKey.delete(formatTileKey(coords)),
    });
  }

  /** Repaints the tiles in view, with labels only where `layout` has free space. */
  draw(colors: MapColors, layout: LabelLayout): void {
    const tileZoom = Math.round(this.map.getZoom());
    const tileScale = this.map.getZoomScale(this.map.getZoom(), tileZoom);
    const origin = this.map.getPixelBounds().getTopLeft();
    const isFree = ({ minX, minY, maxX, maxY }: Bbox) =>
      layout.isFree({
        x: ((minX + maxX) / 2) * tileScale - origin.x,
        y: ((minY + maxY) / 2) * tileScale - origin.y,
        width: (maxX - minX) * tileScale,
        height: (maxY - minY) * tileScale,
      });

    this.layer.paintRules = createPaintRules(colors);
    this.layer.labelRules = createLabelRules(colors, tileScale).map((rule) =>
      filterLabels(rule, isFree),
    );
    this.layer.clearLayout();
    // The layer paints only the zoom level requested last, so tiles of other levels are left alone.
    for (const [key, zoom] of this.zoomsByTileKey) {
      if (zoom === tileZoom) this.layer.rerenderTile(key);
    }
    this.layer.addTo(this.map);
  }
}
