import { parse } from "papaparse";

import { createDayFixture } from "../../dev/testing/createDayFixture";
import { createTestServices } from "../../dev/testing/createTestServices";
import { buildCsv } from "./csv";

let services, fakes, day;

beforeEach(async () => {
  ({ services, fakes } = await createTestServices({ scenario: "empty" }));
  day = createDayFixture(services, { date: "2026-06-30" });
  await day.addStops("A", "B");
});

const getCsv = () => buildCsv([day.getDay()], services.ledger.store.getState().profile.vehicles);
const getRows = () => parse(getCsv(), { header: true }).data;

test("has a byte-order mark, the header and quoted text", async () => {
  await services.stops.rename(day.getStop(0), "Office");
  expect(getCsv()).toBe(
    "\uFEFFdate,vehicle,from,to,miles,tag,note,rate,deduction\r\n" +
      '2026-06-30,"Subaru Outback","Office, A, Fairhaven, KS","B, Fairhaven, KS",6.2,business,"",0.725,4.50',
  );
});

test("the rows of three 3.0 mi legs at 0.725 sum to the day's 6.53", async () => {
  await day.addStops("C", "D");
  for (const index of [0, 1, 2]) await day.setMiles(index, 3);
  expect(getRows().map((row) => row.deduction)).toEqual(["2.18", "2.18", "2.17"]);
});

test("an unresolved leg has empty miles and 0.00", async () => {
  fakes.network.setConnected(false);
  await day.addStops("C");
  expect(getRows()[1]).toMatchObject({ miles: "", deduction: "0.00" });
});

test.each(["=1+1", "+1", "-1", "@SUM(A1)", "=1+\n1"])(
  "escapes %j in a note and in a name",
  async (text) => {
    await services.legs.edit(day.getLeg(0), { note: text });
    await services.stops.rename(day.getStop(0), text);
    expect(getRows()[0]).toMatchObject({ note: `'${text}`, from: `'${text}, A, Fairhaven, KS` });
  },
);

test.each(["Peña", "🚗", "a, b", 'the "big" one', "two\nlines"])(
  "keeps %j intact",
  async (note) => {
    await services.legs.edit(day.getLeg(0), { note });
    expect(getRows()[0].note).toBe(note);
  },
);
