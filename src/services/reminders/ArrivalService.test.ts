import { CAR_ID, createSamplePlace, VAN_ID } from "../../../dev/scenarios/sampleProfile";
import { createTestServices } from "../../../dev/testing/createTestServices";
import { getArrivalMinute } from "../../domain/day";
import { createLocationFromPlace } from "../../domain/location";

const DATE = "2026-12-15";

function createArrival(landmarkId, isoTime = `${DATE}T08:30:00-06:00`) {
  const placeId = createSamplePlace(landmarkId).id;
  return { type: "arrival", placeId, arrivedAt: Date.parse(isoTime), utcOffsetMinutes: -360 };
}

async function createDevice() {
  const { fakes, services } = await createTestServices({ scenario: "empty-subscriber" });
  const addStop = (landmarkId, minuteOfDay, vehicleId = CAR_ID) =>
    services.stops.add({
      date: DATE,
      vehicleId,
      minuteOfDay,
      location: createLocationFromPlace(createSamplePlace(landmarkId)),
    });
  const getStops = async () =>
    (await services.ledger.getMonth("2026-12")).days.flatMap((day) => day.stops);
  const getLabels = async () => (await getStops()).map((stop) => stop.label);
  return { fakes, services, arrivals: services.arrivals, addStop, getStops, getLabels };
}

test("adds one stop for two taps", async () => {
  const { arrivals, getLabels } = await createDevice();

  await Promise.all([
    arrivals.addStop(createArrival("office")),
    arrivals.addStop(createArrival("office")),
  ]);

  expect(await getLabels()).toEqual(["Office"]);
});

test("uses the arrival's date and time, not the tap's", async () => {
  const { arrivals, getStops } = await createDevice();

  await arrivals.addStop(createArrival("office", "2026-12-14T23:50:00-06:00"));

  const [stop] = await getStops();
  expect([stop.date, getArrivalMinute(stop)]).toEqual(["2026-12-14", 23 * 60 + 50]);
});

test("inserts the stop before a later one", async () => {
  const { addStop, arrivals, getLabels } = await createDevice();
  await addStop("signShop", 8 * 60 + 55);

  await arrivals.addStop(createArrival("office"));

  expect(await getLabels()).toEqual(["Office", "Sign shop"]);
});

test("adds to the vehicle in use that day", async () => {
  const { addStop, arrivals } = await createDevice();
  await addStop("home", 8 * 60, VAN_ID);

  expect(await arrivals.addStop(createArrival("office"))).toEqual({
    date: DATE,
    vehicleId: VAN_ID,
  });
});

test("adds to the default vehicle when the one in use is read-only", async () => {
  const { addStop, arrivals, fakes, services } = await createDevice();
  await addStop("home", 8 * 60, VAN_ID);
  fakes.billing.state = "lapsed";
  await services.subscription.refresh();

  expect(await arrivals.addStop(createArrival("office"))).toEqual({
    date: DATE,
    vehicleId: CAR_ID,
  });
});

test("adds nothing for a visit that was logged by hand", async () => {
  const { addStop, arrivals, getLabels } = await createDevice();
  await addStop("office", 8 * 60 + 33);

  await arrivals.addStop(createArrival("office"));

  expect(await getLabels()).toEqual(["Office"]);
});

test("adds a quick return to a place after another stop", async () => {
  const { addStop, arrivals, getLabels } = await createDevice();
  await addStop("office", 8 * 60 + 22);
  await addStop("signShop", 8 * 60 + 26);

  await arrivals.addStop(createArrival("office"));

  expect(await getLabels()).toEqual(["Office", "Sign shop", "Office"]);
});

test("rejects with notFound for a deleted place", async () => {
  const { arrivals, services } = await createDevice();
  await services.places.delete(createSamplePlace("office").id);

  await expect(arrivals.addStop(createArrival("office"))).rejects.toMatchObject({
    code: "notFound",
  });
});
