import { z } from "zod";

import type { ReadingEdit } from "../domain/taxYear/odometer";
import type { KeyValueStorage } from "../platform/keyValueStorage";
import { StoredValue } from "../storage/StoredValue";
import type { Ledger } from "./ledger/Ledger";

export class OdometerService {
  private readonly dismissedYear: StoredValue<number | null>;

  constructor(
    private readonly ledger: Ledger,
    storage: KeyValueStorage,
  ) {
    this.dismissedYear = new StoredValue(
      storage,
      "odometerPromptDismissedYear",
      z.int().nullable(),
      () => null,
    );
  }

  /** One atomic write. */
  async setReadings(readings: ReadingEdit[]): Promise<void> {
    await this.ledger.updateProfile(() => ({
      odometerReadings: readings.map((reading) => ({
        ...reading,
        id: `${reading.vehicleId}:${reading.year}:${reading.boundary}`,
      })),
    }));
  }

  /** Whether the user closed Today's request for the reading at the end of `year`, on this device. */
  async isPromptDismissed(year: number): Promise<boolean> {
    return (await this.dismissedYear.get()) === year;
  }

  dismissPrompt(year: number): Promise<void> {
    return this.dismissedYear.set(year);
  }

  clearDeviceState(): Promise<void> {
    return this.dismissedYear.set(null);
  }
}
