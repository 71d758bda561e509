import { FAKE_ACCOUNT_ID } from "../../../dev/fakes/FakeSync";
import { createSyncedDevices, synchronizeAll } from "../../../dev/testing/SimulatedDevice";
import { loadReport } from "../ledger/loadReport";

const MONTH_KEY = "ledger/month/2026-12";
const DAMAGED_TEXT = '{"schemaVersion":1,"revi';
const YEAR = { startDate: "2026-01-01", endDate: "2026-12-31" };

/** The first device has "A B C" in December and "D E" in November, and then `key` holds `text`. */
async function damageDocument(key = MONTH_KEY, text = DAMAGED_TEXT) {
  const [device, other] = await createSyncedDevices();
  await device.addStops(["D", "E"], "2026-11-02");
  await synchronizeAll(device, other);
  device.fakes.storage.items.set(key, text);
  return [await device.launch(), other];
}

describe("a damaged month", () => {
  test("is reported", async () => {
    const [device] = await damageDocument();
    expect(await device.services.recovery.scanDocuments()).toEqual([
      { key: MONTH_KEY, problem: "damaged" },
    ]);
  });

  test("makes a report that covers it incomplete, with the other months' miles", async () => {
    const [device] = await damageDocument();
    expect(await loadReport(device.services.ledger, YEAR, null)).toMatchObject({
      businessTenths: 62,
      missingMonths: ["2026-12"],
    });
  });

  test("is not overwritten by an edit or by sync, while other months keep syncing", async () => {
    const [device, other] = await damageDocument();
    await expect(device.addStops(["X"])).rejects.toMatchObject({ code: "damaged" });
    await other.addStops(["F"], "2026-12-15");
    await device.addStops(["G"], "2026-11-03");

    await synchronizeAll(device, other);

    expect(device.fakes.storage.items.get(MONTH_KEY)).toBe(DAMAGED_TEXT);
    expect(await other.listChains()).toEqual(["D E", "G", "A B C", "F"]);
  });

  test("is rebuilt from iCloud on request, and its text is kept", async () => {
    const [device] = await damageDocument();

    expect(await device.services.recovery.recoverFromICloud()).toBe(1);

    expect(await device.listChains()).toEqual(["D E", "A B C"]);
    expect([...device.fakes.storage.items.values()]).toContain(
      JSON.stringify({ key: MONTH_KEY, text: DAMAGED_TEXT }),
    );
  });

  test("uploads new edits after it was rebuilt", async () => {
    const [device, other] = await damageDocument();
    await device.services.recovery.recoverFromICloud();

    await device.addStops(["F"], "2026-12-15");
    await synchronizeAll(device, other);

    expect(await other.listChains()).toContain("F");
  });

  test("is rebuilt from a backup file", async () => {
    const [device, other] = await damageDocument();
    device.fakes.sync.signOut();

    await device.restoreBackup(await other.exportBackup());

    expect(await device.listChains()).toEqual(["D E", "A B C"]);
  });

  test("is left out of a backup file, which says so", async () => {
    const [device] = await damageDocument();
    expect(await device.services.backup.exportBackup()).toEqual([MONTH_KEY]);
  });
});

test("a month of a newer version receives what it missed once it can be read", async () => {
  const [device, other] = await createSyncedDevices();
  const { items } = device.fakes.storage;
  const readableText = items.get(MONTH_KEY);
  items.set(MONTH_KEY, '{"schemaVersion":2}');
  await device.launch();
  await other.addStops(["F"], "2026-12-15");
  await synchronizeAll(other, device);

  items.set(MONTH_KEY, readableText);
  await (await device.launch()).synchronize();

  expect(await device.listChains()).toEqual(["A B C", "F"]);
});

test("a damaged profile that is reset keeps its days, and sync restores the vehicle", async () => {
  const [device] = await damageDocument("ledger/profile");
  device.fakes.network.setConnected(false);
  await device.services.recovery.resetDamagedDocuments();
  expect(device.profile.vehicles).toMatchObject([{ name: "Vehicle 1" }]);

  device.fakes.network.setConnected(true);
  await device.synchronize();

  expect(device.profile.vehicles).toMatchObject([{ name: "Car" }]);
});

describe.each(["isErasing", "ledger/profile", MONTH_KEY, "sync", "index/unsyncedKeys", "deviceId"])(
  "a failed read of %s",
  (failingKey) => {
    test("leads to no onboarding, overwrite or change in iCloud, and passes", async () => {
      const [device, other] = await createSyncedDevices();
      await other.addStops(["D"], "2026-12-15");
      await other.synchronize();
      const { storage } = device.fakes;
      const storedText = storage.items.get(failingKey);
      const cloudRecords = device.cloud.listRecords(FAKE_ACCOUNT_ID);
      storage.beforeRead = (key) => {
        if (key === failingKey) throw new Error(`key ${key} is protected`);
      };

      await (await device.launch()).synchronize();

      const { status, profile } = device.services.ledger.store.getState();
      expect(status === "unreadable" || profile.vehicles.length === 1).toBe(true);
      expect(storage.items.get(failingKey)).toBe(storedText);
      expect(device.cloud.listRecords(FAKE_ACCOUNT_ID)).toEqual(cloudRecords);

      storage.beforeRead = () => {};
      await device.synchronize();
      expect(await device.listChains()).toEqual(["A B C", "D"]);
    });
  },
);
