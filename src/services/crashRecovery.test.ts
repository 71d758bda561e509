import {
  createLocation,
  createSyncedDevices,
  SIMULATED_DATE,
  SimulatedDevice,
} from "../../dev/testing/SimulatedDevice";
import { createCommutingEdit, createRateEdit } from "../domain/edits/bulkEdits";

/** A synced log: "A B C" in December and "D E" in November, a van, and a place at A. */
async function createContext() {
  const [device, other] = await createSyncedDevices();
  await device.addStops(["D", "E"], "2026-11-02");
  const vanId = await device.services.vehicles.add("Van");
  const place = await device.services.places.add({ ...createLocation("A"), name: "A" });
  await device.synchronize();
  await other.synchronize();
  const day = (await device.listDays())[1];
  return { device, other, vanId, place, day, stop: day.stops[1], leg: day.legs[0] };
}

/** What the user can see, without the ids and versions that differ between attempts. */
async function describeLog(device) {
  const { vehicles, places, customRateMills, records } = device.profile;
  const days = (await device.listDays()).map((day) => ({
    date: day.date,
    vehicleName: vehicles.find(({ id }) => id === day.vehicleId)?.name,
    rateMills: day.rateMills,
    needsMergeReview: day.needsMergeReview,
    stops: day.stops.map((stop) => [stop.label, stop.arrivedAt, stop.addressStatus]),
    legs: day.legs.map((leg) => [
      leg.status,
      leg.distanceTenths,
      leg.tag,
      leg.note,
      leg.tollsCents,
    ]),
  }));
  return {
    days,
    vehicles: vehicles.map(({ name, archived, isDefault }) => [name, archived, isDefault]),
    places: places.map(({ name, isHome }) => [name, isHome]),
    customRateMills,
    answerCount: records.homeOfficeAnswers.length,
  };
}

const newStop = (device, date) => ({
  date,
  vehicleId: device.vehicleId,
  location: createLocation("N"),
});

