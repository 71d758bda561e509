import { decode } from "@mapbox/polyline";

interface Viewport {
  width: number;
  height: number;
  padding: number;
}

/** Vertices closer than this to the previous one are dropped. */
const MIN_SEGMENT_LENGTH = 1.5;

/** Returns one simplified SVG path per polyline, all fitted together in the centre of the viewport. */
export function createThumbnailPaths(
  polylines: string[],
  { width, height, padding }: Viewport,
): string[] {
  const lines = polylines.map((polyline) => decode(polyline));
  let [west, south, east, north] = [Infinity, Infinity, -Infinity, -Infinity];
  for (const [lat, lon] of lines.flat()) {
    west = Math.min(west, lon);
    south = Math.min(south, lat);
    east = Math.max(east, lon);
    north = Math.max(north, lat);
  }
  const lonScale = Math.cos((south * Math.PI) / 180);
  const degreesPerPoint = Math.max(
    ((east - west) * lonScale) / (width - 2 * padding),
    (north - south) / (height - 2 * padding),
    Number.EPSILON,
  );

  return lines.map((line) => {
    let [path, previousX, previousY] = ["", Infinity, Infinity];
    line.forEach(([lat, lon], index) => {
      const x = width / 2 + ((lon - (west + east) / 2) * lonScale) / degreesPerPoint;
      const y = height / 2 - (lat - (south + north) / 2) / degreesPerPoint;
      const isLast = index === line.length - 1;
      if (!isLast && Math.hypot(x - previousX, y - previousY) < MIN_SEGMENT_LENGTH) return;
      path += `${path ? "L" : "M"}${x.toFixed(1)} ${y.toFixed(1)}`;
      [previousX, previousY] = [x, y];
    });
    return path;
  });
}
