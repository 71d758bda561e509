import fc from "fast-check";

import { createDayFixture } from "../../../dev/testing/createDayFixture";
import { createTestServices } from "../../../dev/testing/createTestServices";
import { getArrivalMinute } from "../../domain/day";
import { sumBy } from "../../domain/money";

const MONTH_KEY = "ledger/month/2026-12";

let services, fakes, day;

beforeEach(async () => {
  ({ services, fakes } = await createTestServices({ scenario: "empty" }));
  day = createDayFixture(services);
});

function throwError() {
  throw new Error("storage failure");
}

test("a day is the same after a relaunch", async () => {
  await day.addStops("A", "B");
  const relaunched = await createTestServices({ fakes });
  expect(createDayFixture(relaunched.services).getDay()).toEqual(day.getDay());
});

test("a failed write rejects and changes nothing in memory", async () => {
  await day.addStops("A");
  fakes.storage.beforeWrite = throwError;
  await expect(day.addStopAt("B", 10)).rejects.toMatchObject({ code: "writeFailed" });
  expect(day.getLabels()).toEqual(["A"]);
});

test("concurrent edits are all stored", async () => {
  await Promise.all([day.addStopAt("A", 9), day.addStopAt("B", 10), day.addStopAt("C", 11)]);
  expect(day.getLabels()).toEqual(["A", "B", "C"]);
});

test("a failed read at launch is reported and retried, never taken for an empty log", async () => {
  fakes.storage.beforeRead = throwError;
  const { ledger } = (await createTestServices({ fakes })).services;
  expect(ledger.store.getState().status).toBe("unreadable");
  fakes.storage.beforeRead = () => {};
  expect((await ledger.load()).profile.vehicles).toHaveLength(1);
});

test.each([
  ["damaged", '{"schemaVersion":1,"revi'],
  ["newerVersion", '{"schemaVersion":2}'],
])("a %s month is never overwritten", async (code, json) => {
  fakes.storage.items.set(MONTH_KEY, json);
  const relaunched = await createTestServices({ fakes });
  await expect(createDayFixture(relaunched.services).addStops("A")).rejects.toMatchObject({ code });
  expect(fakes.storage.items.get(MONTH_KEY)).toBe(json);
});

test("a damaged geometry document costs no miles", async () => {
  fakes.storage.items.set("ledger/geometry/2026-12", "{");
  await day.addStops("A", "B");
  expect(day.getDay().businessTenths).toBe(62);
});

test("an invalid record is refused before it can damage its month", async () => {
  await day.addStops("A", "B");
  const json = fakes.storage.items.get(MONTH_KEY);
  await expect(services.legs.edit(day.getLeg(0), { note: "x".repeat(121) })).rejects.toThrow();
  expect(fakes.storage.items.get(MONTH_KEY)).toBe(json);
});

test("an edit keeps the identity of the other legs", async () => {
  await day.addStops("A", "B", "C");
  const otherLeg = day.getLeg(1);
  await services.legs.edit(day.getLeg(0), { tag: "personal" });
  expect(day.getLeg(1)).toBe(otherLeg);
});

test("random edits keep legs = stops − 1, time order and totals = the sum of the legs", async () => {
  fakes.network.setConnected(false);
  const editArbitrary = fc.record({
    kind: fc.constantFrom(
      "append",
      "append",
      "insert",
      "delete",
      "undo",
      "move",
      "time",
      "tag",
      "miles",
    ),
    index: fc.nat(20),
    value: fc.nat(23),
  });

  const property = fc.asyncProperty(
    fc.array(editArbitrary, { minLength: 10, maxLength: 40 }),
    async (edits) => {
      const { ledger, stops, legs } = services;
      for (const stop of (await ledger.getMonth("2026-12")).days[0]?.stops ?? [])
        await stops.delete(stop);
      await day.addStopAt("A", 9);
      await day.addStopAt("B", 9);
      const deletions = [];

      for (const { kind, index, value } of edits) {
        const stopCount = day.getDay().stops.length;
        const stop = day.getStop(index % stopCount);
        const legIndex = index % (stopCount - 1);
        const label = "ABCD"[value % 4];
        if (kind === "append") await day.addStops(label);
        if (kind === "insert") await day.addStopAt(label, value);
        if (kind === "delete" && stopCount > 2) deletions.push(await stops.delete(stop));
        if (kind === "undo" && deletions.length > 0) await stops.restore(deletions.pop());
        if (kind === "time") await stops.setArrivalMinute(stop, value * 60);
        if (kind === "tag")
          await legs.edit(day.getLeg(legIndex), { tag: value % 2 ? "business" : "personal" });
        if (kind === "miles") await day.setMiles(legIndex, 0.1 + value * 1.3);
        if (kind === "move") {
          await stops.move(stop, value % stopCount);
          expect(day.getStop(value % stopCount).id).toBe(stop.id);
        }

        const result = day.getDay();
        const minutes = result.stops.map(getArrivalMinute);
        const sumTenths = (tag) =>
          sumBy(result.legs, (leg) => (leg.tag === tag ? leg.distanceTenths : 0));
        expect(result.legs.map((leg) => [leg.from.id, leg.to.id])).toEqual(
          result.stops.slice(1).map(({ id }, stopIndex) => [result.stops[stopIndex].id, id]),
        );
        expect(minutes).toEqual([...minutes].sort((a, b) => a - b));
        expect([result.businessTenths, result.personalTenths]).toEqual([
          sumTenths("business"),
          sumTenths("personal"),
        ]);
        expect(result.deductionCents).toBe(Math.round((sumTenths("business") * 760) / 100));
      }
    },
  );
  await fc.assert(property, { seed: 1, numRuns: 50 });
});
