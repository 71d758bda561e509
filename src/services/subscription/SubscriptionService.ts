import { createStore } from "zustand/vanilla";

import {
  type Allowances,
  type Entitlement,
  entitlementSchema,
  FREE_ENTITLEMENT,
  getAllowances,
  getSubscriptionStatus,
  type SubscriptionStatus,
  YEARLY_PRODUCT_ID,
} from "../../domain/entitlement";
import type { AppLifecycle } from "../../platform/appLifecycle";
import type {
  Billing,
  BillingFailure,
  ProductResult,
  PurchaseResult,
} from "../../platform/billing";
import type { Clock } from "../../platform/clock";
import type { KeyValueStorage } from "../../platform/keyValueStorage";

export const ENTITLEMENT_STORAGE_KEY = "entitlement";

export interface SubscriptionState {
  entitlement: Entitlement;
  /** `status` and `allowances` are evaluated again on each foreground and each store update. */
  status: SubscriptionStatus;
  allowances: Allowances;
  /** True from a purchase that awaits approval until a subscription starts. Not persisted. */
  isPurchasePending: boolean;
}

/** `notFound` means that the store answered and has no active subscription for this user. */
export type RestoreOutcome = "subscribed" | "notFound" | "cancelled" | BillingFailure["status"];
export type PurchaseOutcome = RestoreOutcome | "pending";

interface Dependencies {
  billing: Billing;
  storage: KeyValueStorage;
  clock: Clock;
  appLifecycle: AppLifecycle;
}

export class SubscriptionService {
  readonly store = createStore<SubscriptionState>(() => ({
    entitlement: FREE_ENTITLEMENT,
    status: "free",
    allowances: getAllowances(FREE_ENTITLEMENT, 0),
    isPurchasePending: false,
  }));
  /** Requests are numbered in order, so that a late response cannot replace a newer one. */
  private requestCount = 0;
  private savedRequestNumber = 0;

  constructor(private readonly dependencies: Dependencies) {}

  /** Reads the last stored entitlement, without asking the store. Never rejects. */
  async load(): Promise<void> {
    try {
      const json = await this.dependencies.storage.getItem(ENTITLEMENT_STORAGE_KEY);
      if (json === null || this.savedRequestNumber > 0) return;
      this.setEntitlement(entitlementSchema.parse(JSON.parse(json)));
    } catch {
      // The stored value is only a cache: the store's next answer replaces it.
    }
  }

  /** Asks the store now, on each foreground and on each update. Returns the function that stops it. */
  start(): () => void {
    const refresh = () => void this.refresh();
    const unsubscribeFromBilling = this.dependencies.billing.subscribe(refresh);
    const unsubscribeFromForeground = this.dependencies.appLifecycle.subscribeToForeground(refresh);
    refresh();
    return () => {
      unsubscribeFromBilling();
      unsubscribeFromForeground();
    };
  }

  /** Asks the store once. A background task awaits this, since the subscription may have renewed. */
  async refresh(): Promise<void> {
    const requestNumber = ++this.requestCount;
    const result = await this.dependencies.billing.getEntitlement();
    if (result.status === "unreachable") return this.evaluateEntitlement();
    const entitlement = result.status === "ok" ? result.entitlement : FREE_ENTITLEMENT;
    await this.saveEntitlement(entitlement, requestNumber);
  }

  /** Publishes the tier at the current time, since a period can end while the app stays open. */
  evaluateEntitlement(): void {
    this.setEntitlement(this.store.getState().entitlement);
  }

  getAllowances(): Allowances {
    return getAllowances(this.store.getState().entitlement, this.dependencies.clock.getTimestamp());
  }

  getProduct(): Promise<ProductResult> {
    return this.dependencies.billing.getProduct(YEARLY_PRODUCT_ID);
  }

  async purchase(): Promise<PurchaseOutcome> {
    const result = await this.dependencies.billing.purchase(YEARLY_PRODUCT_ID);
    if (result.status !== "pending") return this.applyResult(result);
    this.store.setState({ isPurchasePending: true });
    return "pending";
  }

  async restore(): Promise<RestoreOutcome> {
    return this.applyResult(await this.dependencies.billing.restore());
  }

  /** Shows the system's subscription sheet, then reads any change that the user made in it. */
  async manage(): Promise<"ok" | BillingFailure["status"]> {
    const { status } = await this.dependencies.billing.showManageSubscriptions();
    await this.refresh();
    return status;
  }

  private async applyResult(
    result: Exclude<PurchaseResult, { status: "pending" }>,
  ): Promise<RestoreOutcome> {
    if (result.status !== "ok") return result.status;
    await this.saveEntitlement(result.entitlement, ++this.requestCount);
    return this.getAllowances().isSubscriber ? "subscribed" : "notFound";
  }

  private async saveEntitlement(entitlement: Entitlement, requestNumber: number): Promise<void> {
    if (requestNumber < this.savedRequestNumber) return;
    this.savedRequestNumber = requestNumber;
    this.setEntitlement(entitlement);
    try {
      await this.dependencies.storage.setItem(ENTITLEMENT_STORAGE_KEY, JSON.stringify(entitlement));
    } catch {
      // A failed cache write must not fail a completed purchase; the next refresh writes again.
    }
  }

  private setEntitlement(entitlement: Entitlement): void {
    const timestamp = this.dependencies.clock.getTimestamp();
    const allowances = getAllowances(entitlement, timestamp);
    this.store.setState(({ isPurchasePending }) => ({
      entitlement,
      status: getSubscriptionStatus(entitlement, timestamp),
      allowances,
      isPurchasePending: isPurchasePending && !allowances.isSubscriber,
    }));
  }
}
