import { IRS_RATE_TABLE } from "../../../contract/irsRates";
import { createDayFixture } from "../../../dev/testing/createDayFixture";
import { createTestServices } from "../../../dev/testing/createTestServices";

const NEXT_TABLE = {
  confirmedThroughYear: 2027,
  rates: [...IRS_RATE_TABLE.rates, { effectiveDate: "2027-01-01", rateMills: 999 }],
};

test("a fetched table prices new days after an offline relaunch", async () => {
  const { services, fakes, api } = await createTestServices({ scenario: "empty" });
  api.setIrsRateTable(NEXT_TABLE);
  await services.rates.refreshIrsRates();
  await services.rates.refreshIrsRates();

  fakes.network.setConnected(false);
  const day = createDayFixture((await createTestServices({ fakes })).services, {
    date: "2027-01-04",
  });
  await day.addStops("A");
  expect(day.getDay()).toMatchObject({ rateMills: 999, rateSource: "irs" });
});

test("an outdated table from the server is ignored", async () => {
  const { services, api } = await createTestServices({ scenario: "empty" });
  api.setIrsRateTable({ confirmedThroughYear: 2026, rates: IRS_RATE_TABLE.rates.slice(0, -1) });
  await services.rates.refreshIrsRates();
  expect(services.ledger.store.getState().irsRates).toEqual(IRS_RATE_TABLE);
});
