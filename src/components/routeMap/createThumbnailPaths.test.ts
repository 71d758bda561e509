import { encode } from "@mapbox/polyline";

import { createThumbnailPaths } from "./createThumbnailPaths";

const viewport = { width: 60, height: 40, padding: 2 };

test("fits all polylines to one scale, with north at the top", () => {
  const northbound = encode([
    [0, 0],
    [1, 0],
  ]);
  const eastbound = encode([
    [1, 0],
    [1, 1],
  ]);

  expect(createThumbnailPaths([northbound, eastbound], viewport)).toEqual([
    "M12.0 38.0L12.0 2.0",
    "M12.0 2.0L48.0 2.0",
  ]);
});

test("reduces 5,000 vertices to fewer than one per point of length", () => {
  const polyline = encode(Array.from({ length: 5000 }, (_, index) => [0, index / 5000]));

  const [path] = createThumbnailPaths([polyline], viewport);

  expect(path.split("L").length).toBeLessThan(56);
  expect(path).toMatch(/L58\.0 20\.0$/);
});

test("centres a route of zero length", () => {
  expect(createThumbnailPaths([encode([[38, -98]]), ""], viewport)).toEqual(["M30.0 20.0", ""]);
});
