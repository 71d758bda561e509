import assert from "node:assert/strict";

import fc from "fast-check";

import { createLocation, SimulatedDevice } from "../../../dev/testing/SimulatedDevice";
import { getMonthKey } from "../../domain/dates";
import { createRateEdit } from "../../domain/edits/bulkEdits";
import { setStopLocation } from "../../domain/edits/stopEdits";
import { SyncError } from "../../platform/sync";

const HISTORY_COUNT = Number(process.env.SYNC_HISTORY_COUNT ?? 1000);
const SEED = Number(process.env.SYNC_SEED ?? 1);
const DATES = ["2026-12-14", "2026-12-14", "2026-11-30"];
const CLOCK_SKEWS_MINUTES = [0, 0, -3, 90, -3000];

const pickItem = (items, choice) => items[choice % items.length];
const listStops = async (device) => (await device.listDays()).flatMap((day) => day.stops);
const listLegs = async (device) => (await device.listDays()).flatMap((day) => day.legs);

/** Runs `action` on one of the items of `listItems`, if there is any. */
const applyToItem = (listItems, action) => async (device, choice, history) => {
  const item = pickItem(await listItems(device), choice);
  if (item) await action(device.services, item, choice, history, device);
};

async function addStop(device, choice, history) {
  const id = device.fakes.createId();
  const location = createLocation(pickItem(["A", "B", "C", "D"], choice));
  const offlineFields = choice % 7 === 0 ? { lat: null, lon: null, addressStatus: "pending" } : {};
  await device.services.stops.add({
    id,
    date: pickItem(DATES, choice),
    vehicleId: device.vehicleId,
    location: { ...location, ...offlineFields },
    minuteOfDay: 540 + (choice % 5) * 60,
  });
  history.addedIds.add(id);
}

const USER_EDITS = {
  addStop,
  deleteStop: applyToItem(listStops, async ({ stops }, stop, _, history, device) => {
    history.lastDeletions.set(device, await stops.delete(stop));
    history.deletedIds.add(stop.id);
  }),
  async undoDeletion(device, _, history) {
    const deletion = history.lastDeletions.get(device);
    if (deletion) await device.services.stops.restore(deletion);
  },
  moveStop: applyToItem(listStops, ({ stops }, stop, choice) => stops.move(stop, choice % 3)),
  setTime: applyToItem(listStops, ({ stops }, stop, choice) =>
    stops.setArrivalMinute(stop, choice),
  ),
  setTag: applyToItem(listLegs, ({ legs }, leg) => legs.edit(leg, { tag: "personal" })),
  setNote: applyToItem(listLegs, ({ legs }, leg, choice) => legs.edit(leg, { note: `${choice}` })),
  typeMiles: applyToItem(listLegs, ({ legs }, leg, choice) =>
    legs.edit(leg, { route: { manualTenths: choice + 1 } }),
  ),
  async applyRate({ services }, choice) {
    await services.rates.setCustomRate(500 + choice);
    await services.bulkEdits.apply(createRateEdit(), [2026]);
  },
  addPlace: ({ services }, choice) =>
    services.places.add({ ...createLocation("P"), name: `${choice}` }),
  deletePlace: applyToItem(
    (device) => device.profile.places,
    ({ places }, place) => places.delete(place.id),
  ),
};

const OTHER_EVENTS = {
  async resolveRequests(device, choice) {
    const stop = (await listStops(device)).find(({ addressStatus }) => addressStatus === "pending");
    const date = stop?.date ?? pickItem(DATES, choice);
    if (stop) {
      await device.services.ledger.updateMonth(
        getMonthKey(date),
        (month, context) => setStopLocation(month, stop.id, createLocation(stop.label), context),
        { isAutomatic: true },
      );
    }
    await device.routePendingLegs(date);
  },
  synchronize: (device) => device.synchronize(),
  toggleConnection: ({ fakes }) => fakes.network.setConnected(!fakes.network.isOnline),
  relaunch: (device) => device.launch(),
  expireTokens: (device) => device.cloud.expireChangeTokens(),
  /** Fails the nth request, loses its response, or fails its nth record. */
  async failTransfer(device, choice) {
    const { sync } = device.fakes;
    let remainingCount = choice % 5;
    const failure = { code: "networkUnavailable" };
    const hookName = pickItem(["beforeRequest", "afterRequest", "getRecordFailure"], choice);
    const originalHook = sync[hookName];
    sync[hookName] = () => {
      if (remainingCount-- !== 0) return null;
      if (hookName === "getRecordFailure") return failure;
      throw new SyncError(failure);
    };
    await device.synchronize();
    sync[hookName] = originalHook;
  },
  /** Another device edits and syncs between two requests of this one. */
  async raceOtherDevice(device, choice, history) {
    const other = pickItem(
      history.devices.filter((candidate) => candidate !== device),
      choice,
    );
    const editingDevice = choice % 3 === 0 ? device : other;
    device.fakes.sync.beforeRequest = async (requestName) => {
      if (requestName !== "saveRecords") return;
      device.fakes.sync.beforeRequest = () => {};
      await applyEvent(editingDevice, pickItem(Object.keys(USER_EDITS), choice), choice, history);
      await other.synchronize();
    };
    await device.synchronize();
    device.fakes.sync.beforeRequest = () => {};
  },
};

