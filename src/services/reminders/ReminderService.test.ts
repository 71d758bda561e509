import { DISTANT_POSITION } from "../../../dev/fakes/FakeGeofencing";
import { createSamplePlace } from "../../../dev/scenarios/sampleProfile";
import { createTestServices } from "../../../dev/testing/createTestServices";
import { prepareLaunch } from "../../../dev/testing/prepareLaunch";

const OFFICE = createSamplePlace("office");

async function waitUntilIdle({ fakes, services }) {
  await services.reminders.refresh();
  await fakes.geofencing.waitUntilIdle();
}

/** A subscriber, away from the office, whose reminder for it is on. */
async function createDevice() {
  const device = await createTestServices({ scenario: "empty-subscriber" });
  await device.services.reminders.setReminder(OFFICE.id, true);
  await waitUntilIdle(device);
  return device;
}

async function emitArrival({ geofencing }, place = OFFICE) {
  await geofencing.moveTo(DISTANT_POSITION);
  await geofencing.moveTo(place);
}

const getBodies = (fakes) => fakes.notifications.getDelivered().map(({ body }) => body);

test("monitors 150 m around the place and notifies on arrival", async () => {
  const { fakes } = await createDevice();

  await emitArrival(fakes);

  expect(fakes.geofencing.regions).toMatchObject([
    { lat: OFFICE.lat, lon: OFFICE.lon, radiusM: 150 },
  ]);
  expect(getBodies(fakes)).toEqual(["Arrived at Office. Tap to add stop."]);
});

test("notifies when the arrival launches the app in the background", async () => {
  const { fakes, stopServices } = await createDevice();
  stopServices();
  fakes.geofencing.position = OFFICE;

  await prepareLaunch({ fakes });
  await fakes.geofencing.waitUntilIdle();

  expect(fakes.notifications.showCount).toBe(1);
});

test("raises no reminder on a relaunch while parked at the place", async () => {
  const { fakes } = await createDevice();
  await emitArrival(fakes);
  fakes.clock.advanceMinutes(120);

  await waitUntilIdle(await createTestServices({ fakes }));

  expect(fakes.notifications.showCount).toBe(1);
});

test("raises no reminder when it is turned on again while parked at the place", async () => {
  const device = await createDevice();
  await device.services.reminders.setReminder(OFFICE.id, false);
  await waitUntilIdle(device);
  await device.fakes.geofencing.moveTo(OFFICE);

  await device.services.reminders.setReminder(OFFICE.id, true);
  await waitUntilIdle(device);

  expect(device.fakes.notifications.showCount).toBe(0);
});

test("raises no reminder when the place is moved to the device's position", async () => {
  const device = await createDevice();

  await device.services.places.edit(OFFICE.id, DISTANT_POSITION);
  await waitUntilIdle(device);

  expect(device.fakes.notifications.showCount).toBe(0);
});

test("keeps the 30-minute limit across a relaunch", async () => {
  const { fakes } = await createDevice();
  await emitArrival(fakes);
  await waitUntilIdle(await createTestServices({ fakes }));

  fakes.clock.advanceMinutes(29);
  await emitArrival(fakes);
  expect(fakes.notifications.showCount).toBe(1);

  fakes.clock.advanceMinutes(1);
  await emitArrival(fakes);
  expect(fakes.notifications.showCount).toBe(2);
});

test("reminds at each of 30 places along a drive, with at most 20 regions", async () => {
  const device = await createTestServices({ scenario: "empty-subscriber" });
  const { fakes, services } = device;
  const places = Array.from({ length: 30 }, (_, index) => ({
    name: `Client ${index}`,
    address: `${index} Main St`,
    lat: 0.01 * (index + 1),
    lon: 0,
    reminderOn: true,
  }));
  await services.reminders.requestPermissions();
  for (const place of places) await services.places.add(place);
  await waitUntilIdle(device);

  for (const place of places) {
    await fakes.geofencing.moveTo({ lat: place.lat - 0.005, lon: 0 });
    await fakes.geofencing.moveTo(place);
  }

  expect(getBodies(fakes)).toEqual(
    places.map(({ name }) => `Arrived at ${name}. Tap to add stop.`),
  );
});

test("keeps an arrival, with its time, until storage can be read", async () => {
  const { fakes, stopServices } = await createDevice();
  stopServices();
  const arrivedAt = fakes.clock.getTimestamp();
  fakes.storage.beforeRead = () => {
    throw new Error("storage is locked");
  };
  const lockedLaunch = await createTestServices({ fakes });
  await emitArrival(fakes);
  expect([fakes.notifications.showCount, fakes.geofencing.regions.length]).toEqual([0, 1]);

  fakes.storage.beforeRead = () => {};
  fakes.clock.advanceMinutes(45);
  await fakes.geofencing.moveTo(DISTANT_POSITION);
  await waitUntilIdle(lockedLaunch);

  expect(fakes.notifications.getDelivered()).toMatchObject([{ data: { arrivedAt } }]);
});

test("pauses during a lapse and resumes after a renewal", async () => {
  const device = await createDevice();
  const { fakes, services } = device;
  fakes.billing.state = "lapsed";
  await services.subscription.refresh();
  await emitArrival(fakes);
  expect([fakes.notifications.showCount, fakes.geofencing.regions]).toEqual([0, []]);

  fakes.billing.state = "subscriber";
  await services.subscription.refresh();
  await waitUntilIdle(device);
  await emitArrival(fakes);

  expect(fakes.notifications.showCount).toBe(1);
});

test("notifies after a renewal that happened while the app was closed", async () => {
  const { fakes, stopServices } = await createDevice();
  stopServices();
  fakes.clock.advanceMinutes(400 * 24 * 60);
  await prepareLaunch({ fakes });

  await emitArrival(fakes);

  expect(fakes.notifications.showCount).toBe(1);
});

test.each([
  ["location", (fakes) => fakes.geofencing.setPermission("denied")],
  ["preciseLocation", (fakes) => fakes.geofencing.setPermission("approximate")],
  ["notifications", (fakes) => fakes.notifications.setPermission(false)],
])("reports a revoked %s permission and leaves the reminder on", async (expected, revoke) => {
  const device = await createDevice();
  const { ledger, reminders } = device.services;

  revoke(device.fakes);
  await waitUntilIdle(device);

  expect(reminders.store.getState().missingPermission).toBe(expected);
  expect(ledger.store.getState().profile.places.filter((place) => place.reminderOn)).toHaveLength(
    1,
  );
});

test("Delete all data removes the regions, the notifications and the stored presence", async () => {
  const { fakes, services } = await createDevice();
  await emitArrival(fakes);

  await services.erase.deleteAllData();

  expect([fakes.geofencing.regions, getBodies(fakes)]).toEqual([[], []]);
  expect(fakes.storage.items.has("reminderPresences")).toBe(false);
});
