import { ExpoRoot } from "expo-router";

import type { Adapters } from "./platform/adapters";
import { AdaptersContext } from "./platform/AdaptersContext";

const routeContext = require.context("../app", true, /\.tsx?$/);

export function createApp(adapters: Adapters) {
  function App() {
    return (
      <AdaptersContext value={adapters}>
        <ExpoRoot context={routeContext} />
      </AdaptersContext>
    );
  }

  return { App };
}