const listStopRecords = (device) =>
  Object.values(device.services.ledger.store.getState().months).flatMap(
    (month) => month.records.stops,
  );

async function applyEvent(device, name, choice, history) {
  if (name in OTHER_EVENTS) return OTHER_EVENTS[name](device, choice, history);
  const stopsBefore = new Set(listStopRecords(device));
  await USER_EDITS[name](device, choice, history);
  history.userVersions.push(...listStopRecords(device).filter((stop) => !stopsBefore.has(stop)));
}

async function createDevices(skews) {
  const first = await new SimulatedDevice("a").onboard();
  await first.addStops(["A", "B"]);
  await first.synchronize();
  const devices = [first];
  for (const name of ["b", "c"]) {
    devices.push(await (await new SimulatedDevice(name, first.cloud).launch()).approveQuestion());
  }
  devices.forEach(({ fakes }, index) => fakes.clock.advanceMinutes(skews[index]));
  return devices;
}

async function checkHistory(skews, isRequestLimitLow, events) {
  const devices = await createDevices(skews);
  const [first] = devices;
  if (isRequestLimitLow) Object.assign(first.cloud, { recordsPerRequest: 3, recordsPerPage: 4 });
  const history = {
    devices,
    addedIds: new Set((await listStops(first)).map(({ id }) => id)),
    deletedIds: new Set(),
    lastDeletions: new Map(),
    userVersions: [],
  };
  for (const { deviceIndex, name, choice } of events) {
    devices.forEach(({ fakes }) => fakes.clock.advanceMinutes(choice % 3));
    await applyEvent(devices[deviceIndex], name, choice, history);
  }

  devices.forEach(({ fakes }) => fakes.network.setConnected(true));
  for (const device of [...devices, ...devices]) {
    assert.deepEqual(await device.synchronize(), { phase: "synced" });
  }
  for (const device of devices.slice(1)) {
    assert.deepEqual(device.getStoredRecords(), first.getStoredRecords());
  }

  const days = await first.listDays();
  for (const day of days) assert.equal(day.legs.length, day.stops.length - 1);
  const liveIds = new Set(days.flatMap((day) => day.stops.map(({ id }) => id)));
  for (const id of history.addedIds) {
    assert.ok(liveIds.has(id) || history.deletedIds.has(id), `stop ${id} was lost`);
  }
  for (const deletion of history.userVersions.filter((stop) => stop.isDeleted)) {
    const hasLaterEdit = history.userVersions.some(
      (stop) => stop.id === deletion.id && !stop.isDeleted && stop.modifiedAt > deletion.modifiedAt,
    );
    assert.ok(!liveIds.has(deletion.id) || hasLaterEdit, `deleted stop ${deletion.id} returned`);
  }
  const finalVersions = new Map(listStopRecords(first).map((stop) => [stop.id, stop]));
  for (const { id, modifiedAt } of history.userVersions) {
    assert.ok(finalVersions.get(id).modifiedAt >= modifiedAt, `stop ${id} lost a later edit`);
  }
}

const eventArbitrary = fc.record({
  deviceIndex: fc.nat(2),
  name: fc.oneof(
    { weight: 2, arbitrary: fc.constantFrom("addStop", "deleteStop") },
    { weight: 4, arbitrary: fc.constantFrom(...Object.keys(USER_EDITS)) },
    { weight: 1, arbitrary: fc.constantFrom("synchronize", "resolveRequests") },
    { weight: 4, arbitrary: fc.constantFrom(...Object.keys(OTHER_EVENTS)) },
  ),
  choice: fc.nat(999),
});

test(
  `three devices converge without losing or undeleting a stop in ${HISTORY_COUNT} histories`,
  () =>
    fc.assert(
      fc.asyncProperty(
        fc.array(fc.constantFrom(...CLOCK_SKEWS_MINUTES), { minLength: 3, maxLength: 3 }),
        fc.boolean(),
        fc.array(eventArbitrary, { maxLength: 40, size: "max" }),
        checkHistory,
      ),
      { seed: SEED, numRuns: HISTORY_COUNT, unbiased: true },
    ),
  HISTORY_COUNT * 300,
);
