import { useStore } from "zustand";

import type { Allowances } from "../domain/entitlement";
import { useServices } from "./ServicesContext";

export function useAllowances(): Allowances {
  return useStore(useServices().subscription.store, (state) => state.allowances);
}
