import { FAKE_ACCOUNT_ID } from "../../../dev/fakes/FakeSync";
import { createSyncedDevices, SimulatedDevice } from "../../../dev/testing/SimulatedDevice";

const OTHER_ACCOUNT_ID = "account-2";

async function restoreChains(cloud, accountId = FAKE_ACCOUNT_ID) {
  const device = await new SimulatedDevice("new", cloud).launch();
  device.fakes.sync.signIn(accountId);
  return (await device.approveQuestion()).listChains();
}

test("creates nothing in iCloud before onboarding", async () => {
  const device = await new SimulatedDevice("new").launch();
  expect(await device.synchronize()).toEqual({ phase: "noLog" });
  expect(device.cloud.listRecords(FAKE_ACCOUNT_ID)).toEqual([]);
});

describe("after an account change", () => {
  test("uploads nothing without asking, also after a relaunch", async () => {
    const [device] = await createSyncedDevices();
    device.fakes.sync.signIn(OTHER_ACCOUNT_ID);
    await device.services.sync.dismiss((await device.synchronize()).question);
    await device.launch();

    expect(await device.synchronize()).toMatchObject({ question: { kind: "accountChanged" } });
    expect(device.cloud.listRecords(OTHER_ACCOUNT_ID)).toEqual([]);
  });

  test("uploads the whole log once approved, downloaded records included", async () => {
    const [, device] = await createSyncedDevices();
    device.fakes.sync.signIn(OTHER_ACCOUNT_ID);

    await device.approveQuestion();

    expect(await restoreChains(device.cloud, OTHER_ACCOUNT_ID)).toEqual(["A B C"]);
  });

  test("does not apply an approval to a third account", async () => {
    const [device] = await createSyncedDevices();
    device.fakes.sync.signIn(OTHER_ACCOUNT_ID);
    const { question } = await device.synchronize();
    device.fakes.sync.signIn("account-3");

    await device.services.sync.approve(question);

    expect(device.cloud.listRecords("account-3")).toEqual([]);
  });

  test("resumes without a question when the first account returns", async () => {
    const [device] = await createSyncedDevices();
    device.fakes.sync.signIn(OTHER_ACCOUNT_ID);
    await device.synchronize();
    device.fakes.sync.signIn(FAKE_ACCOUNT_ID);

    expect(await device.synchronize()).toEqual({ phase: "synced" });
  });
});

describe("after the log was erased from iCloud", () => {
  test("keeps the device's copy and uploads nothing without asking", async () => {
    const [device] = await createSyncedDevices();
    device.cloud.deleteZone(FAKE_ACCOUNT_ID);
    await device.addStops(["D"], "2026-12-15");

    expect(await device.synchronize()).toMatchObject({ question: { kind: "logErased" } });
    expect(await device.listChains()).toEqual(["A B C", "D"]);
    expect(device.cloud.listRecords(FAKE_ACCOUNT_ID)).toEqual([]);
  });

  test("uploads the whole log again once approved", async () => {
    const [device] = await createSyncedDevices();
    device.cloud.deleteZone(FAKE_ACCOUNT_ID);

    await device.approveQuestion();

    expect(await restoreChains(device.cloud)).toEqual(["A B C"]);
  });

  test("ignores an upload that lands in the log that replaced it", async () => {
    const [first, second] = await createSyncedDevices();
    await second.addStops(["D"], "2026-12-15");
    second.fakes.sync.beforeRequest = async (name) => {
      if (name !== "saveRecords" || first.profile.vehicles[0].name === "New car") return;
      await first.services.erase.deleteAllData();
      await first.services.vehicles.completeOnboarding("New car", null);
      await first.synchronize();
    };

    await second.synchronize();
    await first.synchronize();

    expect(await first.listChains()).toEqual([]);
  });
});
