import { createDayFixture } from "../../dev/testing/createDayFixture";
import { createTestServices } from "../../dev/testing/createTestServices";
import { findPreviousStop, listRecentPurposes, rankNextStops } from "./suggestions";

let services, fakes, yesterday, today;

beforeEach(async () => {
  ({ services, fakes } = await createTestServices({ scenario: "empty-subscriber" }));
  fakes.network.setConnected(false);
  yesterday = createDayFixture(services, { date: "2026-12-14" });
  today = createDayFixture(services);
});

function rankLabels(lastStop) {
  const { places } = services.ledger.store.getState().profile;
  return rankNextStops([yesterday.getDay()], places, lastStop).map(({ label }) => label);
}

test("an empty day offers Home first", async () => {
  await yesterday.addStops("A", "B", "A");
  expect(rankLabels(undefined)[0]).toBe("Home");
});

test("the usual next stop ranks above a location that is visited more often", async () => {
  await yesterday.addStops("C", "D", "C", "D", "C", "A", "B", "A", "B");
  await today.addStops("A");
  expect(rankLabels(today.getStop(0)).slice(0, 2)).toEqual(["B", "C"]);
});

test("neither the last stop nor an address visited once is suggested", async () => {
  await yesterday.addStops("A", "B", "A");
  expect(
    rankLabels(yesterday.getStop(2)).filter((label) => label === "A" || label === "B"),
  ).toEqual([]);
});

test("purposes for the same destination come before later ones", async () => {
  await yesterday.addStops("A", "B", "C");
  await services.legs.edit(yesterday.getLeg(0), { note: "Showing" });
  await services.legs.edit(yesterday.getLeg(1), { note: "Closing" });
  expect(listRecentPurposes([yesterday.getDay()], yesterday.getStop(1))).toEqual([
    "Showing",
    "Closing",
  ]);
});

test.each([
  ["2026-12-15T04:59:00-06:00", "A"],
  ["2026-12-15T05:00:00-06:00", undefined],
])("at %s, the previous stop of 23:00 is %s", async (isoTime, expectedLabel) => {
  await yesterday.addStopAt("A", 23);
  expect(findPreviousStop([yesterday.getDay()], today.key, Date.parse(isoTime))?.label).toBe(
    expectedLabel,
  );
});

test("a pending leg can take the miles of an earlier month's leg", async () => {
  const earlierDay = createDayFixture(services, { date: "2026-03-02" });
  await earlierDay.addStops("A", "B");
  await earlierDay.setMiles(0, 7.7);
  await today.addStops("A", "B");
  await services.legs.reuseRoute(
    today.getLeg(0),
    await services.legs.findEarlierLeg(today.getLeg(0)),
  );
  expect(today.getLeg(0)).toMatchObject({ status: "ready", distanceTenths: 77 });
});
