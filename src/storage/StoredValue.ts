import type { z } from "zod";

import { LedgerError } from "../domain/LedgerError";
import type { KeyValueStorage } from "../platform/keyValueStorage";
import { writeJson } from "./documents";

/** A small JSON value under one key, for device state that can be rebuilt. It is read once. */
export class StoredValue<T> {
  private cached: { value: T } | undefined;

  /** `createDefault` supplies the value when the key is absent or its content is invalid. */
  constructor(
    private readonly storage: KeyValueStorage,
    private readonly key: string,
    private readonly schema: z.ZodType<T>,
    private readonly createDefault: () => T | Promise<T>,
  ) {}

  /** Rejects with an `unreadable` `LedgerError` when the read fails. */
  async get(): Promise<T> {
    if (this.cached) return this.cached.value;
    const value = await this.read().catch((cause: unknown) => {
      throw new LedgerError("unreadable", `could not read key ${this.key}`, { cause });
    });
    this.cached ??= { value };
    return this.cached.value;
  }

  async set(value: T): Promise<void> {
    await writeJson(this.storage, this.key, value);
    this.cached = { value };
  }

  /** Forgets the value in memory, after its key was removed. */
  clearCache(): void {
    this.cached = undefined;
  }

  private async read(): Promise<T> {
    const json = await this.storage.getItem(this.key);
    try {
      return json === null ? this.createDefault() : this.schema.parse(JSON.parse(json));
    } catch {
      return this.createDefault();
    }
  }
}
