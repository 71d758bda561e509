import { File, FileMode, Paths } from "expo-file-system";

import mapTiles from "../../../contract/mapTiles.json";
import type { MapTiles } from "../mapTiles";

/** Reads the archive that plugins/withMapTiles.js adds to the app bundle. */
export const iosMapTiles: MapTiles = {
  async readBytes(offset, length) {
    const handle = new File(Paths.bundle, mapTiles.fileName).open(FileMode.ReadOnly);
    try {
      handle.offset = offset;
      return handle.readBytes(length);
    } finally {
      handle.close();
    }
  },
};
