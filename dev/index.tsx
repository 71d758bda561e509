import "@expo/metro-runtime";

// First, because expo-router reads the URL when it is imported.
import { queryOptions } from "./launchOptions";

import { registerRootComponent } from "expo";
import { Suspense, use } from "react";

import { createApp } from "../src/createApp";
import { createDevAdapters } from "./createDevAdapters";
import { DevPanel } from "./panel/DevPanel";

async function launchApp() {
  const adapters = createDevAdapters();
  const { App } = createApp(adapters);
  globalThis.dev = { adapters };
  return App;
}

const appPromise = launchApp();

function LaunchedApp() {
  const App = use(appPromise);
  return (
    <>
      <App />
      {!queryOptions.isPanelHidden && <DevPanel session={globalThis.dev} />}
    </>
  );
}

registerRootComponent(() => (
  <Suspense>
    <LaunchedApp />
  </Suspense>
));
