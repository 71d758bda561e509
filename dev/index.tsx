import "@expo/metro-runtime";

// First, because expo-router reads the URL when it is imported.
import { queryOptions } from "./launchOptions";

import { registerRootComponent } from "expo";
import { lazy, Suspense } from "react";

import { createApp } from "../src/createApp";
import { defineBackgroundTasks } from "../src/services/defineBackgroundTasks";
import { createDevAdapters } from "./createDevAdapters";
import { DevPanel } from "./panel/DevPanel";
import { prepareDevice } from "./prepareDevice";

const DevApp = lazy(async () => {
  const adapters = createDevAdapters();
  await prepareDevice(adapters);
  const { App, services } = createApp(adapters);
  defineBackgroundTasks(services);
  globalThis.dev = { adapters, services };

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
