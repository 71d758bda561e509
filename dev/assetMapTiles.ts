import { Asset } from "expo-asset";

import type { MapTiles } from "../src/platform/mapTiles";

let archive: Promise<ArrayBuffer> | undefined;

/** dev/metro.config.js copies the archive of MAP_TILES_DIRECTORY or the fixture town to this path. */
async function downloadArchive(): Promise<ArrayBuffer> {
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- Metro resolves assets by require.
  const response = await fetch(Asset.fromModule(require("./generated/map.pmtiles")).uri);
  return response.arrayBuffer();
}

/** Loads the whole archive once, as an asset of the dev bundle. */
export const assetMapTiles: MapTiles = {
  async readBytes(offset, length) {
    archive ??= downloadArchive();
    return new Uint8Array((await archive).slice(offset, offset + length));
  },
};
