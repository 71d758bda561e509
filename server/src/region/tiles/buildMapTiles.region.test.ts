import { mkdtemp, readdir, readFile, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";

import { FileSource, PMTiles } from "pmtiles";

import { buildMapTiles } from "./buildMapTiles";

const osmFile = path.resolve(__dirname, "../../../../dev/fairhaven/fairhaven.osm");

let outputDirectory;
beforeEach(async () => (outputDirectory = await mkdtemp(path.join(tmpdir(), "map-tiles-"))));
afterEach(() => rm(outputDirectory, { recursive: true }));

/** Returns the tile over downtown Fairhaven as text, in which its layer and road names appear. */
async function readDowntownTile() {
  const file = new File([await readFile(path.join(outputDirectory, "map.pmtiles"))], "map");
  const archive = new PMTiles(new FileSource(file));
  const { maxZoom } = await archive.getHeader();
  const [x, y] = [1852, 3147].map((index) => index >> (13 - maxZoom));
  return Buffer.from((await archive.getZxy(maxZoom, x, y)).data).toString();
}

test("includes every street within the default budget", async () => {
  const { detailLevel } = await buildMapTiles({ osmFile, outputDirectory });

  expect(detailLevel).toBe("streets");
  expect(await readDowntownTile()).toContain("Alder St");
  expect(await readdir(outputDirectory)).toEqual(["map.pmtiles"]);
});

test("drops residential streets to fit a smaller budget", async () => {
  const result = await buildMapTiles({ osmFile, outputDirectory, sizeBudgetBytes: 10_000 });

  expect(result.detailLevel).toBe("major-roads");
  expect(result.sizeBytes).toBeLessThanOrEqual(10_000);
  expect(await readDowntownTile()).toContain("Main St");
  expect(await readDowntownTile()).not.toContain("Alder St");
});

test("skips a way whose nodes were clipped from the extract", async () => {
  const clippedFile = path.join(outputDirectory, "clipped.osm");
  await writeFile(clippedFile, (await readFile(osmFile, "utf8")).replace(/<node id="1" .*\n/, ""));

  await buildMapTiles({ osmFile: clippedFile, outputDirectory });

  expect(await readDowntownTile()).toContain("Alder St");
});

test("rejects a budget that no level fits, and leaves no file", async () => {
  await expect(buildMapTiles({ osmFile, outputDirectory, sizeBudgetBytes: 100 })).rejects.toThrow(
    "fits sizeBudgetBytes, received 100",
  );
  expect(await readdir(outputDirectory)).toEqual([]);
});
