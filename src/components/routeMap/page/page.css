html,
body,
.map {
  height: 100%;
  margin: 0;
}

body,
.map.leaflet-container {
  font:
    600 11px/14px -apple-system,
    Inter,
    sans-serif;
  -webkit-tap-highlight-color: transparent;
  -webkit-touch-callout: none;
  -webkit-user-select: none;
  user-select: none;
}

/* The dots give a sense of movement where the bundled tiles have no coverage. */
.map.leaflet-container {
  background: radial-gradient(var(--majorRoad) 0.8px, transparent 1.2px) 0 0 / 16px 16px var(--land);
}

.map.has-tiles {
  background: var(--land);
}

.map.has-borders {
  background: var(--beyondBorder);
}

.leaflet-outline-pane {
  z-index: 150;
}

.state {
  fill: var(--land);
  fill-opacity: 1;
  stroke: var(--border);
  stroke-width: 1;
}

.route {
  stroke: var(--route);
  stroke-width: 3.5;
}

.route.selected {
  stroke: var(--selectedRoute);
  stroke-width: 5;
}

.route-casing {
  stroke: var(--land);
  stroke-width: 5.5;
}

.route-casing.selected {
  stroke-width: 8;
}

.label {
  position: absolute;
  box-sizing: border-box;
  transform: translate(-50%, -50%);
  text-align: center;
}

.label > div {
  max-width: 112px;
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}

.state-name {
  color: var(--roadLabel);
  font-size: 9px;
  letter-spacing: 0.8px;
  text-transform: uppercase;
}

.endpoint {
  width: 16px;
  height: 16px;
  border: 3px solid var(--text);
  border-radius: 50%;
  background: var(--land);
}

.endpoint.end {
  background: var(--selectedRoute);
}

.endpoint-name {
  padding: 1px 4px;
  border-radius: 6px;
  background: color-mix(in srgb, var(--land) 85%, transparent);
  color: var(--text);
  font-size: 12px;
  font-weight: 700;
}

.distance {
  padding: 3px 9px;
  border: 1px solid var(--border);
  border-radius: 12px;
  background: var(--surface);
  color: var(--text);
  font-size: 12px;
  font-weight: 700;
}

/* Extends the touch target to 44 points. */
.distance::before {
  content: "";
  position: absolute;
  inset: -12px -4px;
}

.distance.selected {
  border-color: var(--land);
  background: var(--selectedRoute);
  color: var(--selectedRouteText);
}

.distance > div + div {
  font-size: 10px;
  font-weight: 500;
  line-height: 12px;
}

.recenter {
  position: absolute;
  top: 8px;
  right: 8px;
  z-index: 1000;
  min-height: 44px;
  padding: 0 14px;
  border: 1px solid var(--border);
  border-radius: 22px;
  background: var(--surface);
  color: var(--text);
  font: inherit;
  font-size: 13px;
}

.recenter:active {
  opacity: 0.7;
}

.map.leaflet-container .leaflet-control-attribution,
.map .leaflet-control-scale-line {
  background: color-mix(in srgb, var(--land) 80%, transparent);
  color: var(--placeLabel);
  font-size: 9px;
  font-weight: 500;
  line-height: 12px;
  text-shadow: none;
}

.map.leaflet-container .leaflet-control-attribution {
  margin: 0 8px 6px;
  border-radius: 4px;
}

.map .leaflet-bottom.leaflet-left .leaflet-control-scale {
  margin: 0 12px 8px;
}

.map .leaflet-control-scale-line {
  padding: 0 4px;
  border-width: 0 1px 1px;
  border-color: var(--roadLabel);
}
