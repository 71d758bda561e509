import { VAN_ID } from "../../../dev/scenarios/sampleProfile";
import { createDayFixture, createTestLocation } from "../../../dev/testing/createDayFixture";
import { createTestServices } from "../../../dev/testing/createTestServices";
import { getArrivalMinute } from "../../domain/day";
import { createLocationFromText } from "../../domain/location";
import { getPeriod } from "../../domain/periods";
import { loadReport } from "./loadReport";

let services, fakes, api, day;

beforeEach(async () => {
  ({ services, fakes, api } = await createTestServices({ scenario: "empty-subscriber" }));
  day = createDayFixture(services);
});

const getMinutes = (fixture) => fixture.getDay().stops.map(getArrivalMinute);

describe("adding", () => {
  test("Home, A, Home gives two legs", async () => {
    await day.addStops("Home", "A", "Home");
    expect(day.getDay().legs.map((leg) => leg.distanceTenths)).toEqual([62, 62]);
  });

  test("the same location twice gives a ready 0.0 mi leg without a request", async () => {
    await day.addStops("A", "A");
    expect(day.getLeg(0)).toMatchObject({ status: "ready", distanceTenths: 0 });
    expect(day.getDay().deductionCents).toBe(0);
    expect(api.getRequestBodies("/routes")).toEqual([]);
  });

  test("a stop at 12:00 lands between 09:00 and 15:00, and both legs are routed", async () => {
    await day.addStopAt("A", 9);
    await day.addStopAt("B", 15);
    await day.addStopAt("X", 12);
    await services.legResolver.resolvePendingLegs();
    expect(day.getLabels()).toEqual(["A", "X", "B"]);
    expect(day.getDay().legs.map((leg) => leg.status)).toEqual(["ready", "ready"]);
  });

  test("the same id twice adds one stop", async () => {
    const input = { ...day.key, id: "tap", location: createTestLocation("A") };
    await Promise.all([services.stops.add(input), services.stops.add(input)]);
    expect(day.getLabels()).toEqual(["A"]);
  });

  test("starting from the previous day's stop twice adds it once", async () => {
    const yesterday = createDayFixture(services, { date: "2026-12-14" });
    await yesterday.addStopAt("A", 23);
    await services.stops.startFromPreviousStop(day.key, yesterday.getStop(0));
    await services.stops.startFromPreviousStop(day.key, yesterday.getStop(0));
    expect(day.getLabels()).toEqual(["A"]);
  });

  test("a stop without a time is appended after one whose time is later than now", async () => {
    await day.addStopAt("A", 15);
    await day.addStops("B");
    expect(day.getLabels()).toEqual(["A", "B"]);
  });

  test("a past day's stops default to 09:00 and 09:30, as approximate times", async () => {
    const pastDay = createDayFixture(services, { date: "2026-07-04" });
    await pastDay.addStops("A", "B");
    expect(getMinutes(pastDay)).toEqual([540, 570]);
    expect(pastDay.getStop(1)).toMatchObject({ isTimeApproximate: true, utcOffsetMinutes: -300 });
  });

  test("a past day takes the rate of its own date", async () => {
    fakes.clock.setTime("2027-01-10T09:00:00-06:00");
    const pastDay = createDayFixture(services, { date: "2025-12-31" });
    await pastDay.addStops("A", "B");
    expect(pastDay.getDay()).toMatchObject({
      rateMills: 700,
      rateSource: "irs",
      deductionCents: 434,
    });
  });

  test("a day keeps its rate when the setting changes", async () => {
    await day.addStops("A");
    await services.rates.setCustomRate(500);
    await day.addStops("B");
    expect(day.getDay().rateMills).toBe(760);
  });

  test("a change of time zone changes no stop's date or displayed time", async () => {
    await day.addStops("A");
    fakes.clock.timeZone = "Pacific/Auckland";
    const relaunchedDay = createDayFixture((await createTestServices({ fakes })).services);
    expect(getMinutes(relaunchedDay)).toEqual([540]);
  });

  test("two vehicles on one date are separate days that a report adds up", async () => {
    const vanDay = createDayFixture(services, { vehicleId: VAN_ID });
    await day.addStops("A", "B");
    await vanDay.addStops("A", "B");
    await day.setMiles(0, 10);
    await vanDay.setMiles(0, 20);
    const period = getPeriod("week", day.key.date);
    expect((await loadReport(services.ledger, period, VAN_ID)).businessTenths).toBe(200);
    expect((await loadReport(services.ledger, period, null)).businessTenths).toBe(300);
  });

  test("a lapsed subscription refuses a stop for a vehicle that is not the default", async () => {
    fakes.billing.state = "lapsed";
    await services.subscription.refresh();
    await expect(
      createDayFixture(services, { vehicleId: VAN_ID }).addStops("A"),
    ).rejects.toMatchObject({ code: "readOnly" });
  });
});

