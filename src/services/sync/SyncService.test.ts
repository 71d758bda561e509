import { FAKE_ACCOUNT_ID } from "../../../dev/fakes/FakeSync";
import { createSyncedDevices, SimulatedDevice } from "../../../dev/testing/SimulatedDevice";
import { SyncError } from "../../platform/sync";
import { EDIT_DELAY_MS } from "./SyncService";

describe("transfers", () => {
  test("reports signedOut and keeps the data when the user signs out", async () => {
    const [device] = await createSyncedDevices();
    device.fakes.sync.signOut();

    expect(await device.synchronize()).toEqual({ phase: "signedOut" });
    expect(await device.listChains()).toEqual(["A B C"]);
  });

  test("uploads only the record that an edit changed", async () => {
    const [device] = await createSyncedDevices();
    const [leg] = (await device.listDays())[0].legs;
    device.fakes.sync.savedKeys = [];

    await device.services.legs.edit(leg, { tag: "personal" });
    await device.synchronize();

    expect(device.fakes.sync.savedKeys).toEqual([
      expect.stringContaining(`legDetails|${leg.to.id}`),
    ]);
  });

  test("does not upload what it downloaded", async () => {
    const [, second] = await createSyncedDevices();
    await second.synchronize();
    expect(second.fakes.sync.savedKeys).toEqual([]);
  });

  test("splits a batch that the server finds too large", async () => {
    const [first, second] = await createSyncedDevices([]);
    first.cloud.recordsPerRequest = 2;
    await first.addStops(["A", "B", "C", "D"]);

    await first.synchronize();
    await second.synchronize();

    expect(second.getStoredRecords()).toEqual(first.getStoredRecords());
  });

  test("downloads everything again after the change token expires", async () => {
    const [first, second] = await createSyncedDevices();
    await first.addStops(["D"], "2026-12-15");
    await first.synchronize();
    first.cloud.expireChangeTokens();

    await second.synchronize();

    expect(await second.listChains()).toEqual(["A B C", "D"]);
  });

  test("keeps the later of two edits when the other arrives between fetch and save", async () => {
    const [first, second] = await createSyncedDevices();
    const [leg] = (await first.listDays())[0].legs;
    await first.services.legs.edit(leg, { note: "earlier" });
    second.fakes.clock.advanceMinutes(1);
    await second.services.legs.edit(leg, { note: "later" });
    first.fakes.sync.beforeRequest = async (name) => {
      if (name === "saveRecords") await second.synchronize();
    };

    await first.synchronize();

    expect((await first.listDays())[0].legs[0].note).toBe("later");
  });

  test("reports a full iCloud, and uploads the rest once there is space", async () => {
    const [first, second] = await createSyncedDevices([]);
    first.cloud.quotaBytes = 1500;
    await first.addStops(["A", "B", "C"]);
    expect(await first.synchronize()).toEqual({ phase: "failed", cause: "quotaExceeded" });

    first.cloud.quotaBytes = Infinity;
    await first.synchronize();
    await second.synchronize();

    expect(second.getStoredRecords()).toEqual(first.getStoredRecords());
  });

  test("neither skips nor overwrites a record of a newer schema version", async () => {
    const [device] = await createSyncedDevices();
    const { key } = device.cloud
      .listRecords(FAKE_ACCOUNT_ID)
      .find(({ key }) => key.includes("stops"));
    const [{ changeTag }] = device.cloud.fetchRecords(FAKE_ACCOUNT_ID, [key]);
    const payload = JSON.stringify({ schemaVersion: 2 });
    device.cloud.saveRecords(FAKE_ACCOUNT_ID, [{ key, payload, changeTag }]);
    await device.services.stops.delete((await device.listDays())[0].stops[0]);

    expect(await device.synchronize()).toEqual({ phase: "failed", cause: "newerVersion" });
    expect(device.cloud.listRecords(FAKE_ACCOUNT_ID)).toContainEqual({ key, payload });
  });
});

