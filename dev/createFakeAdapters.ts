import { v4 as createUuid } from "uuid";

import type { Adapters } from "../src/platform/adapters";
import { createFakeHttpClient } from "./fakes/createFakeHttpClient";
import { FakeAds } from "./fakes/FakeAds";
import { FakeApiOutage } from "./fakes/FakeApiOutage";
import { FakeAppLifecycle } from "./fakes/FakeAppLifecycle";
import { FakeBackgroundTask } from "./fakes/FakeBackgroundTask";
import { FakeBilling } from "./fakes/FakeBilling";
import { FakeClipboard } from "./fakes/FakeClipboard";
import { FakeClock } from "./fakes/FakeClock";
import { FakeDateTimePicker } from "./fakes/FakeDateTimePicker";
import { FakeFiles } from "./fakes/FakeFiles";
import { FakeGeofencing } from "./fakes/FakeGeofencing";
import { FakeHaptics } from "./fakes/FakeHaptics";
import { FakeLinks } from "./fakes/FakeLinks";
import { FakeMapTiles } from "./fakes/FakeMapTiles";
import { FakeNetwork } from "./fakes/FakeNetwork";
import { FakeNotifications } from "./fakes/FakeNotifications";
import { FakePrinter } from "./fakes/FakePrinter";
import { FakeSync } from "./fakes/FakeSync";
import { FakeWebView } from "./fakes/FakeWebView";
import { FakeWidget } from "./fakes/FakeWidget";
import { InMemoryKeyValueStorage } from "./fakes/InMemoryKeyValueStorage";

export type FakeAdapters = ReturnType<typeof createFakeAdapters>;

/**
 * Creates a fake of every adapter. Node tests load this module, so it must not import React Native
 * or Expo. createDevAdapters replaces some of the fakes in the browser and on a phone.
 */
export function createFakeAdapters(apiUrl: string) {
  const apiOutage = new FakeApiOutage();
  const clock = new FakeClock();
  const network = new FakeNetwork();

  const adapters = {
    ads: new FakeAds(),
    appLifecycle: new FakeAppLifecycle(),
    backgroundTask: new FakeBackgroundTask(),
    billing: new FakeBilling(clock),
    clipboard: new FakeClipboard(),
    clock,
    createId: (): string => createUuid(),
    DateTimePicker: FakeDateTimePicker,
    files: new FakeFiles(),
    geofencing: new FakeGeofencing(),
    haptics: new FakeHaptics(),
    httpClient: createFakeHttpClient(apiUrl, network, apiOutage),
    links: new FakeLinks(),
    mapTiles: new FakeMapTiles(),
    network,
    notifications: new FakeNotifications(clock),
    printer: new FakePrinter(),
    storage: new InMemoryKeyValueStorage(),
    WebView: FakeWebView,
    sync: new FakeSync(network),
    widget: new FakeWidget(clock),
  } satisfies Adapters;

  return { ...adapters, apiOutage };
}
