import type { Adapters } from "../../src/platform/adapters";
import { iosAppLifecycle } from "../../src/platform/ios/iosAppLifecycle";
import { iosClipboard } from "../../src/platform/ios/iosClipboard";
import { iosClock } from "../../src/platform/ios/iosClock";
import { assetMapTiles } from "../assetMapTiles";
import { FakeClock } from "../fakes/FakeClock";
import { queryOptions } from "../launchOptions";
import { BrowserDateTimePicker } from "./BrowserDateTimePicker";
import { browserFiles } from "./browserFiles";
import { browserPrinter } from "./browserPrinter";
import { browserStorage } from "./browserStorage";
import { BrowserWebView } from "./BrowserWebView";

/** The adapters that replace fakes in the browser preview. Some iOS adapters run there unchanged. */
export const browserAdapters = {
  appLifecycle: iosAppLifecycle,
  clipboard: iosClipboard,
  clock: queryOptions.fixedTime ? new FakeClock(queryOptions.fixedTime) : iosClock,
  DateTimePicker: BrowserDateTimePicker,
  files: browserFiles,
  mapTiles: assetMapTiles,
  printer: browserPrinter,
  storage: browserStorage,
  WebView: BrowserWebView,
} satisfies Partial<Adapters>;