describe("restoring on a new phone", () => {
  const STOP_COUNT = 2400;
  let previousPhone;

  beforeAll(async () => {
    previousPhone = await new SimulatedDevice("previous").onboard();
    await previousPhone.addStops(["A"]);
    await previousPhone.services.ledger.updateMonth("2026-12", ({ records }) => ({
      stops: Array.from({ length: STOP_COUNT - 1 }, (_, index) => ({
        ...records.stops[0],
        id: `stop-${index}`,
      })),
    }));
    await previousPhone.synchronize();
  });

  async function interruptRestore() {
    const device = await new SimulatedDevice("new", previousPhone.cloud).launch();
    let pageCount = 0;
    device.fakes.sync.beforeRequest = (name) => {
      if (name === "fetchChanges" && ++pageCount > 11)
        throw new SyncError({ code: "networkUnavailable" });
    };
    return device.approveQuestion();
  }

  test("downloads nothing until the user accepts the offer", async () => {
    const device = await new SimulatedDevice("new", previousPhone.cloud).launch();
    expect(await device.synchronize()).toMatchObject({ question: { kind: "logFound" } });
    expect(device.getStoredRecords()).toEqual({});
  });

  test("has no vehicle and reports an incomplete log until the last page", async () => {
    const device = await interruptRestore();
    expect(device.profile.vehicles).toEqual([]);
    expect(await device.services.sync.ensureCompleteLog()).toBe(false);
  });

  test("reports an incomplete log when another sync starts right after the failed one", async () => {
    const { fakes, services } = await interruptRestore();
    fakes.sync.afterRequest = () => {
      fakes.sync.afterRequest = () => {};
      void services.sync.synchronize();
    };

    expect(await services.sync.ensureCompleteLog()).toBe(false);
  });

  test("resumes after a relaunch from the last stored page", async () => {
    const device = await (await interruptRestore()).launch();
    const requestNames = [];
    device.fakes.sync.beforeRequest = (name) => void requestNames.push(name);

    await device.synchronize();

    expect(requestNames.filter((name) => name === "fetchChanges")).toHaveLength(3);
    expect(device.profile.vehicles).toHaveLength(1);
    expect((await device.listDays())[0].stops).toHaveLength(STOP_COUNT);
  });
});

describe("scheduling", () => {
  let device, other, stopSync;

  beforeEach(async () => {
    jest.useFakeTimers();
    [device, other] = await createSyncedDevices();
    stopSync = device.services.sync.start();
    await jest.advanceTimersByTimeAsync(0);
    device.fakes.sync.savedKeys = [];
  });

  afterEach(() => {
    stopSync();
    jest.useRealTimers();
  });

  test("uploads shortly after an edit", async () => {
    await device.services.rates.setCustomRate(500);
    await jest.advanceTimersByTimeAsync(EDIT_DELAY_MS);
    expect(device.fakes.sync.savedKeys).toHaveLength(1);
  });

  test("downloads on foreground", async () => {
    await other.services.rates.setCustomRate(500);
    await other.synchronize();

    device.fakes.appLifecycle.emitForeground();
    await jest.advanceTimersByTimeAsync(0);

    expect(device.profile.customRateMills).toBe(500);
  });

  test("uploads when the connection returns", async () => {
    device.fakes.network.setConnected(false);
    await device.services.rates.setCustomRate(500);
    await jest.advanceTimersByTimeAsync(EDIT_DELAY_MS);
    expect(device.status).toEqual({ phase: "failed", cause: "offline" });

    device.fakes.network.setConnected(true);
    await jest.advanceTimersByTimeAsync(0);

    expect(device.fakes.sync.savedKeys).toHaveLength(1);
  });

  test("sends no request before the server's retry-after, and then retries by itself", async () => {
    device.fakes.sync.failure = { code: "serviceUnavailable", retryAfterSeconds: 60 };
    await device.synchronize();
    device.fakes.sync.failure = null;

    expect(await device.synchronize()).toEqual({ phase: "failed", cause: "serviceUnavailable" });
    device.fakes.clock.advanceMinutes(1);
    await jest.advanceTimersByTimeAsync(60_000);

    expect(device.status).toEqual({ phase: "synced" });
  });
});
