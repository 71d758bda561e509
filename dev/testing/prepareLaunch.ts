import { createServices, type Services } from "../../src/services/createServices";
import { defineBackgroundTasks } from "../../src/services/defineBackgroundTasks";
import type { FakeAdapters } from "../createFakeAdapters";
import { loadScenario, type ScenarioName } from "../scenarios/loadScenario";
import { createTestFakes, getTestApi } from "./createTestFakes";

export interface LaunchOptions {
  /** Replaces the stored data. Without it, the app launches on whatever `fakes` holds. */
  scenario?: ScenarioName;
  /** The fakes of an earlier launch, or of `createTestFakes`. The default is a new device. */
  fakes?: FakeAdapters;
}

/** Creates the services of one launch, without starting them. */
export async function prepareLaunch(options: LaunchOptions) {
  const fakes = options.fakes ?? (await createTestFakes());
  if (options.scenario) await loadScenario(options.scenario, fakes);
  const services = createServices(fakes);
  defineBackgroundTasks(services);
  // The cache's garbage collection timers would keep Jest from exiting.
  const defaults = services.queryClient.getDefaultOptions();
  services.queryClient.setDefaultOptions({
    queries: { ...defaults.queries, gcTime: Infinity },
    mutations: { ...defaults.mutations, gcTime: Infinity },
  });
  return { fakes, services, api: (await getTestApi()).controls };
}

/** Resolves when the ledger has been read, or has failed to be. */
export function waitUntilLoaded({ ledger: { store } }: Services): Promise<void> {
  return new Promise((resolve) => {
    const resolveIfLoaded = () => {
      if (store.getState().status === "loading") return;
      unsubscribe();
      resolve();
    };
    const unsubscribe = store.subscribe(resolveIfLoaded);
    resolveIfLoaded();
  });
}
