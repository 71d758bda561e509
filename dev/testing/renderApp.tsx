import { act, cleanupAsync } from "@testing-library/react-native";
import { renderRouter } from "expo-router/testing-library";

import { AppProviders } from "../../src/AppProviders";
import { type LaunchOptions, prepareLaunch, waitUntilLoaded } from "./prepareLaunch";

export interface RenderAppOptions extends LaunchOptions {
  initialUrl?: string;
}

/** Renders the whole app with fakes and the stand-in API, in place of any app rendered before. */
export async function renderApp({ initialUrl = "/", ...options }: RenderAppOptions = {}) {
  await cleanupAsync();
  const launch = await prepareLaunch(options);
  // Responses arrive whenever the network delivers them, so React schedules its own updates, as it
  // does on the phone. Tests wait for the result with findBy and waitFor.
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });

  const { getPathname } = renderRouter("./app", {
    initialUrl,
    wrapper: ({ children }) => {
      // renderRouter turns on fake timers. They must be off again before any route loads or renders.
      jest.useRealTimers();
      return <AppProviders services={launch.services}>{children}</AppProviders>;
    },
  });
  await act(() => waitUntilLoaded(launch.services));
  return { ...launch, getPathname };
}
