import { del, get, keys, set } from "idb-keyval";

import type { KeyValueStorage } from "../../src/platform/keyValueStorage";

/** Uses IndexedDB, because the `ten-years` scenario exceeds the quota of localStorage. */
export const browserStorage: KeyValueStorage = {
  getItem: async (key) => (await get<string>(key)) ?? null,
  setItem: (key, value) => set(key, value),
  removeItem: (key) => del(key),
  getAllKeys: () => keys<string>(),
};
