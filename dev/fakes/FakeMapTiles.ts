import type { MapTiles } from "../../src/platform/mapTiles";

export class FakeMapTiles implements MapTiles {
  archive: Uint8Array | null = null;

  async readBytes(offset: number, length: number): Promise<Uint8Array> {
    if (!this.archive) throw new Error("archive is not set");
    return this.archive.slice(offset, offset + length);
  }
}
