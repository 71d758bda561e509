import { mkdtempSync, rmSync, truncateSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

import { findTileArchive } from "./withMapTiles";

let directory;
beforeEach(() => {
  directory = mkdtempSync(path.join(tmpdir(), "map-tiles-"));
});
afterEach(() => rmSync(directory, { recursive: true }));

function createSparseArchive(sizeBytes) {
  const archiveFile = path.join(directory, "map.pmtiles");
  writeFileSync(archiveFile, "");
  truncateSync(archiveFile, sizeBytes);
  return archiveFile;
}

test("accepts an archive of exactly 100 MB", () => {
  const archiveFile = createSparseArchive(100_000_000);

  expect(findTileArchive(directory)).toBe(archiveFile);
});

test("refuses an archive above 100 MB", () => {
  createSparseArchive(100_000_001);

  expect(() => findTileArchive(directory)).toThrow("at most 100000000 bytes, received 100000001");
});

test("refuses a directory without an archive", () => {
  expect(() => findTileArchive(directory)).toThrow("MAP_TILES_DIRECTORY must contain map.pmtiles");
});
