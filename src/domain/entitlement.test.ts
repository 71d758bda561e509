import { FREE_ENTITLEMENT, getAllowances } from "./entitlement";

const EXPIRES_AT = "2026-12-15T12:00:00.000Z";
const EXPIRY_TIMESTAMP = Date.parse(EXPIRES_AT);
const PAID = { ...FREE_ENTITLEMENT, active: true, expiresAt: EXPIRES_AT };

test("the free tier allows 1 vehicle and 5 places, and shows ads", () => {
  expect(getAllowances(FREE_ENTITLEMENT, EXPIRY_TIMESTAMP)).toEqual({
    isSubscriber: false,
    maxVehicleCount: 1,
    maxPlaceCount: 5,
    canUseReminders: false,
    canSchedule: false,
    canExport: false,
    showsAds: true,
  });
});

test("a subscriber has every feature until the last millisecond of the period", () => {
  expect(getAllowances(PAID, EXPIRY_TIMESTAMP - 1)).toEqual({
    isSubscriber: true,
    maxVehicleCount: Infinity,
    maxPlaceCount: Infinity,
    canUseReminders: true,
    canSchedule: true,
    canExport: true,
    showsAds: false,
  });
});

test("a stored active entitlement grants nothing from expiresAt", () => {
  expect(getAllowances(PAID, EXPIRY_TIMESTAMP).isSubscriber).toBe(false);
});

test("a grace period extends access until gracePeriodEndsAt", () => {
  const entitlement = { ...PAID, gracePeriodEndsAt: "2026-12-31T12:00:00.000Z" };

  expect(getAllowances(entitlement, EXPIRY_TIMESTAMP).isSubscriber).toBe(true);
  expect(getAllowances(entitlement, Date.parse("2026-12-31T12:00:00Z")).isSubscriber).toBe(false);
});

test("an inactive entitlement grants nothing before expiresAt", () => {
  expect(getAllowances({ ...PAID, active: false }, EXPIRY_TIMESTAMP - 1).isSubscriber).toBe(false);
});
