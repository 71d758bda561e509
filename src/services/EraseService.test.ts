import { FAKE_ACCOUNT_ID } from "../../dev/fakes/FakeSync";
import { createSyncedDevices, SimulatedDevice } from "../../dev/testing/SimulatedDevice";

const listCloudText = (device, accountId = FAKE_ACCOUNT_ID) =>
  JSON.stringify(device.cloud.listRecords(accountId));

async function deleteOffline(device) {
  device.fakes.network.setConnected(false);
  await device.services.erase.deleteAllData();
  await device.synchronize();
  device.fakes.network.setConnected(true);
  device.fakes.clock.advanceMinutes(5);
}

test("empties the device, iCloud and the exported files", async () => {
  const [device] = await createSyncedDevices();
  await device.exportBackup();

  await device.services.erase.deleteAllData();
  await device.synchronize();

  expect(device.profile.vehicles).toEqual([]);
  expect(device.getStoredRecords()).toEqual({});
  expect(listCloudText(device)).toBe("[]");
  expect(device.fakes.files.sharedFiles).toEqual([]);
});

test("offline, erases iCloud later and keeps the entries made in between", async () => {
  const [device] = await createSyncedDevices();
  await deleteOffline(device);
  await device.onboard("New car");
  await device.addStops(["X", "Y"]);

  await device.synchronize();

  const newPhone = await (
    await new SimulatedDevice("new", device.cloud).launch()
  ).approveQuestion();
  for (const phone of [device, newPhone]) {
    expect(await phone.listChains()).toEqual(["X Y"]);
    expect(phone.profile.vehicles).toMatchObject([{ name: "New car" }]);
  }
  expect(listCloudText(device)).not.toContain("A St");
});

test("another device asks before its old data can return", async () => {
  const [first, second] = await createSyncedDevices();
  await deleteOffline(first);
  await (await first.onboard("New car")).synchronize();
  await second.addStops(["D"], "2026-12-15");

  expect(await second.synchronize()).toMatchObject({ question: { kind: "logErased" } });
  await first.synchronize();
  expect(await first.listChains()).toEqual([]);
});

test("spares a log that another device started after the request", async () => {
  const [first, second] = await createSyncedDevices();
  await deleteOffline(first);
  await deleteOffline(second);
  await (await second.onboard("New car")).synchronize();

  expect(await first.synchronize()).toMatchObject({ question: { kind: "logFound" } });
});

test("following an erasure on this device alone spares the new log", async () => {
  const [first, second] = await createSyncedDevices();
  await deleteOffline(first);
  await (await first.onboard("New car")).synchronize();
  second.fakes.clock.advanceMinutes(60);

  await second.services.erase.deleteAllData("device");
  await second.approveQuestion();

  expect(second.profile.vehicles).toMatchObject([{ name: "New car" }]);
});

test("erases only the account that held the log, whenever that signs in", async () => {
  const [device] = await createSyncedDevices();
  const otherDevice = await new SimulatedDevice("other", device.cloud).onboard("Other car");
  otherDevice.fakes.sync.signIn("account-2");
  await otherDevice.synchronize();
  await deleteOffline(device);

  device.fakes.sync.signIn("account-2");
  await device.synchronize();
  device.fakes.sync.signIn(FAKE_ACCOUNT_ID);
  await device.synchronize();

  expect(listCloudText(device, "account-2")).toContain("Other car");
  expect(listCloudText(device)).toBe("[]");
});

test("discards a download that was in flight", async () => {
  const [device, other] = await createSyncedDevices();
  await other.addStops(["D"], "2026-12-15");
  await other.synchronize();
  device.fakes.sync.afterRequest = async (name) => {
    if (name === "fetchChanges") await device.services.erase.deleteAllData();
  };

  await device.synchronize();

  expect(device.getStoredRecords()).toEqual({});
});

describe("on a device that never synced", () => {
  async function deleteBeforeFirstSync() {
    const [previous] = await createSyncedDevices();
    const device = await new SimulatedDevice("new", previous.cloud).onboard();
    await deleteOffline(device);
    return device;
  }

  test("asks before erasing iCloud's log", async () => {
    const device = await deleteBeforeFirstSync();
    expect(await device.synchronize()).toMatchObject({ question: { kind: "unseenLog" } });
    expect(listCloudText(device)).toContain("A St");
  });

  test("erases it once approved", async () => {
    const device = await (await deleteBeforeFirstSync()).approveQuestion();
    expect(listCloudText(device)).toBe("[]");
  });

  test("offers to restore it when the user keeps it", async () => {
    const device = await deleteBeforeFirstSync();
    await device.services.sync.keepUnseenLog();
    expect(device.status).toMatchObject({ question: { kind: "logFound" } });
  });
});
