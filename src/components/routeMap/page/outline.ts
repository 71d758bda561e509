import * as L from "leaflet";
import { feature } from "topojson-client";
import type { GeometryCollection, Topology } from "topojson-specification";
import statesTopology from "us-atlas/states-10m.json";

import { createLabel } from "./createLabel";
import { type LabelLayout, measureElement } from "./labelLayout";

/** Above this zoom level, the error of the 1:10,000,000 borders is visible against the roads. */
const MAX_BORDER_ZOOM = 10;
const STATE_LABEL_ZOOMS = { min: 4.5, max: 9 };

type StatesTopology = Topology<{ states: GeometryCollection<{ name: string }> }>;

function findLabelPosition(geometry: GeoJSON.Geometry): L.LatLng {
  const polygons =
    geometry.type === "MultiPolygon"
      ? geometry.coordinates
      : [(geometry as GeoJSON.Polygon).coordinates];
  const [longestRing = []] = polygons.flat().sort((a, b) => b.length - a.length);
  return L.latLngBounds(L.GeoJSON.coordsToLatLngs(longestRing)).getCenter();
}

/** Adds the states of the US, with their names, below the road tiles. */
export function addOutline(map: L.Map): void {
  const pane = "outline";
  map.createPane(pane);
  const topology = statesTopology as unknown as StatesTopology;
  const states = feature(topology, topology.objects.states);
  const borders = L.geoJSON(states, { pane, interactive: false, style: { className: "state" } });
  const names = L.layerGroup(
    states.features.map(
      ({ geometry, properties }) =>
        createLabel(findLabelPosition(geometry), "state-name", [properties.name], {
          pane,
          zIndexOffset: 1000,
        }).marker,
    ),
  );

  function setVisible(layer: L.Layer, isVisible: boolean) {
    if (isVisible) layer.addTo(map);
    else layer.remove();
  }

  map.on("zoomend", () => {
    const zoom = map.getZoom();
    setVisible(borders, zoom <= MAX_BORDER_ZOOM);
    setVisible(names, zoom >= STATE_LABEL_ZOOMS.min && zoom <= STATE_LABEL_ZOOMS.max);
    map.getContainer().classList.toggle("has-borders", zoom <= MAX_BORDER_ZOOM);
  });
}

export function hideCoveredStateNames(layout: LabelLayout): void {
  document.querySelectorAll<HTMLElement>(".state-name").forEach((element) => {
    element.style.visibility = layout.isFree(measureElement(element)) ? "visible" : "hidden";
  });
}
