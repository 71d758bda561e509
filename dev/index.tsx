import "@expo/metro-runtime";

// First, because expo-router reads the URL when it is imported.
import { queryOptions } from "./launchOptions";

import { registerRootComponent } from "expo";
import { lazy, Suspense } from "react";

import { createApp } from "../src/createApp";
import { createDevAdapters } from "./createDevAdapters";
import { DevPanel } from "./panel/DevPanel";

const DevApp = lazy(async () => {
  const adapters = createDevAdapters();
  const { App } = createApp(adapters);
  globalThis.dev = { adapters };

  return {
    default: () => (
      <>
        <App />
        {!queryOptions.isPanelHidden && <DevPanel session={globalThis.dev} />}
      </>
    ),
  };
});

registerRootComponent(() => (
  <Suspense>
    <DevApp />
  </Suspense>
));
