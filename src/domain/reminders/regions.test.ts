import fc from "fast-check";
import getDistanceM from "haversine-distance";

import { BOUNDARY_REGION_ID, selectRegions } from "./regions";

const ORIGIN = { lat: 38, lon: -98 };

/** Regions in a line north of `ORIGIN`, about 1.1 km apart. */
function createRegions(regionCount) {
  return Array.from({ length: regionCount }, (_, index) => ({
    id: `place-${index}`,
    lat: ORIGIN.lat + index * 0.01,
    lon: ORIGIN.lon,
    radiusM: 150,
  }));
}

test("selects all of 20 regions, with no boundary", () => {
  expect(selectRegions(createRegions(20), ORIGIN)).toEqual(createRegions(20));
});

test("selects the nearest 19 of 30 regions and a boundary around the position", () => {
  const candidates = createRegions(30);
  const position = { lat: 38.29, lon: -98 };

  expect(selectRegions(candidates, position)).toEqual([
    ...candidates.slice(11).reverse(),
    { id: BOUNDARY_REGION_ID, ...position, radiusM: expect.any(Number) },
  ]);
});

test("selects the first 20 regions when the position is unknown", () => {
  expect(selectRegions(createRegions(25), null)).toEqual(createRegions(20));
});

test("keeps every omitted region outside the boundary", () => {
  const offset = fc.integer({ min: -500, max: 500 }).map((value) => value / 1000);
  fc.assert(
    fc.property(fc.integer({ min: 21, max: 80 }), offset, offset, (count, latOffset, lonOffset) => {
      const candidates = createRegions(count);
      const selected = selectRegions(candidates, { lat: 38 + latOffset, lon: -98 + lonOffset });
      const boundary = selected.at(-1);

      for (const omitted of candidates.filter((region) => !selected.includes(region))) {
        expect(getDistanceM(boundary, omitted)).toBeGreaterThan(boundary.radiusM + omitted.radiusM);
      }
    }),
    { seed: 4, numRuns: 50 },
  );
});

test("gives the boundary a radius that iOS can monitor when all regions share one point", () => {
  const candidates = createRegions(25).map((region) => ({ ...region, ...ORIGIN }));

  expect(selectRegions(candidates, ORIGIN).at(-1).radiusM).toBe(200);
});
