import { createDayFixture, createTestLocation } from "../../../dev/testing/createDayFixture";
import { createTestServices } from "../../../dev/testing/createTestServices";
import { createCommutingEdit, createPlaceEdit, createRateEdit } from "../../domain/edits/bulkEdits";
import { createLocationFromPlace } from "../../domain/location";

let services, fakes, day;

beforeEach(async () => {
  ({ services, fakes } = await createTestServices({ scenario: "empty" }));
  day = createDayFixture(services);
});

const addPlace = (name, fields = {}) =>
  services.places.add({ ...createTestLocation(name), name, ...fields });
const getTags = () => day.getDay().legs.map((leg) => leg.tag);

describe("applying a rate", () => {
  let lastYearDay;

  beforeEach(async () => {
    lastYearDay = createDayFixture(services, { date: "2025-03-03" });
    for (const fixture of [lastYearDay, day]) {
      await fixture.addStops("A", "B");
      await fixture.setMiles(0, 10);
    }
    await services.rates.setCustomRate(500);
  });

  test("the preview lists each year's days and change in dollars", async () => {
    expect((await services.bulkEdits.preview(createRateEdit())).years).toMatchObject([
      { year: 2026, dayCount: 1, changeCents: -260 },
      { year: 2025, dayCount: 1, changeCents: -200 },
    ]);
  });

  test("the preview marks a year whose IRS rate is not confirmed as an estimate", async () => {
    await createDayFixture(services, { date: "2027-01-04" }).addStops("A", "B");
    await createDayFixture(services, { date: "2026-03-02" }).addStops("A", "B");
    await services.rates.setCustomRate(null);
    expect((await services.bulkEdits.preview(createRateEdit())).years).toMatchObject([
      { year: 2027, isEstimate: true },
      { year: 2026, isEstimate: false },
    ]);
  });

  test("changes only the selected years", async () => {
    await services.bulkEdits.apply(createRateEdit(), [2026]);
    expect([day.getDay().deductionCents, lastYearDay.getDay().deductionCents]).toEqual([500, 700]);
  });
});

describe("commuting", () => {
  async function markHome(isMainPlaceOfBusiness) {
    await services.places.setHome((await addPlace("Home")).id);
    await services.places.setHomeOfficeAnswer(2026, isMainPlaceOfBusiness);
  }

  test("new legs from and to Home are personal commutes", async () => {
    await markHome(false);
    await day.addStops("Home", "A", "B", "Home");
    expect(day.getDay().legs.map((leg) => leg.isCommute)).toEqual([true, false, true]);
  });

  test("they are business when home is the main place of business", async () => {
    await markHome(true);
    await day.addStops("Home", "A", "Home");
    expect(getTags()).toEqual(["business", "business"]);
  });

  test("a day added for a year before the first answer follows that answer", async () => {
    await markHome(false);
    const lastYearDay = createDayFixture(services, { date: "2025-03-03" });
    await lastYearDay.addStops("Home", "A");
    expect(lastYearDay.getLeg(0).isCommute).toBe(true);
  });

  test("a leg that is rebuilt from Home becomes a commute", async () => {
    await markHome(false);
    await day.addStops("Home", "A", "B");
    await services.stops.delete(day.getStop(1));
    expect(getTags()).toEqual(["personal"]);
  });

  test("a commute can be tagged business by hand", async () => {
    await markHome(false);
    await day.addStops("Home", "A");
    await services.legs.edit(day.getLeg(0), { tag: "business" });
    expect(day.getLeg(0)).toMatchObject({ tag: "business", isCommute: false });
  });

  test("marking Home changes no logged leg until the edit is applied", async () => {
    await day.addStops("Home", "A", "Home");
    await markHome(false);
    expect(getTags()).toEqual(["business", "business"]);
    expect((await services.bulkEdits.preview(createCommutingEdit())).years).toMatchObject([
      { retaggedLegCount: 2, changeCents: -942 },
    ]);
  });

  test("retagging leaves a leg that was tagged by hand", async () => {
    await day.addStops("Home", "A", "Home");
    await services.legs.edit(day.getLeg(0), { tag: "personal" });
    await services.legs.edit(day.getLeg(0), { tag: "business" });
    await markHome(false);
    await services.bulkEdits.apply(createCommutingEdit(), [2026]);
    expect(getTags()).toEqual(["business", "personal"]);
  });

  test("changing the first answer offers to retag the years before it", async () => {
    await markHome(false);
    await createDayFixture(services, { date: "2025-03-03" }).addStops("Home", "A");
    await services.places.setHomeOfficeAnswer(2026, true);
    expect((await services.bulkEdits.preview(createCommutingEdit())).years).toMatchObject([
      { year: 2025, retaggedLegCount: 1 },
    ]);
  });

  test("a repeated day keeps its commutes from an earlier home", async () => {
    await markHome(false);
    await day.addStops("Home", "A");
    await services.places.setHome((await addPlace("New home")).id);
    await services.days.repeat(day.getDay(), ["2026-03-02"]);
    expect(createDayFixture(services, { date: "2026-03-02" }).getLeg(0).isCommute).toBe(true);
  });

  test("after a move, the commutes from the earlier home stay", async () => {
    await markHome(false);
    await day.addStops("Home", "A");
    await services.places.setHome((await addPlace("New home")).id);
    expect((await services.bulkEdits.preview(createCommutingEdit())).years).toEqual([]);
  });
});

describe("a place", () => {
  let place;

  beforeEach(async () => {
    place = await addPlace("Gym", { defaultTag: "personal", defaultNote: "Swim" });
    await day.addStops("A");
    await services.stops.add({ ...day.key, location: createLocationFromPlace(place) });
  });

  test("gives its default tag and purpose to a leg that arrives there", () => {
    expect(day.getLeg(0)).toMatchObject({ tag: "personal", note: "Swim", isTagSetByHand: false });
  });

  test("does not give them to a leg to another place at the same address", async () => {
    fakes.clock.advanceMinutes(1);
    const clinic = await addPlace("Clinic", {
      ...createTestLocation("Gym"),
      defaultNote: "Sales call",
    });
    await day.addStops("B");
    await services.stops.add({ ...day.key, location: createLocationFromPlace(clinic) });
    expect(day.getLeg(2)).toMatchObject({ tag: "business", note: "Sales call" });
  });

  test("changes logged stops only when its edit is applied", async () => {
    const renamedPlace = await services.places.edit(place.id, { name: "Pool" });
    expect(day.getLabels()).toEqual(["A", "Gym"]);
    await services.bulkEdits.apply(createPlaceEdit(renamedPlace), [2026]);
    expect(day.getLabels()).toEqual(["A", "Pool"]);
  });
});
