import { FAKE_ACCOUNT_ID } from "../../dev/fakes/FakeSync";
import backupFile from "../../dev/fixtures/version1/backup.json";
import cloudRecords from "../../dev/fixtures/version1/iCloud.json";
import storedItems from "../../dev/fixtures/version1/storage.json";
import { SimulatedDevice } from "../../dev/testing/SimulatedDevice";

// The fixtures stand for data on users' phones. Change the code to read them, never the files.

function openStoredDocuments() {
  const device = new SimulatedDevice("stored");
  for (const [key, value] of Object.entries(storedItems)) {
    device.fakes.storage.items.set(key, JSON.stringify(value));
  }
  return device.launch();
}

async function restoreBackupFile(text = JSON.stringify(backupFile)) {
  const device = await new SimulatedDevice("restored").launch();
  await device.restoreBackup(text);
  return device;
}

async function restoreCloudRecords() {
  const device = await new SimulatedDevice("downloaded").launch();
  const uploads = cloudRecords.map((record) => ({ ...record, changeTag: null }));
  device.cloud.createZone(FAKE_ACCOUNT_ID);
  device.cloud.saveRecords(FAKE_ACCOUNT_ID, uploads);
  return device.approveQuestion();
}

test.each([
  ["stored documents", openStoredDocuments],
  ["backup file", restoreBackupFile],
  ["iCloud records", restoreCloudRecords],
])("reads the version 1 %s", async (_, openDevice) => {
  const device = await openDevice();

  expect(await device.listChains()).toEqual([
    "Home Peña’s office Bank Client",
    "Alder Birch Cedar",
  ]);
  expect(await device.listDays()).toMatchObject([
    {
      rateMills: 725,
      businessTenths: 200,
      personalTenths: 62,
      deductionCents: 1450,
      tollsCents: 250,
    },
    { rateMills: 500, businessTenths: 62, deductionCents: 310, unresolvedLegCount: 1 },
  ]);
  expect(device.profile).toMatchObject({
    vehicles: [
      { name: "Outback", isDefault: true },
      { name: "Van", archived: true },
    ],
    places: [{ name: "Home", isHome: true }, { defaultNote: "Team meeting" }],
    customRateMills: 500,
    reportSchedule: { frequency: "monthly" },
  });
});

test("reads the version 1 sync state, so that an update needs no new link", async () => {
  const { services } = await openStoredDocuments();
  expect((await services.sync.state.get()).link).toMatchObject({ accountId: FAKE_ACCOUNT_ID });
});

describe("every collection and field", () => {
  test("is in the fixture", async () => {
    const { ledger } = (await openStoredDocuments()).services;
    for (const key of ["ledger/profile", "ledger/month/2026-06", "ledger/geometry/2026-06"]) {
      const descriptor = (await ledger.repository.listDocuments()).find(
        (other) => other.key === key,
      );
      const { records } = await ledger.repository.readForWrite(descriptor);
      expect(Object.keys(records).filter((name) => records[name].length === 0)).toEqual([]);
    }
  });

  test("reaches a new phone through iCloud", async () => {
    const device = await (await openStoredDocuments()).approveQuestion();
    const newPhone = await (
      await new SimulatedDevice("new", device.cloud).launch()
    ).approveQuestion();
    expect(newPhone.getStoredRecords()).toEqual(device.getStoredRecords());
  });

  test("reaches a new phone through a backup file", async () => {
    const device = await openStoredDocuments();
    const newPhone = await restoreBackupFile(await device.exportBackup());
    expect(newPhone.getStoredRecords()).toEqual(device.getStoredRecords());
  });
});
