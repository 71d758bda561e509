import "@expo/metro-runtime";

import { registerRootComponent } from "expo";
import { Suspense, use } from "react";

import { createApp } from "../src/createApp";
import { createDevAdapters } from "./createDevAdapters";
import { queryOptions } from "./launchOptions";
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
