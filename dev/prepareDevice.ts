import { z } from "zod";

import { entitlementSchema, getSubscriptionStatus } from "../src/domain/entitlement";
import { ENTITLEMENT_STORAGE_KEY } from "../src/services/subscription/SubscriptionService";
import type { DevAdapters } from "./createDevAdapters";
import { takeRequestedScenario } from "./launchOptions";
import { loadScenario, SCENARIO_NAMES } from "./scenarios/loadScenario";

/** The fake store lives in memory, so after a reload it resumes from the app's stored entitlement. */
async function restoreBillingState({ billing, clock, storage }: DevAdapters): Promise<void> {
  const json = await storage.getItem(ENTITLEMENT_STORAGE_KEY);
  if (json === null) return;
  billing.state = getSubscriptionStatus(
    entitlementSchema.parse(JSON.parse(json)),
    clock.getTimestamp(),
  );
}

/** Loads the requested scenario, or continues with the stored data if none was requested. */
export async function prepareDevice(adapters: DevAdapters): Promise<void> {
  const name = await takeRequestedScenario();
  if (name === null) return restoreBillingState(adapters);
  const { data: scenario } = z.enum(SCENARIO_NAMES).safeParse(name);
  if (!scenario)
    throw new Error(`scenario must be one of ${SCENARIO_NAMES.join(", ")}, received ${name}`);
  await loadScenario(scenario, adapters);
}