/** `run` takes the services and the context. `prepare` runs first, without failures. */
const ATOMIC_ACTIONS = {
  "adding a stop": { run: ({ stops }, { device }) => stops.add(newStop(device, SIMULATED_DATE)) },
  "adding a month's first stop": {
    run: ({ stops }, { device }) => stops.add(newStop(device, "2025-03-03")),
  },
  "starting from the previous stop": {
    run: ({ stops }, { device, stop }) =>
      stops.startFromPreviousStop(newStop(device, "2026-12-15"), stop),
  },
  "deleting a stop": { run: ({ stops }, { stop }) => stops.delete(stop) },
  "undoing a deletion": {
    prepare: async ({ stops }, { stop }) => ({ deletion: await stops.delete(stop) }),
    run: ({ stops }, { deletion }) => stops.restore(deletion),
  },
  "reordering a stop": { run: ({ stops }, { stop }) => stops.move(stop, 0) },
  "editing a time": { run: ({ stops }, { stop }) => stops.setArrivalMinute(stop, 60) },
  "editing an address": {
    run: ({ stops }, { stop }) => stops.setLocation(stop, createLocation("N")),
  },
  "renaming a stop": { run: ({ stops }, { stop }) => stops.rename(stop, "Client") },
  "saving a leg": {
    run: ({ legs }, { leg }) =>
      legs.edit(leg, { tag: "personal", note: "Lunch", tollsCents: 250, route: { routeIndex: 1 } }),
  },
  "storing a route in a new month": {
    async prepare({ stops }, { device }) {
      await stops.add(newStop(device, "2025-03-03"));
      await stops.add({ ...newStop(device, "2025-03-03"), location: createLocation("O") });
    },
    run: (_, { device }) => device.routePendingLegs("2025-03-03"),
  },
  "confirming an address": {
    prepare: ({ stops }, { stop }) =>
      stops.setLocation(stop, { ...createLocation("B"), addressStatus: "unconfirmed" }),
    run: ({ stops }, { stop }) => stops.confirmAddress(stop),
  },
  "retrying a leg": {
    prepare: ({ stops }, { stop }) =>
      stops.setLocation(stop, {
        ...createLocation("N"),
        lat: null,
        lon: null,
        addressStatus: "notFound",
      }),
    run: ({ legs }, { leg }) => legs.retry(leg),
  },
  "using last time's miles": {
    prepare: ({ stops }, { stop }) => stops.setLocation(stop, createLocation("N")),
    run: ({ legs }, { leg }) => legs.reuseRoute(leg, leg),
  },
  "checking a combined day": {
    prepare: async ({ ledger }, { day }) =>
      void (await ledger.updateMonth("2026-12", () => ({
        mergeFlags: [{ id: day.id, isRaised: true }],
      }))),
    run: ({ days }, { day }) => days.confirmMerge(day),
  },
  "moving a day": { run: ({ days }, { day, vanId }) => days.move(day, vanId) },
  "adding a place": { run: ({ places }) => places.add({ ...createLocation("N"), name: "N" }) },
  "editing a place": { run: ({ places }, { place }) => places.edit(place.id, { name: "Office" }) },
  "deleting a place": { run: ({ places }, { place }) => places.delete(place.id) },
  "marking Home": { run: ({ places }, { place }) => places.setHome(place.id) },
  "answering the home-office question": {
    run: ({ places }) => places.setHomeOfficeAnswer(2026, true),
  },
  "adding a vehicle": { run: ({ vehicles }) => vehicles.add("Truck") },
  "renaming a vehicle": { run: ({ vehicles }, { vanId }) => vehicles.edit(vanId, { name: "Bus" }) },
  "archiving a vehicle": { run: ({ vehicles }, { vanId }) => vehicles.archive(vanId) },
  "setting the default vehicle": { run: ({ vehicles }, { vanId }) => vehicles.setDefault(vanId) },
  "setting the rate": { run: ({ rates }) => rates.setCustomRate(500) },
  onboarding: {
    prepare: async () => ({ device: await new SimulatedDevice("new").launch() }),
    run: ({ vehicles }) => vehicles.completeOnboarding("Car", 500),
  },
  "deleting all data": { run: ({ erase }) => erase.deleteAllData() },
};

async function synchronizeOrReject(_, { device }) {
  if ((await device.synchronize()).phase === "awaitingAnswer") await device.approveQuestion();
  if (device.status.phase !== "synced") throw new Error(`phase is ${device.status.phase}`);
}

/** Actions of several writes. Running one again finishes it. */
const RESUMABLE_ACTIONS = {
  "Apply to past days": {
    prepare: ({ rates }) => rates.setCustomRate(500),
    run: ({ bulkEdits }) => bulkEdits.apply(createRateEdit(), [2026]),
  },
  "retagging commutes": {
    async prepare({ places }, { place }) {
      await places.setHome(place.id);
      await places.setHomeOfficeAnswer(2026, false);
    },
    run: ({ bulkEdits }) => bulkEdits.apply(createCommutingEdit(), [2026]),
  },
  "repeating a day": { run: ({ days }, { day }) => days.repeat(day, ["2026-10-05", "2026-12-01"]) },
  "a sync in both directions": {
    async prepare(_, { device, other }) {
      await other.addStops(["F"], SIMULATED_DATE, 15);
      await other.addStops(["G", "H"], "2026-10-05");
      await other.services.rates.setCustomRate(500);
      await other.synchronize();
      await device.addStops(["I"], SIMULATED_DATE, 16);
    },
    run: synchronizeOrReject,
  },
  "a first upload": {
    async prepare() {
      const device = await new SimulatedDevice("new").onboard();
      await device.addStops(["A", "B"]);
      return { device };
    },
    run: synchronizeOrReject,
    changesOnlyICloud: true,
  },
  "a restore from iCloud": {
    prepare: async (_, { device }) => ({
      device: await new SimulatedDevice("new", device.cloud).launch(),
    }),
    run: synchronizeOrReject,
    // The profile arrives last, and the app shows the restore's progress until then.
    defersVehicles: true,
  },
  "a restore from a backup file": {
    prepare: async (_, { device }) => ({
      text: await device.exportBackup(),
      device: await new SimulatedDevice("new").launch(),
    }),
    run: (_, { device, text }) => device.restoreBackup(text),
  },
  "bringing back a deleted stop": {
    async prepare({ stops }, { device, stop }) {
      const text = await device.exportBackup();
      await stops.delete(stop);
      return { text };
    },
    run: (_, { device, text }) => device.restoreBackup(text, { undeletesRecords: true }),
  },
  "merging two vehicles": {
    async prepare(_, { device: previous }) {
      const device = await new SimulatedDevice("new", previous.cloud).onboard("My car");
      await device.addStops(["X", "Y"], SIMULATED_DATE, 15);
      await device.addStops(["X", "Y"], "2026-10-05");
      const sourceId = device.vehicleId;
      await device.synchronize();
      return { device, sourceId, targetId: previous.vehicleId };
    },
    run: ({ vehicleMerge }, { sourceId, targetId }) => vehicleMerge.answer(sourceId, targetId),
  },
};

