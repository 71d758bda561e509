import { useStore } from "zustand";

import type { SubscriptionState } from "../services/subscription/SubscriptionService";
import { useServices } from "./ServicesContext";

export function useSubscription(): SubscriptionState {
  return useStore(useServices().subscription.store);
}
