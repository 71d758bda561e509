import type { KeyValueStorage } from "../../src/platform/keyValueStorage";

export class InMemoryKeyValueStorage implements KeyValueStorage {
  /** Called before each read. Throwing from it fails that read. */
  beforeRead: (key: string) => void = () => {};
  /** Called before each write or removal. Throwing from it fails that write. */
  beforeWrite: (key: string) => void = () => {};

  constructor(readonly items = new Map<string, string>()) {}

  async getItem(key: string): Promise<string | null> {
    this.beforeRead(key);
    return this.items.get(key) ?? null;
  }

  async setItem(key: string, value: string): Promise<void> {
    this.beforeWrite(key);
    this.items.set(key, value);
  }

  async removeItem(key: string): Promise<void> {
    this.beforeWrite(key);
    this.items.delete(key);
  }

  async getAllKeys(): Promise<readonly string[]> {
    return [...this.items.keys()];
  }
}
