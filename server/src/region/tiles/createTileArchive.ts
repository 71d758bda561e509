import { gzipSync } from "node:zlib";

import { Compression, type Entry, TileType, zxyToTileId } from "pmtiles";
import { encode as encodeVarint } from "varint";

export interface Tile {
  z: number;
  x: number;
  y: number;
  /** A gzip-compressed Mapbox Vector Tile. */
  data: Buffer;
}

export type BoundingBox = [west: number, south: number, east: number, north: number];

const HEADER_SIZE_BYTES = 127;
const LEAF_ENTRY_COUNT = 1024;

function encodeDirectory(entries: Entry[]): Buffer {
  const values = [
    entries.length,
    ...entries.map((entry, index) => entry.tileId - (entries[index - 1]?.tileId ?? 0)),
    ...entries.map((entry) => entry.runLength),
    ...entries.map((entry) => entry.length),
    ...entries.map((entry) => entry.offset + 1),
  ];
  return gzipSync(Buffer.from(values.flatMap((value) => encodeVarint<number[]>(value))));
}

/** Indexes consecutive blocks. `runLength` is 1 for tiles and 0 for leaf directories. */
function createEntries(blocks: { tileId: number; data: Buffer }[], runLength: number): Entry[] {
  let endOffset = 0;
  return blocks.map(({ tileId, data }) => {
    endOffset += data.length;
    return { tileId, offset: endOffset - data.length, length: data.length, runLength };
  });
}

/** Packs `tiles` in the PMTiles version 3 format, which tilemaker 2 cannot write itself. */
export function createTileArchive(tiles: Tile[], bounds: BoundingBox, maxZoom: number): Buffer {
  const sortedTiles = tiles
    .map(({ z, x, y, data }) => ({ tileId: zxyToTileId(z, x, y), data }))
    .sort((a, b) => a.tileId - b.tileId);
  const tileEntries = createEntries(sortedTiles, 1);
  const leaves = tileEntries.flatMap(({ tileId }, index) =>
    index % LEAF_ENTRY_COUNT === 0
      ? { tileId, data: encodeDirectory(tileEntries.slice(index, index + LEAF_ENTRY_COUNT)) }
      : [],
  );
  const sections = [
    encodeDirectory(createEntries(leaves, 0)),
    gzipSync(JSON.stringify({ attribution: "© OpenStreetMap contributors" })),
    Buffer.concat(leaves.map((leaf) => leaf.data)),
    Buffer.concat(sortedTiles.map((tile) => tile.data)),
  ];

  const header = Buffer.alloc(HEADER_SIZE_BYTES);
  let position = header.writeUInt8(3, header.write("PMTiles"));
  let sectionOffset = HEADER_SIZE_BYTES;
  for (const section of sections) {
    position = header.writeBigUInt64LE(BigInt(sectionOffset), position);
    position = header.writeBigUInt64LE(BigInt(section.length), position);
    sectionOffset += section.length;
  }
  // Addressed tiles, tile entries and tile contents: equal, because no tile is deduplicated.
  for (const count of [tiles.length, tiles.length, tiles.length]) {
    position = header.writeBigUInt64LE(BigInt(count), position);
  }
  const isClustered = 1;
  const minZoom = tiles.reduce((zoom, tile) => Math.min(zoom, tile.z), maxZoom);
  for (const byte of [
    isClustered,
    Compression.Gzip,
    Compression.Gzip,
    TileType.Mvt,
    minZoom,
    maxZoom,
  ]) {
    position = header.writeUInt8(byte, position);
  }
  for (const degrees of bounds) position = header.writeInt32LE(Math.round(degrees * 1e7), position);

  const [west, south, east, north] = bounds;
  position = header.writeUInt8(maxZoom, position);
  for (const degrees of [(west + east) / 2, (south + north) / 2]) {
    position = header.writeInt32LE(Math.round(degrees * 1e7), position);
  }
  return Buffer.concat([header, ...sections]);
}
