import { decode } from "@mapbox/polyline";
import * as L from "leaflet";

import type { MapScene } from "../mapMessages";
import { createLabel } from "./createLabel";
import { LabelLayout, measureElement, type Point, samplePath, type Size } from "./labelLayout";

const TOUCH_TARGET_PX = 44;

function decodePaths(scene: MapScene): L.LatLng[][] {
  return scene.routes.map((route) => decode(route.polyline).map((point) => L.latLng(point)));
}

function listEndpoints({ start, end }: MapScene) {
  return Object.entries({ start, end }).flatMap(([name, endpoint]) =>
    endpoint ? { name, label: endpoint.label, position: L.latLng(endpoint.lat, endpoint.lon) } : [],
  );
}

export function getSceneBounds(scene: MapScene): L.LatLngBounds {
  const endpoints = listEndpoints(scene).map((endpoint) => endpoint.position);
  return L.latLngBounds([...decodePaths(scene).flat(), ...endpoints]);
}

/** The routes, the two endpoints and their labels. */
export class RouteOverlay {
  private readonly layers = L.layerGroup();

  constructor(
    private readonly map: L.Map,
    private readonly onSelect: (routeIndex: number) => void,
  ) {}

  /** Returns the layout of the labels, for the basemap to keep its own labels clear of them. */
  draw(scene: MapScene, showsRoadNames: boolean): LabelLayout {
    this.layers.clearLayers().addTo(this.map);
    const paths = decodePaths(scene);
    this.drawLines(paths, scene.selectedIndex);
    for (const { name, position } of listEndpoints(scene)) {
      createLabel(position, `endpoint ${name}`, []).marker.addTo(this.layers);
    }
    return this.drawLabels(scene, paths, showsRoadNames);
  }

  private drawLines(paths: L.LatLng[][], selectedIndex: number | null): void {
    paths.forEach((path) => {
      L.polyline(path, { weight: TOUCH_TARGET_PX, opacity: 0 })
        .on("click", (event) => this.selectNearestRoute(paths, event.layerPoint, selectedIndex))
        .addTo(this.layers);
    });
    const selectedPaths = paths.filter((_, index) => index === selectedIndex);
    const otherPaths = paths.filter((_, index) => index !== selectedIndex);
    for (const [className, group] of [
      ["route-casing", otherPaths],
      ["route", otherPaths],
      ["route-casing selected", selectedPaths],
      ["route selected", selectedPaths],
    ] as const) {
      L.polyline(group, { className, interactive: false }).addTo(this.layers);
    }
  }

  /** Touch targets overlap, so the nearest line wins. A shared stretch keeps the selection. */
  private selectNearestRoute(paths: L.LatLng[][], tap: L.Point, selectedIndex: number | null) {
    const distances = paths.map((path, routeIndex) => {
      const points = path.map((position) => this.map.latLngToLayerPoint(position));
      const distance = points.reduce(
        (minimum, point, index) =>
          Math.min(
            minimum,
            L.LineUtil.pointToSegmentDistance(tap, point, points[index + 1] ?? point),
          ),
        Infinity,
      );
      return routeIndex === selectedIndex ? distance - 2 : distance;
    });
    this.onSelect(distances.indexOf(Math.min(...distances)));
  }

  private drawLabels(scene: MapScene, paths: L.LatLng[][], showsRoadNames: boolean): LabelLayout {
    const project = (position: L.LatLng) => this.map.latLngToContainerPoint(position);
    const { x: width, y: height } = this.map.getSize();
    const layout = new LabelLayout(
      { width, height },
      paths.map((path) => samplePath(path.map(project))),
      [...document.querySelectorAll(".endpoint, .leaflet-control")].map(measureElement),
    );
    const viewBounds = this.map.getBounds();

    for (const { label, position } of listEndpoints(scene)) {
      if (!viewBounds.contains(position)) continue;
      this.addLabel(createLabel(position, "endpoint-name", [label]), (size) =>
        layout.positionEndpointLabel(project(position), size),
      );
    }
    scene.routes.forEach(({ distanceLabel, roadName }, index) => {
      const lines = showsRoadNames && roadName ? [distanceLabel, roadName] : [distanceLabel];
      const className = index === scene.selectedIndex ? "distance selected" : "distance";
      const label = createLabel(viewBounds.getCenter(), className, lines, { interactive: true });
      label.marker.on("click", () => this.onSelect(index));
      this.addLabel(label, (size) => layout.positionRouteLabel(index, size));
    });
    return layout;
  }

  /** A label can be measured only once it is in the document. A null position removes it. */
  private addLabel(
    { marker, element }: ReturnType<typeof createLabel>,
    findPosition: (size: Size) => Point | null,
  ): void {
    marker.addTo(this.layers);
    const position = findPosition({ width: element.offsetWidth, height: element.offsetHeight });
    if (position) marker.setLatLng(this.map.containerPointToLatLng([position.x, position.y]));
    else this.layers.removeLayer(marker);
  }
}
