import { FakeClock } from "../../../dev/fakes/FakeClock";
import { getSubscriptionStatus, YEARLY_PRODUCT_ID } from "../../domain/entitlement";
import { StoreKitBilling } from "./StoreKitBilling";

const clock = new FakeClock("2026-12-15T12:00:00Z");
const PAST = Date.parse("2026-12-10T12:00:00Z");
const FUTURE = Date.parse("2026-12-20T12:00:00Z");
const PAID = {
  isEntitled: true,
  isIntroductoryOffer: false,
  expirationTimestamp: FUTURE,
  willAutoRenew: true,
};

function createBilling(subscription, overrides = {}) {
  const getSubscription = async () => ({ status: "ok", subscription });
  return new StoreKitBilling({ getSubscription, ...overrides }, clock);
}

test.each([
  ["no transaction", undefined, "free"],
  ["an introductory offer", { ...PAID, isIntroductoryOffer: true }, "trial"],
  ["a paid period", PAID, "subscriber"],
  [
    "a paid period without renewal information",
    { ...PAID, willAutoRenew: undefined },
    "subscriber",
  ],
  ["a grace period", { ...PAID, expirationTimestamp: PAST, gracePeriodTimestamp: FUTURE }, "grace"],
  ["an expired period", { ...PAID, isEntitled: false, expirationTimestamp: PAST }, "lapsed"],
  ["a refund", { ...PAID, revocationTimestamp: PAST }, "lapsed"],
])("maps %s to its subscription status", async (_title, subscription, expected) => {
  const { entitlement } = await createBilling(subscription).getEntitlement();

  expect(getSubscriptionStatus(entitlement, clock.getTimestamp())).toBe(expected);
});

test("reports unreachable when an entitled, expired period has no renewal information", async () => {
  const billing = createBilling({ ...PAID, expirationTimestamp: PAST, willAutoRenew: undefined });

  expect(await billing.getEntitlement()).toEqual({ status: "unreachable" });
});

test("returns the new entitlement after a purchase", async () => {
  const billing = createBilling(PAID, { purchase: async () => "ok" });

  expect(await billing.purchase(YEARLY_PRODUCT_ID)).toMatchObject({
    entitlement: { active: true, expiresAt: "2026-12-20T12:00:00.000Z" },
  });
});

test.each(["pending", "cancelled", "unreachable", "refused"])(
  "returns no entitlement for purchase status %s",
  async (status) => {
    const billing = createBilling(PAID, { purchase: async () => status });

    expect(await billing.purchase(YEARLY_PRODUCT_ID)).toEqual({ status });
  },
);

test("reports no trial for a user who is not eligible", async () => {
  const getProduct = async () => ({ status: "ok", displayPrice: "39,99 €" });

  const { product } = await createBilling(PAID, { getProduct }).getProduct(YEARLY_PRODUCT_ID);

  expect(product).toEqual({ displayPrice: "39,99 €", trialDayCount: null });
});
