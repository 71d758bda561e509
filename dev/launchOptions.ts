import AsyncStorage from "@react-native-async-storage/async-storage";
import { reloadAppAsync } from "expo";
import { Platform } from "react-native";

const PENDING_SCENARIO_KEY = "dev/pendingScenario";

/** Reads the preview's own query parameters, and removes them so that no route or reload sees them. */
function takeQueryOptions() {
  if (Platform.OS !== "web") return {};
  const url = new URL(window.location.href);
  const [scenario, now, panel] = ["scenario", "now", "panel"].map((name) => {
    const value = url.searchParams.get(name);
    url.searchParams.delete(name);
    return value;
  });
  window.history.replaceState(null, "", url);
  return { scenario, fixedTime: now, isPanelHidden: panel === "hidden" };
}

export const queryOptions = takeQueryOptions();

/** Returns the scenario that the URL or the dev panel requested for this launch, if any. */
export async function takeRequestedScenario(): Promise<string | null> {
  const pendingScenario = await AsyncStorage.getItem(PENDING_SCENARIO_KEY);
  await AsyncStorage.removeItem(PENDING_SCENARIO_KEY);
  return queryOptions.scenario ?? pendingScenario;
}

/** Reloads first, so that no running service writes over the scenario's data. */
export async function relaunchWithScenario(name: string): Promise<void> {
  await AsyncStorage.setItem(PENDING_SCENARIO_KEY, name);
  if (Platform.OS === "web") window.location.assign("/");
  else await reloadAppAsync();
}
