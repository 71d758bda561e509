import { router } from "expo-router";
import { useCallback, useEffect, useState } from "react";
import { createStore } from "zustand/vanilla";

import { useServices } from "./ServicesContext";

export type PaidFeature =
  "reminders" | "schedule" | "email" | "export" | "pdf" | "places" | "vehicles";

interface GatedAction {
  feature: PaidFeature;
  action: () => unknown;
}

/** Hands the action to the Subscription screen, since a route parameter cannot hold a function. */
const gateStore = createStore<{ gatedAction: GatedAction | null }>(() => ({ gatedAction: null }));

/**
 * Returns a function that runs `action` at once for a subscriber. For anyone else it opens
 * Subscription, which names `feature` and, after a purchase or restore, closes and runs `action`.
 * `action` can therefore run much later: it must read the tier from the services, not from a closure.
 */
export function useSubscriptionGate(): (feature: PaidFeature, action: () => unknown) => void {
  const { subscription } = useServices();
  return useCallback(
    (feature, action) => {
      if (subscription.getAllowances().isSubscriber) {
        action();
        return;
      }
      subscription.evaluateEntitlement();
      gateStore.setState({ gatedAction: { feature, action } });
      router.navigate("/subscription");
    },
    [subscription],
  );
}

/** Takes the action that opened Subscription. It is discarded when that screen closes. */
export function useGatedAction(): GatedAction | null {
  const [gatedAction] = useState(() => gateStore.getState().gatedAction);
  useEffect(() => gateStore.setState({ gatedAction: null }), []);
  return gatedAction;
}
