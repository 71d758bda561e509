import {
  createLocation,
  createSyncedDevices,
  SIMULATED_DATE,
  SimulatedDevice,
  synchronizeAll,
} from "../../../dev/testing/SimulatedDevice";
import { MAX_BACKUP_BYTES } from "../../storage/backupFile";

async function createBackup() {
  const device = await new SimulatedDevice("source").onboard();
  await device.addStops(["A", "B", "C"]);
  await device.services.places.add({ ...createLocation("P"), name: 'Peña’s "café" 🚗' });
  const text = await device.exportBackup();
  device.fakes.clock.advanceMinutes(5);
  return { device, text };
}

const createEmptyDevice = () => new SimulatedDevice("new").launch();

test("names the file by its date", async () => {
  const { device } = await createBackup();
  expect(device.fakes.files.sharedFiles[0].name).toBe("Mileage Ledger backup 2026-12-15.json");
});

test("previews what a restore adds, and changes nothing", async () => {
  const { text } = await createBackup();
  const device = await createEmptyDevice();

  expect((await device.pickBackup(text)).preview).toMatchObject({
    addedStopCount: 3,
    addedDayCount: 1,
    addedPlaceCount: 1,
    addedVehicleCount: 1,
  });
  expect(device.getStoredRecords()).toEqual({});
});

test.each([
  ["as exported", (text) => text],
  ["with a byte-order mark", (text) => `\uFEFF${text}`],
  [
    "indented with CRLF",
    (text) => JSON.stringify(JSON.parse(text), null, 2).replaceAll("\n", "\r\n"),
  ],
])("restores every record from a file %s", async (_, convertText) => {
  const { device: source, text } = await createBackup();
  const device = await createEmptyDevice();

  await device.restoreBackup(convertText(text));

  expect(device.getStoredRecords()).toEqual(source.getStoredRecords());
});

test("keeps edits and deletions made since the backup", async () => {
  const { device, text } = await createBackup();
  const [day] = await device.listDays();
  await device.services.legs.edit(day.legs[0], { route: { manualTenths: 99 } });
  await device.services.stops.delete(day.stops[2]);
  const expectedRecords = device.getStoredRecords();

  await device.restoreBackup(text);

  expect(device.getStoredRecords()).toEqual(expectedRecords);
});

test("lists the stops and places deleted since the backup", async () => {
  const { device, text } = await createBackup();
  await device.services.stops.delete((await device.listDays())[0].stops[1]);
  await device.services.places.delete(device.profile.places[0].id);

  expect((await device.pickBackup(text)).preview.deletedSince).toMatchObject({
    stops: [{ label: "B" }],
    places: [{ name: 'Peña’s "café" 🚗' }],
  });
});

test("brings a deleted stop back, with its miles, as an edit that other devices accept", async () => {
  const [device, other] = await createSyncedDevices();
  const text = await device.exportBackup();
  await other.services.stops.delete((await other.listDays())[0].stops[1]);
  await synchronizeAll(other, device);

  await device.restoreBackup(text, { undeletesRecords: true });
  await synchronizeAll(device, other);

  expect(await other.listDays()).toMatchObject([{ businessTenths: 124 }]);
});

test("counts the stops that a later backup removes", async () => {
  const [device, other] = await createSyncedDevices();
  await other.services.stops.delete((await other.listDays())[0].stops[1]);

  expect((await device.pickBackup(await other.exportBackup())).preview.removedCount).toBe(1);
});

test("uploads restored records, and flags a day that the restore combined", async () => {
  const [device, other] = await createSyncedDevices(["A"]);
  await other.addStops(["B"], SIMULATED_DATE, 10);
  await device.addStops(["C"], SIMULATED_DATE, 11);

  await device.restoreBackup(await other.exportBackup());
  await device.synchronize();

  const newPhone = await (
    await new SimulatedDevice("new", device.cloud).launch()
  ).approveQuestion();
  expect(await newPhone.listChains()).toEqual(["A B C"]);
  expect((await newPhone.listDays())[0].needsMergeReview).toBe(true);
});

test("asks about the vehicles when the backup is of a separately started log", async () => {
  const { device: source, text } = await createBackup();
  const device = await new SimulatedDevice("new").onboard("My car");
  const { vehicleId } = device;

  await device.restoreBackup(text);

  expect(device.services.sync.store.getState().state.vehicleQuestion).toEqual({
    sourceIds: [vehicleId],
    targetIds: [source.vehicleId],
  });
});

test.each([
  ["cut in half", (text) => text.slice(0, text.length / 2), "truncated"],
  ["cut inside its header", (text) => text.slice(0, 12), "truncated"],
  ["empty", () => "", "truncated"],
  ["a CSV", () => "date,vehicle\n2026-12-14,Car", "foreign"],
  ["other JSON", () => '{"trips":[]}', "foreign"],
  ["JSON null", () => "null", "foreign"],
  [
    "of a newer version",
    (text) => text.replace('"schemaVersion":1', '"schemaVersion":2'),
    "newerVersion",
  ],
  [
    "invalid in one record",
    (text) => text.replace('"distanceTenths":62', '"distanceTenths":"62"'),
    "damaged",
  ],
  [
    "holding a stop of another month",
    (text) => text.replaceAll("2026-12-14", "2026-11-14"),
    "damaged",
  ],
  [
    "holding a key outside the ledger",
    (text) => text.replace("ledger/geometry/2026-12", "sync"),
    "damaged",
  ],
])("refuses a file that is %s, and changes nothing", async (_, convertText, problem) => {
  const { text } = await createBackup();
  const device = await createEmptyDevice();
  const itemsBefore = new Map(device.fakes.storage.items);

  expect(await device.pickBackup(convertText(text))).toMatchObject({ phase: "refused", problem });
  expect(device.fakes.storage.items).toEqual(itemsBefore);
});

test("refuses a file that is too large without reading it", async () => {
  const { fakes, services } = await createEmptyDevice();
  const readText = jest.fn();
  fakes.files.fileToPick = { name: "video.mov", byteCount: MAX_BACKUP_BYTES + 1, readText };

  await services.backup.pickBackup();

  expect(services.backup.store.getState()).toMatchObject({ problem: "tooLarge" });
  expect(readText).not.toHaveBeenCalled();
});
