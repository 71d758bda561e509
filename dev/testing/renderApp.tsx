import { cleanupAsync } from "@testing-library/react-native";
import { renderRouter } from "expo-router/testing-library";

import { AdaptersContext } from "../../src/platform/AdaptersContext";
import type { FakeAdapters } from "../createFakeAdapters";
import { createTestFakes, getTestApi } from "./createTestFakes";

export interface RenderAppOptions {
  fakes?: FakeAdapters;
  initialUrl?: string;
}

/** Renders the whole app with fakes and the stand-in API, in place of any app rendered before. */
export async function renderApp({ initialUrl = "/", ...options }: RenderAppOptions = {}) {
  await cleanupAsync();
  const fakes = options.fakes ?? (await createTestFakes());
  const { controls: api } = await getTestApi();

  const view = renderRouter("./app", {
    initialUrl,
    wrapper: ({ children }) => <AdaptersContext value={fakes}>{children}</AdaptersContext>,
  });
  jest.useRealTimers();
  return { fakes, api, getPathname: view.getPathname };
}
