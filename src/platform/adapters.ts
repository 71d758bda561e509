import type { AxiosInstance } from "axios";

import type { AppLifecycle } from "./appLifecycle";
import type { Clock } from "./clock";
import type { KeyValueStorage } from "./keyValueStorage";
import type { Network } from "./network";

/** Every device capability that the app uses. An entry point hands in one implementation of each. */
export interface Adapters {
  appLifecycle: AppLifecycle;
  clock: Clock;
  /** Returns a random version 4 UUID. */
  createId: () => string;
  /** An instance whose `baseURL` is the API's address. */
  httpClient: AxiosInstance;
  network: Network;
  storage: KeyValueStorage;
}
