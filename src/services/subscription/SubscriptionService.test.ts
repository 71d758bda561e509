import { FakeAppLifecycle } from "../../../dev/fakes/FakeAppLifecycle";
import { FakeBilling } from "../../../dev/fakes/FakeBilling";
import { FakeClock } from "../../../dev/fakes/FakeClock";
import { InMemoryKeyValueStorage } from "../../../dev/fakes/InMemoryKeyValueStorage";
import { FREE_ENTITLEMENT } from "../../domain/entitlement";
import { ENTITLEMENT_STORAGE_KEY, SubscriptionService } from "./SubscriptionService";

const flushPromises = () => new Promise(setImmediate);

async function launchService(billingState, storage = new InMemoryKeyValueStorage()) {
  const clock = new FakeClock();
  const billing = new FakeBilling(clock, billingState);
  const appLifecycle = new FakeAppLifecycle();
  const service = new SubscriptionService({ billing, storage, clock, appLifecycle });
  await service.load();
  service.start();
  await flushPromises();
  const getStatus = () => service.store.getState().status;
  return { service, billing, storage, clock, appLifecycle, getStatus };
}

test("uses the last stored entitlement when the store is unreachable", async () => {
  const { storage } = await launchService("subscriber");

  const { getStatus } = await launchService("unreachable", storage);

  expect(getStatus()).toBe("subscriber");
});

test("falls back to the free tier when the store refuses", async () => {
  const { storage } = await launchService("subscriber");

  const { getStatus } = await launchService("refusing", storage);

  expect(getStatus()).toBe("free");
});

test("ends an expired trial on foreground while the store is unreachable", async () => {
  const { billing, clock, appLifecycle, getStatus } = await launchService("trial");
  billing.state = "unreachable";
  clock.advanceMinutes(15 * 24 * 60);

  appLifecycle.emitForeground();
  await flushPromises();

  expect(getStatus()).toBe("lapsed");
});

test("replaces an unreadable stored entitlement with the store's", async () => {
  const storage = new InMemoryKeyValueStorage(new Map([[ENTITLEMENT_STORAGE_KEY, "{"]]));

  const { getStatus } = await launchService("subscriber", storage);

  expect(getStatus()).toBe("subscriber");
});

test("completes a purchase when the entitlement cannot be stored", async () => {
  const { service, storage } = await launchService("free");
  storage.beforeWrite = () => {
    throw new Error("disk full");
  };

  expect(await service.purchase()).toBe("subscribed");
});

test("completes a pending purchase on the store's update", async () => {
  const { service, billing } = await launchService("free");
  billing.purchaseOutcome = "pending";
  await service.purchase();
  expect(service.store.getState()).toMatchObject({ status: "free", isPurchasePending: true });

  billing.setState("trial");
  await flushPromises();

  expect(service.store.getState()).toMatchObject({ status: "trial", isPurchasePending: false });
});

test("discards a response that was requested before a completed purchase", async () => {
  const { service, billing, getStatus } = await launchService("free");
  let resolveRequest;
  jest
    .spyOn(billing, "getEntitlement")
    .mockReturnValueOnce(new Promise((resolve) => (resolveRequest = resolve)));
  const refreshPromise = service.refresh();

  await service.purchase();
  resolveRequest({ status: "ok", entitlement: FREE_ENTITLEMENT });
  await refreshPromise;

  expect(getStatus()).toBe("trial");
});

test("keeps the entitlement when a restore fails", async () => {
  const { service, billing, getStatus } = await launchService("subscriber");
  billing.state = "unreachable";

  expect(await service.restore()).toBe("unreachable");
  expect(getStatus()).toBe("subscriber");
});
