/** The PMTiles archive that ships with the app. */
export interface MapTiles {
  /** Returns fewer than `length` bytes at the end of the archive. Rejects if there is no archive. */
  readBytes(offset: number, length: number): Promise<Uint8Array>;
}
