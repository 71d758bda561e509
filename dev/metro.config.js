const fs = require("node:fs");
const path = require("node:path");

const { findTileArchive } = require("../plugins/withMapTiles");
const { createMetroConfig } = require("../scripts/createMetroConfig");

// assetMapTiles.ts imports this copy.
const tilesDirectory = process.env.MAP_TILES_DIRECTORY || "dev/fairhaven";
fs.cpSync(
  findTileArchive(path.resolve(__dirname, "..", tilesDirectory)),
  path.join(__dirname, "generated/map.pmtiles"),
);

const config = createMetroConfig(__dirname);
config.resolver.assetExts.push("pmtiles");

module.exports = config;
