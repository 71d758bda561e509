import type { AxiosInstance } from "axios";
import type { ComponentType } from "react";

import type { Ads } from "./ads";
import type { AppLifecycle } from "./appLifecycle";
import type { BackgroundTask } from "./backgroundTask";
import type { Billing } from "./billing";
import type { Clipboard } from "./clipboard";
import type { Clock } from "./clock";
import type { DateTimePickerProps } from "./dateTimePicker";
import type { Files } from "./files";
import type { Geofencing } from "./geofencing";
import type { Haptics } from "./haptics";
import type { KeyValueStorage } from "./keyValueStorage";
import type { Links } from "./links";
import type { MapTiles } from "./mapTiles";
import type { Network } from "./network";
import type { Notifications } from "./notifications";
import type { Printer } from "./printer";
import type { Sync } from "./sync";
import type { WebViewProps } from "./webView";
import type { Widget } from "./widget";

/** Every device capability that the app uses. An entry point hands in one implementation of each. */
export interface Adapters {
  ads: Ads;
  appLifecycle: AppLifecycle;
  backgroundTask: BackgroundTask;
  billing: Billing;
  clipboard: Clipboard;
  clock: Clock;
  /** Returns a random version 4 UUID. */
  createId: () => string;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  files: Files;
  geofencing: Geofencing;
  haptics: Haptics;
  /** An instance whose `baseURL` is the API's address. */
  httpClient: AxiosInstance;
  links: Links;
  mapTiles: MapTiles;
  network: Network;
  notifications: Notifications;
  printer: Printer;
  storage: KeyValueStorage;
  WebView: ComponentType<WebViewProps>;
  sync: Sync;
  widget: Widget;
}
