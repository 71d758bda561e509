import { type RunningFakeApi, startFakeApi } from "../api/createFakeApi";
import { createFakeAdapters, type FakeAdapters } from "../createFakeAdapters";

let runningApi: Promise<RunningFakeApi> | null = null;

afterEach(async () => {
  const api = await runningApi;
  runningApi = null;
  await api?.close();
});

/** Returns the current test's stand-in API, which starts on the first call. */
export function getTestApi(): Promise<RunningFakeApi> {
  return (runningApi ??= startFakeApi());
}

/** Creates the fakes of one device, for a test that changes them before the app launches. */
export async function createTestFakes(): Promise<FakeAdapters> {
  const fakes = createFakeAdapters((await getTestApi()).url);
  // Requests to loopback must ignore HTTP_PROXY.
  fakes.httpClient.defaults.proxy = false;
  return fakes;
}
