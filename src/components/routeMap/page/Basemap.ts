import * as L from "leaflet";
import { type Header, PMTiles } from "pmtiles";
import { leafletLayer } from "protomaps-leaflet";

import type { MapColors } from "../mapColors";
import { createLabelRules, createPaintRules } from "./basemapStyle";
import { hostTileSource } from "./bridge";

/** An archive that reaches this zoom level holds every street. */
const STREET_DETAIL_ZOOM = 13;

/** The road tiles of the bundled archive. */
export class Basemap {
  private readonly bounds: L.LatLngBounds;
  private readonly layer: ReturnType<typeof leafletLayer>;
  private styleKey = "";

  /** Resolves to null when the app has no readable archive. */
  static async open(map: L.Map): Promise<Basemap | null> {
    const archive = new PMTiles(hostTileSource);
    const header = await archive.getHeader().catch(() => null);
    return header && new Basemap(map, archive, header);
  }

  private constructor(
    private readonly map: L.Map,
    archive: PMTiles,
    private readonly header: Header,
  ) {
    this.bounds = L.latLngBounds([header.minLat, header.minLon], [header.maxLat, header.maxLon]);
    this.layer = leafletLayer({
      sources: { "": { url: archive, maxDataZoom: header.maxZoom, levelDiff: 0 } },
      bounds: this.bounds,
      attribution: "",
    });
  }

  hasStreetsIn(bounds: L.LatLngBounds): boolean {
    return this.header.maxZoom >= STREET_DETAIL_ZOOM && this.bounds.intersects(bounds);
  }

  /** Repaints the tiles if `colors` or the fractional part of the zoom level changed. */
  draw(colors: MapColors): void {
    const tileScale = 2 ** (this.map.getZoom() - Math.round(this.map.getZoom()));
    const styleKey = `${colors.land} ${tileScale}`;
    if (styleKey === this.styleKey) return;
    this.styleKey = styleKey;
    this.layer.paintRules = createPaintRules(colors);
    this.layer.labelRules = createLabelRules(colors, tileScale);
    this.layer.clearLayout();
    this.layer.rerenderTiles();
    this.layer.addTo(this.map);
  }
}
