import AsyncStorage from "@react-native-async-storage/async-storage";

import type { Adapters } from "../../src/platform/adapters";
import { iosAppLifecycle } from "../../src/platform/ios/iosAppLifecycle";
import { iosClipboard } from "../../src/platform/ios/iosClipboard";
import { iosClock } from "../../src/platform/ios/iosClock";
import { FakeClock } from "../fakes/FakeClock";
import { BrowserDateTimePicker } from "./BrowserDateTimePicker";
import { browserFiles } from "./browserFiles";
import { browserPrinter } from "./browserPrinter";

const fixedTime = new URLSearchParams(window.location.search).get("now");

/** The adapters that replace fakes in the browser preview. Some iOS adapters run there unchanged. */
export const browserAdapters = {
  appLifecycle: iosAppLifecycle,
  clipboard: iosClipboard,
  clock: fixedTime ? new FakeClock(fixedTime) : iosClock,
  DateTimePicker: BrowserDateTimePicker,
  files: browserFiles,
  printer: browserPrinter,
  storage: AsyncStorage,
} satisfies Partial<Adapters>;
