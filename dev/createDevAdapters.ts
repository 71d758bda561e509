import Constants from "expo-constants";
import { Platform } from "react-native";

import { createFakeAdapters } from "./createFakeAdapters";

export type DevAdapters = ReturnType<typeof createDevAdapters>;

/** Returns API_URL if it was set, and otherwise the stand-in API on the machine that serves the bundle. */
function getApiUrl(): string {
  if (process.env.EXPO_PUBLIC_API_URL) return process.env.EXPO_PUBLIC_API_URL;
  const host = Platform.OS === "web" ? window.location.host : Constants.expoConfig?.hostUri;
  const { hostname } = new URL(`http://${host}`);
  return `http://${hostname}:${process.env.EXPO_PUBLIC_FAKE_API_PORT}`;
}

/** Each list is evaluated only on its own platform, because its modules fail to load on the other. */
function loadPlatformAdapters() {
  /* eslint-disable @typescript-eslint/no-require-imports */
  return Platform.OS === "web"
    ? (require("./browser/browserAdapters") as typeof import("./browser/browserAdapters"))
        .browserAdapters
    : (require("./phoneAdapters") as typeof import("./phoneAdapters")).phoneAdapters;
  /* eslint-enable @typescript-eslint/no-require-imports */
}

export function createDevAdapters() {
  const adapters = { ...createFakeAdapters(getApiUrl()), ...loadPlatformAdapters() };
  // These fakes compare times with the app's, so they need the clock that the app reads.
  for (const fake of [adapters.billing, adapters.notifications, adapters.widget]) {
    fake.clock = adapters.clock;
  }
  return adapters;
}
