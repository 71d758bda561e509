import * as L from "leaflet";

/** Creates a marker centred on `position`. Each line is inserted as text, never as markup. */
export function createLabel(
  position: L.LatLngExpression,
  className: string,
  lines: string[],
  options?: L.MarkerOptions,
): { marker: L.Marker; element: HTMLElement } {
  const element = L.DomUtil.create("div", `label ${className}`);
  for (const line of lines) L.DomUtil.create("div", "", element).textContent = line;
  const icon = L.divIcon({ html: element, className: "", iconSize: [0, 0] });
  const marker = L.marker(position, { icon, keyboard: false, interactive: false, ...options });
  return { marker, element };
}
