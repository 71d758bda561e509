import { createServices } from "../../src/services/createServices";
import { createFakeAdapters } from "../createFakeAdapters";
import { loadScenario, type ScenarioName } from "./loadScenario";
import type { FakeICloud } from "../fakes/FakeICloud";

/** Puts a scenario's log in `cloud`, as the user's previous phone would have. */
export async function uploadScenario(name: ScenarioName, cloud: FakeICloud): Promise<void> {
  const fakes = createFakeAdapters("http://127.0.0.1:0");
  fakes.sync.cloud = cloud;
  fakes.sync.signIn();
  await loadScenario(name, fakes);
  await createServices(fakes).sync.synchronize();
}
