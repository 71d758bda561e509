import { ExpoRoot } from "expo-router";

import { AppProviders } from "./AppProviders";
import type { Adapters } from "./platform/adapters";
import { createServices } from "./services/createServices";

const routeContext = require.context("../app", true, /\.tsx?$/);

/** Creates the root component, and the services that it shares with background tasks. */
export function createApp(adapters: Adapters) {
  const services = createServices(adapters);

  function App() {
    return (
      <AppProviders services={services}>
        <ExpoRoot context={routeContext} />
      </AppProviders>
    );
  }

  return { App, services };
}
