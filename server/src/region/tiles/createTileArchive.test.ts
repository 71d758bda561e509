import { gzipSync } from "node:zlib";

import { FileSource, PMTiles } from "pmtiles";

import { createTileArchive } from "./createTileArchive";

const tiles = Array.from({ length: 3000 }, (_, index) => {
  const [x, y] = [index % 60, Math.floor(index / 60)];
  return { z: 8, x, y, data: gzipSync(`${x}/${y}`) };
});
const archive = new PMTiles(
  new FileSource(new File([createTileArchive(tiles, [-111.2, 32, -110.7, 32.4], 9)], "map")),
);

test("writes a header that the pmtiles library reads", async () => {
  expect(await archive.getHeader()).toMatchObject({
    specVersion: 3,
    minZoom: 8,
    maxZoom: 9,
    minLon: -111.2,
    maxLat: 32.4,
    numAddressedTiles: 3000,
  });
});

test("indexes tiles across several leaf directories", async () => {
  for (const { z, x, y } of tiles.filter((_, index) => index % 37 === 0)) {
    const { data } = await archive.getZxy(z, x, y);
    expect(Buffer.from(data).toString()).toBe(`${x}/${y}`);
  }
});

test("has no entry for a tile that was not given", async () => {
  expect(await archive.getZxy(8, 61, 0)).toBeUndefined();
});
