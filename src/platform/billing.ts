import type { Entitlement } from "../domain/entitlement";

export interface Product {
  /** The yearly price, formatted by the store in the user's currency. */
  displayPrice: string;
  /** The length of the free trial, or null if this user is not eligible for one. */
  trialDayCount: number | null;
}

/** `unreachable` is temporary. `refused` means that the store answered and declined. */
export type BillingFailure = { status: "unreachable" } | { status: "refused" };

export type EntitlementResult = { status: "ok"; entitlement: Entitlement } | BillingFailure;
export type ProductResult = { status: "ok"; product: Product } | BillingFailure;
export type RestoreResult = EntitlementResult | { status: "cancelled" };
/** A `pending` purchase awaits approval, and completes later through `Billing.subscribe`. */
export type PurchaseResult = RestoreResult | { status: "pending" };

/** In-app purchases. Store failures are results, not rejections. */
export interface Billing {
  getEntitlement(): Promise<EntitlementResult>;
  getProduct(productId: string): Promise<ProductResult>;
  purchase(productId: string): Promise<PurchaseResult>;
  restore(): Promise<RestoreResult>;
  /** Shows the system's subscription sheet, and resolves when it closes. */
  showManageSubscriptions(): Promise<{ status: "ok" } | BillingFailure>;
  /** Calls `listener` after a renewal, refund or approval. Returns the function that unsubscribes it. */
  subscribe(listener: () => void): () => void;
}
