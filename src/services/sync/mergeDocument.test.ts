import {
  createLocation,
  createSyncedDevices,
  SIMULATED_DATE,
  synchronizeAll,
} from "../../../dev/testing/SimulatedDevice";
import { setStopLocation } from "../../domain/edits/stopEdits";

const getDay = async (device) => (await device.listDays())[0];

test("keeps the stops of two offline devices, and flags the day on both", async () => {
  const [first, second] = await createSyncedDevices(["A"]);
  await first.addStops(["C"], SIMULATED_DATE, 12);
  await second.addStops(["B"], SIMULATED_DATE, 10);

  await synchronizeAll(first, second);

  for (const device of [first, second]) {
    expect(await device.listChains()).toEqual(["A B C"]);
    expect((await getDay(device)).needsMergeReview).toBe(true);
  }
});

test("flags a day to which two devices upload at the same time", async () => {
  const [first, second] = await createSyncedDevices(["A"]);
  await first.addStops(["C"], SIMULATED_DATE, 12);
  await second.addStops(["B"], SIMULATED_DATE, 10);

  await Promise.all([first.synchronize(), second.synchronize()]);
  await synchronizeAll(first, second);

  expect((await getDay(first)).needsMergeReview).toBe(true);
});

test("does not flag a day that was continued on another device after a sync", async () => {
  const [first, second] = await createSyncedDevices(["A"]);
  await second.addStops(["B"], SIMULATED_DATE, 10);

  await synchronizeAll(first, second);

  expect((await getDay(first)).needsMergeReview).toBe(false);
});

test("clears the flag everywhere once the day is checked", async () => {
  const [first, second] = await createSyncedDevices([]);
  await first.addStops(["A"]);
  await second.addStops(["B"]);
  await synchronizeAll(first, second);

  await first.services.days.confirmMerge(await getDay(first));
  await synchronizeAll(first, second);

  expect((await getDay(second)).needsMergeReview).toBe(false);
});

test("keeps a route from one device and a note from the other", async () => {
  const [first, second] = await createSyncedDevices();
  const [leg] = (await getDay(first)).legs;
  await first.services.legs.edit(leg, { route: { routeIndex: 1 } });
  await second.services.legs.edit(leg, { note: "Closing" });

  await synchronizeAll(first, second);

  expect((await getDay(first)).legs[0]).toMatchObject({ distanceTenths: 75, note: "Closing" });
});

test("prefers typed miles to a later proposal", async () => {
  const [first, second] = await createSyncedDevices(["A"]);
  const newStop = {
    date: SIMULATED_DATE,
    vehicleId: first.vehicleId,
    location: createLocation("B"),
  };
  await first.services.stops.add(newStop);
  await synchronizeAll(first, second);
  await first.services.legs.edit((await getDay(first)).legs[0], { route: { manualTenths: 99 } });
  second.fakes.clock.advanceMinutes(60);
  await second.routePendingLegs(SIMULATED_DATE);

  await synchronizeAll(first, second);

  expect((await getDay(second)).businessTenths).toBe(99);
});

test("does not undelete a stop that was deleted on a slow clock and geocoded elsewhere", async () => {
  const [first, second] = await createSyncedDevices(["A", "B"]);
  const [, stop] = (await getDay(first)).stops;
  first.fakes.clock.advanceMinutes(-60);
  await first.services.stops.delete(stop);
  await second.services.ledger.updateMonth(
    "2026-12",
    (month, context) => setStopLocation(month, stop.id, createLocation("X"), context),
    { isAutomatic: true },
  );

  await synchronizeAll(first, second);

  expect(await second.listChains()).toEqual(["A"]);
});

test("converges when a phone restored from a system backup shares the device id", async () => {
  const [first, second] = await createSyncedDevices();
  second.fakes.storage.items.set("deviceId", first.fakes.storage.items.get("deviceId"));
  await second.launch();
  await first.services.rates.setCustomRate(500);
  await second.services.rates.setCustomRate(600);

  await synchronizeAll(first, second);

  expect(first.getStoredRecords()).toEqual(second.getStoredRecords());
});

describe("A→B is ready again after a sync", () => {
  const expectedLegs = [{ status: "ready", distanceTenths: 62 }];

  test("when a stop inserted between them is deleted", async () => {
    const [first, second] = await createSyncedDevices(["A", "B"]);
    await first.services.stops.add({
      date: SIMULATED_DATE,
      vehicleId: first.vehicleId,
      location: createLocation("X"),
      minuteOfDay: 9 * 60 + 30,
    });
    await synchronizeAll(first, second);
    expect(await second.listChains()).toEqual(["A X B"]);

    await second.services.stops.delete((await getDay(second)).stops[1]);
    await synchronizeAll(first, second);

    expect((await getDay(first)).legs).toMatchObject(expectedLegs);
    expect((await getDay(second)).legs).toMatchObject(expectedLegs);
  });

  test("when the deletion of B is undone", async () => {
    const [first, second] = await createSyncedDevices(["A", "B"]);
    const deletion = await first.services.stops.delete((await getDay(first)).stops[1]);
    await synchronizeAll(first, second);
    expect(await second.listChains()).toEqual(["A"]);

    await first.services.stops.restore(deletion);
    await synchronizeAll(first, second);

    expect((await getDay(second)).legs).toMatchObject(expectedLegs);
  });
});
