import { tzOffset } from "@date-fns/tz";

import type { Clock } from "../../src/platform/clock";

export class FakeClock implements Clock {
  private timestamp: number;

  constructor(
    isoTime = "2026-12-15T09:00:00-06:00",
    public timeZone = "America/Chicago",
  ) {
    this.timestamp = Date.parse(isoTime);
  }

  getTimestamp(): number {
    return this.timestamp;
  }

  getUtcOffsetMinutes(timestamp: number): number {
    return tzOffset(this.timeZone, new Date(timestamp));
  }

  setTime(isoTime: string): void {
    this.timestamp = Date.parse(isoTime);
  }

  advanceMinutes(minuteCount: number): void {
    this.timestamp += minuteCount * 60_000;
  }
}