describe("deleting", () => {
  test("offline, the merged leg is pending and the old miles are gone", async () => {
    await day.addStops("A", "B", "C");
    fakes.network.setConnected(false);
    await services.stops.delete(day.getStop(1));
    expect(day.getDay()).toMatchObject({
      legs: [{ status: "pending" }],
      businessTenths: 0,
      deductionCents: 0,
    });
  });

  test("a leg between two other stops keeps its miles, tag and note", async () => {
    await day.addStops("A", "B", "C", "D");
    await services.legs.edit(day.getLeg(2), {
      route: { manualTenths: 77 },
      tag: "personal",
      note: "Lunch",
    });
    await services.stops.delete(day.getStop(1));
    expect(day.getLeg(1)).toMatchObject({
      distanceTenths: 77,
      routeSource: "manual",
      tag: "personal",
      note: "Lunch",
    });
  });

  test("the merged leg takes the tag and note of the leg that arrived at its destination", async () => {
    await day.addStops("A", "B", "C");
    await services.legs.edit(day.getLeg(1), { tag: "personal", note: "Lunch" });
    await services.stops.delete(day.getStop(1));
    expect(day.getLeg(0)).toMatchObject({ tag: "personal", note: "Lunch" });
  });

  test("deleting an inserted stop makes the original leg ready again, offline too", async () => {
    await day.addStopAt("A", 9);
    await day.addStopAt("B", 15);
    await day.setMiles(0, 7.7);
    fakes.network.setConnected(false);
    await day.addStopAt("X", 12);
    await services.stops.delete(day.getStop(1));
    expect(day.getLeg(0)).toMatchObject({ status: "ready", distanceTenths: 77 });
  });

  test("undo makes the leg ready again, offline too", async () => {
    await day.addStops("A", "B");
    fakes.network.setConnected(false);
    await services.stops.restore(await services.stops.delete(day.getStop(1)));
    expect(day.getLeg(0)).toMatchObject({ status: "ready", distanceTenths: 62 });
  });

  test("a day ceases to exist with its last stop", async () => {
    await day.addStops("A");
    await services.stops.delete(day.getStop(0));
    expect((await services.ledger.loadMonths(["2026-12"])).days).toEqual([]);
  });
});

describe("changing a location", () => {
  const relocateStop = (index, label) =>
    services.stops.setLocation(day.getStop(index), createTestLocation(label));

  beforeEach(async () => {
    for (const [name, defaultTag, defaultNote] of [
      ["Gym", "personal", "Swim"],
      ["Depot", "business", "Pickup"],
    ])
      await services.places.add({ ...createTestLocation(name), name, defaultTag, defaultNote });
  });

  test("the leg takes the new place's tag and purpose in place of the old one's", async () => {
    await day.addStops("A", "Gym");
    await relocateStop(1, "Depot");
    expect(day.getLeg(0)).toMatchObject({ tag: "business", note: "Pickup" });
  });

  test("a tag and a purpose that the user set stay", async () => {
    await day.addStops("A", "Gym");
    await services.legs.edit(day.getLeg(0), { tag: "business", note: "Client" });
    await relocateStop(1, "B");
    await relocateStop(1, "Gym");
    expect(day.getLeg(0)).toMatchObject({ tag: "business", note: "Client" });
  });

  describe("after miles were typed for an address without a match", () => {
    beforeEach(async () => {
      await day.addStops("A");
      await services.stops.add({
        ...day.key,
        location: createLocationFromText("Quarry", "notFound"),
      });
      await day.setMiles(0, 30);
      await relocateStop(1, "B");
    });

    test("the miles stay when the address is corrected", () => {
      expect(day.getLeg(0)).toMatchObject({ distanceTenths: 300, routeSource: "manual" });
    });

    test("later miles apply again when the stop moves away and back", async () => {
      await day.setMiles(0, 25);
      await relocateStop(1, "C");
      await relocateStop(1, "B");
      expect(day.getLeg(0).distanceTenths).toBe(250);
    });

    test("the leg is routed again when the stop then moves elsewhere", async () => {
      await relocateStop(1, "C");
      await services.legResolver.resolvePendingLegs();
      expect(day.getLeg(0)).toMatchObject({ distanceTenths: 62, routeSource: "proposed" });
    });
  });
});

describe("reordering", () => {
  test("moving the third of A, B, A, B up gives A, A, B, B", async () => {
    await day.addStops("A", "B", "A", "B");
    await services.stops.move(day.getStop(2), 1);
    expect(day.getLabels()).toEqual(["A", "A", "B", "B"]);
  });

  test("the times keep their positions", async () => {
    await day.addStopAt("A", 9);
    await day.addStopAt("B", 15);
    await services.stops.move(day.getStop(1), 0);
    expect([day.getLabels(), getMinutes(day)]).toEqual([
      ["B", "A"],
      [540, 900],
    ]);
  });

  test("editing a time sorts the stops again", async () => {
    await day.addStops("A", "B", "C");
    await services.stops.setArrivalMinute(day.getStop(2), 8 * 60);
    expect(day.getLabels()).toEqual(["C", "A", "B"]);
  });
});

describe("parking and tolls", () => {
  const getTolls = () => day.getDay().legs.map((leg) => leg.tollsCents);

  beforeEach(async () => {
    await day.addStopAt("A", 9);
    await day.addStopAt("B", 11);
    await day.addStopAt("C", 13);
    await services.legs.edit(day.getLeg(0), { tollsCents: 200 });
    await services.legs.edit(day.getLeg(1), { tollsCents: 300 });
  });

  test("a merged leg has the tolls of both legs", async () => {
    await services.stops.delete(day.getStop(1));
    expect(getTolls()).toEqual([500]);
  });

  test("undo splits them again", async () => {
    await services.stops.restore(await services.stops.delete(day.getStop(1)));
    expect(getTolls()).toEqual([200, 300]);
  });

  test("a split leg counts them once", async () => {
    await day.addStopAt("X", 10);
    expect(getTolls()).toEqual([0, 200, 300]);
  });

  test("those of a stop that becomes first move to the first leg", async () => {
    await services.stops.move(day.getStop(1), 0);
    expect(getTolls()).toEqual([200, 300]);
  });

  test("those of a personal leg are not deducted", async () => {
    await services.legs.edit(day.getLeg(0), { tag: "personal" });
    expect(day.getDay().tollsCents).toBe(300);
  });
});
