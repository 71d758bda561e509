import "leaflet/dist/leaflet.css";
import "./page.css";

import * as L from "leaflet";

import type { MapScene } from "../mapMessages";
import { Basemap } from "./Basemap";
import { connectToHost, postToHost } from "./bridge";
import { addOutline, hideCoveredStateNames } from "./outline";
import { getSceneBounds, RouteOverlay } from "./RouteOverlay";

const FIT_OPTIONS: L.FitBoundsOptions = {
  paddingTopLeft: [28, 26],
  paddingBottomRight: [28, 34],
  maxZoom: 15,
  animate: false,
};

function createRecenterButton(onPress: () => void): HTMLElement {
  const button = L.DomUtil.create("button", "recenter", document.body);
  button.textContent = "Show whole route";
  button.hidden = true;
  button.addEventListener("click", onPress);
  return button;
}

/** Creates the map from the first scene, and returns the function that applies each scene. */
function createMap(initialScene: MapScene): (scene: MapScene) => void {
  const isAnimated = !matchMedia("(prefers-reduced-motion: reduce)").matches;
  const map = L.map(L.DomUtil.create("div", "map", document.body), {
    minZoom: 2,
    maxZoom: 17,
    zoomSnap: 0.1,
    zoomControl: false,
    keyboard: false,
    zoomAnimation: isAnimated,
    fadeAnimation: isAnimated,
    inertia: isAnimated,
  });
  map.attributionControl.setPrefix("© OpenStreetMap contributors");
  L.control.scale({ metric: false, maxWidth: 72 }).addTo(map);
  addOutline(map);

  const overlay = new RouteOverlay(map, (routeIndex) => postToHost({ type: "select", routeIndex }));
  const recenterButton = createRecenterButton(fitScene);
  let scene = initialScene;
  let sceneBounds: L.LatLngBounds | undefined;
  /** Undefined while the archive is being opened, and null if there is none. */
  let basemap: Basemap | null | undefined;

  function drawScene() {
    if (basemap === undefined || !sceneBounds) return;
    const hasTiles = basemap?.bounds.intersects(sceneBounds) ?? false;
    map.getContainer().classList.toggle("has-tiles", hasTiles);
    const layout = overlay.draw(scene, !(hasTiles && basemap?.hasStreetDetail));
    basemap?.draw(scene.colors, layout);
    hideCoveredStateNames(layout);
  }

  function fitScene() {
    if (sceneBounds) map.fitBounds(sceneBounds, FIT_OPTIONS);
    recenterButton.hidden = true;
  }

  map.on("movestart", () => (recenterButton.hidden = false));
  map.on("moveend", drawScene);
  map.on("resize", fitScene);
  void Basemap.open(map).then((openedBasemap) => {
    basemap = openedBasemap;
    drawScene();
  });

  return (nextScene) => {
    scene = nextScene;
    for (const [name, color] of Object.entries(scene.colors)) {
      document.body.style.setProperty(`--${name}`, color);
    }
    const bounds = getSceneBounds(scene);
    if (sceneBounds?.equals(bounds)) return drawScene();
    sceneBounds = bounds;
    fitScene();
  };
}

let applyScene: ((scene: MapScene) => void) | undefined;
connectToHost((scene) => {
  applyScene ??= createMap(scene);
  applyScene(scene);
});
