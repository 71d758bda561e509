import type { NativeSubscription, StoreKitBillingModule } from "../../../modules/store-kit-billing";
import { type Entitlement, FREE_ENTITLEMENT, YEARLY_PRODUCT_ID } from "../../domain/entitlement";
import type {
  Billing,
  BillingFailure,
  EntitlementResult,
  ProductResult,
  PurchaseResult,
  RestoreResult,
} from "../billing";
import type { Clock } from "../clock";

function formatIsoTime(timestamp?: number): string | undefined {
  return timestamp === undefined ? undefined : new Date(timestamp).toISOString();
}

function createEntitlement(subscription: NativeSubscription): Entitlement {
  const { isEntitled, isIntroductoryOffer, expirationTimestamp, revocationTimestamp } =
    subscription;
  return {
    active: isEntitled && revocationTimestamp === undefined,
    productId: YEARLY_PRODUCT_ID,
    trialEndsAt: isIntroductoryOffer ? formatIsoTime(expirationTimestamp) : undefined,
    expiresAt: formatIsoTime(revocationTimestamp ?? expirationTimestamp),
    gracePeriodEndsAt: formatIsoTime(subscription.gracePeriodTimestamp),
    willRenew: subscription.willAutoRenew,
  };
}

export class StoreKitBilling implements Billing {
  constructor(
    private readonly nativeModule: StoreKitBillingModule,
    private readonly clock: Clock,
  ) {}

  async getEntitlement(): Promise<EntitlementResult> {
    const result = await this.nativeModule.getSubscription(YEARLY_PRODUCT_ID);
    if (result.status !== "ok") return result;
    if (!result.subscription) return { status: "ok", entitlement: FREE_ENTITLEMENT };
    if (this.isGracePeriodUnknown(result.subscription)) return { status: "unreachable" };
    return { status: "ok", entitlement: createEntitlement(result.subscription) };
  }

  async getProduct(productId: string): Promise<ProductResult> {
    const result = await this.nativeModule.getProduct(productId);
    if (result.status !== "ok") {
      return { status: result.status === "refused" ? "refused" : "unreachable" };
    }
    const { displayPrice, trialDayCount = null } = result;
    return { status: "ok", product: { displayPrice, trialDayCount } };
  }

  async purchase(productId: string): Promise<PurchaseResult> {
    const status = await this.nativeModule.purchase(productId);
    return status === "ok" ? this.getEntitlement() : { status };
  }

  async restore(): Promise<RestoreResult> {
    const status = await this.nativeModule.syncPurchases();
    return status === "ok" ? this.getEntitlement() : { status };
  }

  async showManageSubscriptions(): Promise<{ status: "ok" } | BillingFailure> {
    const status = await this.nativeModule.showManageSubscriptions();
    return { status: status === "cancelled" ? "ok" : status };
  }

  subscribe(listener: () => void): () => void {
    const subscription = this.nativeModule.addListener("onSubscriptionChange", listener);
    return () => subscription.remove();
  }

  /** StoreKit grants access past the expiry, but lacks the renewal information that dates it. */
  private isGracePeriodUnknown(subscription: NativeSubscription): boolean {
    const { isEntitled, willAutoRenew, expirationTimestamp = Infinity } = subscription;
    const isExpired = expirationTimestamp <= this.clock.getTimestamp();
    return isEntitled && isExpired && willAutoRenew === undefined;
  }
}
