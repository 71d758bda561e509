export interface Clock {
  /** Milliseconds since the Unix epoch. */
  getTimestamp(): number;
  /** The offset of the device's time zone at `timestamp`, positive east of Greenwich. */
  getUtcOffsetMinutes(timestamp: number): number;
}
