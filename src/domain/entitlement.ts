import { z } from "zod";

export const YEARLY_PRODUCT_ID = "mileage_ledger_yearly";
export const FREE_PLACE_LIMIT = 5;
const FREE_VEHICLE_LIMIT = 1;

export const entitlementSchema = z.object({
  /** Whether the store granted access when it was last asked. False after a lapse or a refund. */
  active: z.boolean(),
  productId: z.string(),
  /** Set while the latest transaction is the free trial. */
  trialEndsAt: z.iso.datetime().optional(),
  /** The end of the latest period. Absent if the user never subscribed. */
  expiresAt: z.iso.datetime().optional(),
  /** Set while a renewal payment has failed and the store still grants access. */
  gracePeriodEndsAt: z.iso.datetime().optional(),
  willRenew: z.boolean().optional(),
});
export type Entitlement = z.infer<typeof entitlementSchema>;

export const FREE_ENTITLEMENT: Entitlement = { active: false, productId: YEARLY_PRODUCT_ID };

export type SubscriptionStatus = "free" | "trial" | "subscriber" | "grace" | "lapsed";

export interface Allowances {
  isSubscriber: boolean;
  /** Counts vehicles that are not archived. `Infinity` for a subscriber. */
  maxVehicleCount: number;
  /** `Infinity` for a subscriber. */
  maxPlaceCount: number;
  canUseReminders: boolean;
  canSchedule: boolean;
  canExport: boolean;
  showsAds: boolean;
}

const FREE_ALLOWANCES: Allowances = {
  isSubscriber: false,
  maxVehicleCount: FREE_VEHICLE_LIMIT,
  maxPlaceCount: FREE_PLACE_LIMIT,
  canUseReminders: false,
  canSchedule: false,
  canExport: false,
  showsAds: true,
};

const SUBSCRIBER_ALLOWANCES: Allowances = {
  isSubscriber: true,
  maxVehicleCount: Infinity,
  maxPlaceCount: Infinity,
  canUseReminders: true,
  canSchedule: true,
  canExport: true,
  showsAds: false,
};

export function getSubscriptionStatus(
  entitlement: Entitlement,
  timestamp: number,
): SubscriptionStatus {
  const { active, trialEndsAt, expiresAt, gracePeriodEndsAt } = entitlement;
  const isFuture = (isoTime?: string) => isoTime !== undefined && timestamp < Date.parse(isoTime);

  if (!active) return expiresAt === undefined ? "free" : "lapsed";
  if (isFuture(trialEndsAt)) return "trial";
  if (expiresAt === undefined || isFuture(expiresAt)) return "subscriber";
  return isFuture(gracePeriodEndsAt) ? "grace" : "lapsed";
}

/** Decides what `entitlement` allows at `timestamp`. Returns one shared object per tier. */
export function getAllowances(entitlement: Entitlement, timestamp: number): Allowances {
  const status = getSubscriptionStatus(entitlement, timestamp);
  return status === "free" || status === "lapsed" ? FREE_ALLOWANCES : SUBSCRIBER_ALLOWANCES;
}
