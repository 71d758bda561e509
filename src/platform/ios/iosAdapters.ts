import AsyncStorage from "@react-native-async-storage/async-storage";
import { randomUUID } from "expo-crypto";

import { storeKitBillingModule } from "../../../modules/store-kit-billing";
import type { Adapters } from "../adapters";
import { subscriptionAds } from "../ads";
import { createHttpClient } from "../httpClient";
import { iosAppLifecycle } from "./iosAppLifecycle";
import { iosBackgroundTask } from "./iosBackgroundTask";
import { iosClipboard } from "./iosClipboard";
import { iosClock } from "./iosClock";
import { IosDateTimePicker } from "./IosDateTimePicker";
import { iosFiles } from "./iosFiles";
import { iosGeofencing } from "./iosGeofencing";
import { iosHaptics } from "./iosHaptics";
import { iosLinks } from "./iosLinks";
import { iosMapTiles } from "./iosMapTiles";
import { iosNetwork } from "./iosNetwork";
import { createIosNotifications } from "./iosNotifications";
import { iosPrinter } from "./iosPrinter";
import { iosSync } from "./iosSync";
import { IosWebView } from "./IosWebView";
import { createIosWidget } from "./iosWidget";
import { StoreKitBilling } from "./StoreKitBilling";

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) throw new Error("EXPO_PUBLIC_API_URL was not set when this bundle was built");

export const iosAdapters: Adapters = {
  ads: subscriptionAds,
  appLifecycle: iosAppLifecycle,
  backgroundTask: iosBackgroundTask,
  billing: new StoreKitBilling(storeKitBillingModule, iosClock),
  clipboard: iosClipboard,
  clock: iosClock,
  createId: randomUUID,
  DateTimePicker: IosDateTimePicker,
  files: iosFiles,
  geofencing: iosGeofencing,
  haptics: iosHaptics,
  httpClient: createHttpClient(apiUrl),
  links: iosLinks,
  mapTiles: iosMapTiles,
  network: iosNetwork,
  notifications: createIosNotifications(),
  printer: iosPrinter,
  storage: AsyncStorage,
  WebView: IosWebView,
  sync: iosSync,
  widget: createIosWidget(),
};
