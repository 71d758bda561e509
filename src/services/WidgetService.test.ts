import { CAR_ID, createSamplePlace, VAN_ID } from "../../dev/scenarios/sampleProfile";
import { createTestServices } from "../../dev/testing/createTestServices";
import { createLocationFromPlace } from "../domain/location";

const ZERO_VALUES = {
  businessMiles: "0.0",
  totalMiles: "0.0",
  stopCount: 0,
  unresolvedLegCount: 0,
};

async function addLeg(
  { stops, legResolver },
  { from = "office", date = "2026-12-15", vehicleId = CAR_ID } = {},
) {
  for (const landmarkId of [from, "bank"]) {
    await stops.add({
      date,
      vehicleId,
      location: createLocationFromPlace(createSamplePlace(landmarkId)),
    });
  }
  await legResolver.resolvePendingLegs();
}

const createDevice = () => createTestServices({ scenario: "empty-subscriber" });

test("sums today's business miles, total miles and stops over all vehicles", async () => {
  const { fakes, services } = await createDevice();

  await addLeg(services);
  await addLeg(services, { from: "home", vehicleId: VAN_ID });

  expect(fakes.widget.getValues()).toEqual({
    businessMiles: "6.2",
    totalMiles: "12.4",
    stopCount: 4,
    unresolvedLegCount: 0,
  });
});

test("counts a pending leg until it resolves", async () => {
  const { fakes, services } = await createDevice();
  fakes.network.setConnected(false);
  await addLeg(services);
  expect(fakes.widget.getValues()).toMatchObject({ businessMiles: "0.0", unresolvedLegCount: 1 });

  fakes.network.setConnected(true);
  await services.legResolver.resolvePendingLegs();

  expect(fakes.widget.getValues()).toMatchObject({ businessMiles: "6.2", unresolvedLegCount: 0 });
});

test.each([
  ["2026-12-15", "2026-12-16T00:00:00-06:00"],
  ["2026-03-08", "2026-03-09T00:00:00-05:00"],
  ["2026-11-01", "2026-11-02T00:00:00-06:00"],
])("resets at the local midnight after %s without the app", async (date, midnight) => {
  const { fakes, services, stopServices } = await createDevice();
  fakes.clock.setTime(`${date}T07:00:00Z`);
  await addLeg(services, { date });
  stopServices();

  fakes.clock.setTime(midnight);
  expect(fakes.widget.getValues()).toEqual(ZERO_VALUES);
  fakes.clock.advanceMinutes(-1);
  expect(fakes.widget.getValues().businessMiles).toBe("6.2");
});

test("does not reload for an edit to another day", async () => {
  const { fakes, services } = await createDevice();
  const setTimeline = jest.spyOn(fakes.widget, "setTimeline");

  await addLeg(services, { date: "2026-12-14" });

  expect(setTimeline).not.toHaveBeenCalled();
});

test("keeps its values through a launch that cannot read storage", async () => {
  const { fakes, services } = await createDevice();
  await addLeg(services);
  fakes.storage.beforeRead = () => {
    throw new Error("storage is locked");
  };

  await createTestServices({ fakes });

  expect(fakes.widget.getValues().businessMiles).toBe("6.2");
});

test("shows zeros after Delete all data", async () => {
  const { fakes, services } = await createDevice();
  await addLeg(services);

  await services.erase.deleteAllData();

  expect(fakes.widget.getValues()).toEqual(ZERO_VALUES);
});
