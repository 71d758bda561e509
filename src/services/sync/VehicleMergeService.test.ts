import {
  createLocation,
  createSyncedDevices,
  SIMULATED_DATE,
  SimulatedDevice,
  synchronizeAll,
} from "../../../dev/testing/SimulatedDevice";

const HOME = { ...createLocation("H"), name: "Home" };
const getQuestion = (device) => device.services.sync.store.getState().state.vehicleQuestion;
const listVehicleNames = (device) => device.profile.vehicles.map(({ name }) => name);

/** The previous phone logged "A B C". Its replacement was set up offline and logged "D E". */
async function createReplacementPhone(date = "2026-12-15") {
  const [previous] = await createSyncedDevices();
  await previous.services.places.add(HOME);
  await previous.synchronize();
  const replacement = new SimulatedDevice("replacement", previous.cloud);
  replacement.fakes.clock.advanceMinutes(60);
  await replacement.onboard("My car");
  await replacement.addStops(["D", "E"], date, 14);
  return { previous, replacement };
}

async function answerQuestion(device, isSameVehicle) {
  await device.synchronize();
  const { sourceIds, targetIds } = getQuestion(device);
  await device.services.vehicleMerge.answer(sourceIds[0], isSameVehicle ? targetIds[0] : null);
}

test("asks about the vehicles before uploading anything, also after a relaunch", async () => {
  const { replacement } = await createReplacementPhone();
  await replacement.synchronize();
  await replacement.launch();

  expect(await replacement.synchronize()).toEqual({ phase: "awaitingVehicles" });
  expect(replacement.fakes.sync.savedKeys).toEqual([]);
});

test("holds reports back until the question is answered", async () => {
  const { replacement } = await createReplacementPhone();
  expect(await replacement.services.sync.ensureCompleteLog()).toBe(false);

  await answerQuestion(replacement, true);

  expect(await replacement.services.sync.ensureCompleteLog()).toBe(true);
});

test("leaves one vehicle with both logs' miles when they are the same", async () => {
  const { previous, replacement } = await createReplacementPhone();

  await answerQuestion(replacement, true);
  await synchronizeAll(replacement, previous);

  for (const device of [previous, replacement]) {
    expect(listVehicleNames(device)).toEqual(["Car"]);
    expect(await device.listDays()).toMatchObject([
      { vehicleId: previous.vehicleId, businessTenths: 124 },
      { vehicleId: previous.vehicleId, businessTenths: 62 },
    ]);
  }
});

test("keeps both vehicles when they differ", async () => {
  const { previous, replacement } = await createReplacementPhone();

  await answerQuestion(replacement, false);
  await synchronizeAll(replacement, previous);

  expect(listVehicleNames(previous)).toEqual(["Car", "My car"]);
  expect(await previous.listChains()).toEqual(["A B C", "D E"]);
});

test("joins and flags a day that both logs have", async () => {
  const { replacement } = await createReplacementPhone(SIMULATED_DATE);

  await answerQuestion(replacement, true);

  expect(await replacement.listChains()).toEqual(["A B C D E"]);
  expect((await replacement.listDays())[0].needsMergeReview).toBe(true);
});

test("keeps one of a place that both logs saved, and keeps it marked as Home", async () => {
  const { replacement } = await createReplacementPhone();
  const { places } = replacement.services;
  await places.setHome((await places.add(HOME)).id);

  await answerQuestion(replacement, true);

  expect(replacement.profile.places).toMatchObject([{ name: "Home", isHome: true }]);
});

test("moves the odometer readings to the vehicle that remains", async () => {
  const { previous, replacement } = await createReplacementPhone();
  const { vehicleId } = replacement;
  await replacement.services.ledger.updateProfile(() => ({
    odometerReadings: [
      {
        id: `${vehicleId}:2026:end`,
        vehicleId,
        year: 2026,
        boundary: "end",
        readingTenths: 568_900,
      },
    ],
  }));

  await answerQuestion(replacement, true);

  expect(replacement.profile.records.odometerReadings).toContainEqual(
    expect.objectContaining({ id: `${previous.vehicleId}:2026:end`, readingTenths: 568_900 }),
  );
});

test("does not ask when a second vehicle is added to a shared log", async () => {
  const [first, second] = await createSyncedDevices();
  await first.services.vehicles.add("Van");

  await synchronizeAll(first, second);

  expect(getQuestion(second)).toBeNull();
});

test("brings back a merged vehicle for which another device has logged a day", async () => {
  const [first, second] = await createSyncedDevices([]);
  const vanId = await first.services.vehicles.add("Van");
  await synchronizeAll(first, second);
  await first.services.vehicleMerge.answer(vanId, first.vehicleId);
  await second.services.stops.add({
    date: SIMULATED_DATE,
    vehicleId: vanId,
    location: createLocation("A"),
  });

  await synchronizeAll(first, second);

  expect(listVehicleNames(first)).toEqual(["Car", "Van"]);
});
