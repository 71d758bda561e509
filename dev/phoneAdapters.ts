import AsyncStorage from "@react-native-async-storage/async-storage";
import { randomUUID } from "expo-crypto";

import type { Adapters } from "../src/platform/adapters";
import { iosAppLifecycle } from "../src/platform/ios/iosAppLifecycle";
import { iosClipboard } from "../src/platform/ios/iosClipboard";
import { iosClock } from "../src/platform/ios/iosClock";
import { IosDateTimePicker } from "../src/platform/ios/IosDateTimePicker";
import { iosFiles } from "../src/platform/ios/iosFiles";
import { iosHaptics } from "../src/platform/ios/iosHaptics";
import { iosLinks } from "../src/platform/ios/iosLinks";
import { iosPrinter } from "../src/platform/ios/iosPrinter";
import { IosWebView } from "../src/platform/ios/IosWebView";
import { assetMapTiles } from "./assetMapTiles";

/** The real adapters that replace fakes in a development build. */
export const phoneAdapters = {
  appLifecycle: iosAppLifecycle,
  clipboard: iosClipboard,
  clock: iosClock,
  createId: randomUUID,
  DateTimePicker: IosDateTimePicker,
  files: iosFiles,
  haptics: iosHaptics,
  links: iosLinks,
  mapTiles: assetMapTiles,
  printer: iosPrinter,
  storage: AsyncStorage,
  WebView: IosWebView,
} satisfies Partial<Adapters>;
