import { addDays } from "date-fns/addDays";

import {
  type Entitlement,
  FREE_ENTITLEMENT,
  type SubscriptionStatus,
} from "../../src/domain/entitlement";
import type {
  Billing,
  BillingFailure,
  EntitlementResult,
  ProductResult,
  PurchaseResult,
  RestoreResult,
} from "../../src/platform/billing";
import type { Clock } from "../../src/platform/clock";

export type FakeBillingState = SubscriptionStatus | "unreachable" | "refusing";
export type FakePurchaseOutcome = PurchaseResult["status"];

const TRIAL_DAY_COUNT = 14;

export class FakeBilling implements Billing {
  /** The result of `purchase` while the store is reachable. */
  purchaseOutcome: FakePurchaseOutcome = "ok";
  /** Whether `restore` finds a subscription that `getEntitlement` does not report yet. */
  hasRestorablePurchase = false;
  manageSheetCount = 0;
  private readonly listeners = new Set<() => void>();

  constructor(
    public clock: Pick<Clock, "getTimestamp">,
    public state: FakeBillingState = "free",
  ) {}

  /** Changes the state and notifies listeners, as a renewal, refund or approval does. */
  setState(state: FakeBillingState): void {
    this.state = state;
    this.listeners.forEach((listener) => listener());
  }

  setPurchaseOutcome(outcome: FakePurchaseOutcome): void {
    this.purchaseOutcome = outcome;
  }

  setRestorablePurchase(hasRestorablePurchase: boolean): void {
    this.hasRestorablePurchase = hasRestorablePurchase;
  }

  async getEntitlement(): Promise<EntitlementResult> {
    if (this.state === "unreachable") return { status: "unreachable" };
    if (this.state === "refusing") return { status: "refused" };
    return { status: "ok", entitlement: this.createEntitlement(this.state) };
  }

  async getProduct(): Promise<ProductResult> {
    if (this.state === "unreachable") return { status: "unreachable" };
    const trialDayCount = this.state === "free" ? TRIAL_DAY_COUNT : null;
    return { status: "ok", product: { displayPrice: "$39.99", trialDayCount } };
  }

  async purchase(): Promise<PurchaseResult> {
    const current = await this.getEntitlement();
    if (current.status !== "ok") return current;
    if (this.purchaseOutcome !== "ok") return { status: this.purchaseOutcome };
    this.state = this.state === "free" ? "trial" : "subscriber";
    return this.getEntitlement();
  }

  async restore(): Promise<RestoreResult> {
    if (this.hasRestorablePurchase && this.state === "free") this.state = "subscriber";
    return this.getEntitlement();
  }

  async showManageSubscriptions(): Promise<{ status: "ok" } | BillingFailure> {
    if (this.state === "unreachable") return { status: "unreachable" };
    this.manageSheetCount += 1;
    return { status: "ok" };
  }

  subscribe(listener: () => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  private createEntitlement(status: SubscriptionStatus): Entitlement {
    const getIsoTime = (dayOffset: number) =>
      addDays(this.clock.getTimestamp(), dayOffset).toISOString();
    const renewing = { ...FREE_ENTITLEMENT, active: true, willRenew: true };

    switch (status) {
      case "free":
        return FREE_ENTITLEMENT;
      case "trial": {
        const trialEndsAt = getIsoTime(TRIAL_DAY_COUNT);
        return { ...renewing, trialEndsAt, expiresAt: trialEndsAt };
      }
      case "subscriber":
        return { ...renewing, expiresAt: getIsoTime(365) };
      case "grace":
        return { ...renewing, expiresAt: getIsoTime(-2), gracePeriodEndsAt: getIsoTime(14) };
      case "lapsed":
        return { ...FREE_ENTITLEMENT, expiresAt: getIsoTime(-10), willRenew: false };
    }
  }
}
