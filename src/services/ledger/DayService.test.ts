import { VAN_ID } from "../../../dev/scenarios/sampleProfile";
import { createDayFixture } from "../../../dev/testing/createDayFixture";
import { createTestServices } from "../../../dev/testing/createTestServices";

let services, fakes, source;

async function addStopsAt(day, hoursByLabel) {
  for (const [label, hour] of hoursByLabel) await day.addStopAt(label, hour);
  await services.legResolver.resolvePendingLegs();
}

beforeEach(async () => {
  ({ services, fakes } = await createTestServices({ scenario: "empty-subscriber" }));
  source = createDayFixture(services);
  await addStopsAt(source, [
    ["H", 8],
    ["A", 9],
    ["B", 10],
    ["H", 11],
  ]);
  await services.legs.edit(source.getLeg(0), {
    route: { routeIndex: 2 },
    note: "Showing",
    tollsCents: 250,
  });
  await services.legs.edit(source.getLeg(2), { route: { manualTenths: 40 }, tag: "personal" });
});

describe("repeat", () => {
  const date = "2026-06-30";

  test("copies stops, routes, tags and purposes without a request", async () => {
    fakes.network.setConnected(false);
    await services.days.repeat(source.getDay(), [date]);
    expect(createDayFixture(services, { date }).getDay().legs).toMatchObject([
      { distanceTenths: 99, routeSource: "chosen", note: "Showing" },
      { distanceTenths: 62, routeSource: "proposed", tag: "business" },
      { distanceTenths: 40, routeSource: "manual", tag: "personal" },
    ]);
  });

  test("copies the typed miles of a round trip between two stops at one location", async () => {
    await source.addStops("H");
    await source.setMiles(3, 12);
    await services.days.repeat(source.getDay(), [date]);
    expect(createDayFixture(services, { date }).getLeg(3).distanceTenths).toBe(120);
  });

  test("uses each date's own rate and leaves out tolls", async () => {
    await services.days.repeat(source.getDay(), [date, "2026-07-01"]);
    expect((await services.ledger.loadMonths(["2026-06", "2026-07"])).days).toMatchObject([
      { rateMills: 725, tollsCents: 0 },
      { rateMills: 760, tollsCents: 0 },
    ]);
  });

  test("copies the geometry into the other month", async () => {
    await services.days.repeat(source.getDay(), [date]);
    const geometry = await services.legs.loadGeometry(
      createDayFixture(services, { date }).getLeg(0),
    );
    expect(geometry.polylines).toHaveLength(3);
  });

  test("onto the same date twice adds nothing the second time", async () => {
    await services.days.repeat(source.getDay(), [date, date]);
    expect(createDayFixture(services, { date }).getLabels()).toEqual(["H", "A", "B", "H"]);
  });

  test.each([
    [
      "the same stops at later times",
      [
        ["H", 13],
        ["A", 14],
        ["B", 15],
        ["H", 16],
      ],
    ],
    ["only the middle stop, later", [["A", 14]]],
    ["only the last errand, earlier", [["B", 6]]],
    ["only the first stop", [["H", 7]]],
    [
      "both ends, later",
      [
        ["H", 14],
        ["H", 18],
      ],
    ],
  ])("onto a day with %s keeps the order and doubles no stop", async (_title, existingStops) => {
    const target = createDayFixture(services, { date });
    await addStopsAt(target, existingStops);
    await services.days.repeat(source.getDay(), [date]);
    expect(target.getLabels()).toEqual(["H", "A", "B", "H"]);
  });

  test("the preview equals the result and stores nothing", async () => {
    const target = createDayFixture(services, { date });
    await addStopsAt(target, [["A", 9]]);
    const { after } = await services.days.previewRepeat(source.getDay(), date);
    expect(target.getLabels()).toEqual(["A"]);
    await services.days.repeat(source.getDay(), [date]);
    expect(target.getDay().deductionCents).toBe(after.deductionCents);
  });
});

describe("move", () => {
  let target;
  beforeEach(() => {
    target = createDayFixture(services, { vehicleId: VAN_ID });
  });

  test("keeps the miles, the deduction and the tolls", async () => {
    const { businessTenths, personalTenths, deductionCents } = source.getDay();
    await services.days.move(source.getDay(), VAN_ID);
    expect(source.getLabels()).toEqual([]);
    expect(target.getDay()).toMatchObject({
      businessTenths,
      personalTenths,
      deductionCents,
      tollsCents: 250,
    });
  });

  test("to a vehicle that a lapse has made read-only is refused", async () => {
    fakes.billing.state = "lapsed";
    await services.subscription.refresh();
    await expect(services.days.move(source.getDay(), VAN_ID)).rejects.toMatchObject({
      code: "readOnly",
    });
  });

  test("onto a day that has the same visits doubles no stop and keeps the tolls", async () => {
    await addStopsAt(target, [
      ["H", 8],
      ["A", 9.25],
    ]);
    await services.days.move(source.getDay(), VAN_ID);
    expect(target.getLabels()).toEqual(["H", "A", "B", "H"]);
    expect(target.getDay().tollsCents).toBe(250);
  });

  test("onto a day with a later trip keeps both trips", async () => {
    await addStopsAt(target, [
      ["H", 14],
      ["A", 15],
      ["H", 16],
    ]);
    await services.days.move(source.getDay(), VAN_ID);
    expect(target.getLabels()).toEqual(["H", "A", "B", "H", "A", "H"]);
    expect(target.getLeg(2)).toMatchObject({ distanceTenths: 40, tag: "personal" });
  });
});
