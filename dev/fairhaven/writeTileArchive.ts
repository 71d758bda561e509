/** Writes map.pmtiles from fairhaven.osm. Needs osmium and tilemaker. */
import path from "node:path";

import { runMain } from "../../scripts/runMain";
import { buildMapTiles } from "../../server/src/region/tiles/buildMapTiles";

runMain(async () => {
  const osmFile = path.join(__dirname, "fairhaven.osm");
  await buildMapTiles({ osmFile, outputDirectory: __dirname });
});
