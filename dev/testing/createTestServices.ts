import { startServices } from "../../src/services/createServices";
import type { FakeAdapters } from "../createFakeAdapters";
import { type LaunchOptions, prepareLaunch, waitUntilLoaded } from "./prepareLaunch";

const stopFunctionsByDevice = new Map<FakeAdapters, () => void>();

afterEach(() => {
  stopFunctionsByDevice.forEach((stopServices) => stopServices());
  stopFunctionsByDevice.clear();
});

/** Starts the app's services without React, in place of those that ran on the same `fakes`. */
export async function createTestServices(options: LaunchOptions = {}) {
  if (options.fakes) stopFunctionsByDevice.get(options.fakes)?.();
  const launch = await prepareLaunch(options);
  const stopServices = startServices(launch.services);
  stopFunctionsByDevice.set(launch.fakes, stopServices);
  await waitUntilLoaded(launch.services);
  return { ...launch, stopServices };
}