/** Runs `action` while `isFailing(writeIndex)` fails storage writes, and then relaunches. */
async function runWithFailures(action, isFailing) {
  const context = await createContext();
  Object.assign(context, await action.prepare?.(context.device.services, context));
  const { device } = context;
  const before = await describeLog(device);
  let writeCount = 0;
  device.fakes.storage.beforeWrite = (key) => {
    if (isFailing(writeCount++)) throw new Error(`cannot write key ${key}`);
  };
  const isConfirmed = await action.run(device.services, context).then(
    () => true,
    () => false,
  );
  // Lets a sync that the action started run into the failures too.
  await new Promise((resolve) => setImmediate(resolve));
  device.fakes.storage.beforeWrite = () => {};
  await device.launch();
  return { context, device, before, isConfirmed, writeCount, after: await describeLog(device) };
}

/** Calls `checkOutcome` for a single failure, and for a stop of the process, at each write. */
async function forEachFailure(action, checkOutcome) {
  const {
    before,
    after: expected,
    writeCount,
    isConfirmed,
  } = await runWithFailures(action, () => false);
  expect(isConfirmed).toBe(true);
  expect(writeCount).toBeGreaterThan(0);
  if (!action.changesOnlyICloud) expect(expected).not.toEqual(before);

  for (let failingIndex = 0; failingIndex < writeCount; failingIndex += 1) {
    for (const isFailing of [(index) => index === failingIndex, (index) => index >= failingIndex]) {
      const outcome = await runWithFailures(action, isFailing);
      expect(await outcome.device.services.recovery.scanDocuments()).toEqual([]);
      if (outcome.isConfirmed) expect(outcome.after).toEqual(expected);
      await checkOutcome(outcome, expected);
      await expectICloudToMatch(outcome.device);
    }
  }
}

/** No failure may leave a stored change that sync never uploads. */
async function expectICloudToMatch(device) {
  await device.synchronize();
  const newPhone = await new SimulatedDevice("verifier", device.cloud).launch();
  if ((await newPhone.synchronize()).phase !== "noLog") await newPhone.approveQuestion();
  expect(await describeLog(newPhone)).toEqual(await describeLog(device));
}

test.each(Object.entries(ATOMIC_ACTIONS))(
  "%s is stored whole or not at all, whichever write fails",
  (_, action) =>
    forEachFailure(action, ({ before, after }, expected) => {
      expect([before, expected]).toContainEqual(after);
    }),
);

test.each(Object.entries(RESUMABLE_ACTIONS))(
  "%s leaves a valid log and can be finished, whichever write fails",
  (_, action) =>
    forEachFailure(action, async ({ context, device, after }, expected) => {
      if (!action.defersVehicles)
        expect(after.days.filter((day) => day.vehicleName === undefined)).toEqual([]);
      await action.run(device.services, context);
      expect(await describeLog(device)).toEqual(expected);
    }),
);
