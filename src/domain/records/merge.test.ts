import { mergeRecords } from "./merge";

function mergeBothWays(name, a, b) {
  return [
    mergeRecords({ [name]: [a] }, { [name]: [b] }, 0),
    mergeRecords({ [name]: [b] }, { [name]: [a] }, 0),
  ].map((merged) => merged[name][0]);
}

const version = { id: "a", modifiedAt: 1, deviceId: "x", revision: 0 };

test.each([
  ["the latest change wins", "stops", { modifiedAt: 2 }, {}],
  ["the device id breaks a tie", "stops", { deviceId: "y" }, {}],
  [
    "a route that the user set wins over a later proposal",
    "legRoutes",
    { isSetByUser: true, status: "ready" },
    { modifiedAt: 9, status: "ready" },
  ],
  [
    "a proposal wins over a later failure",
    "legRoutes",
    { status: "ready" },
    { modifiedAt: 9, status: "failed" },
  ],
  [
    "the latest sent period wins",
    "sentPeriods",
    { lastSentPeriodEnd: "2026-08-31" },
    { modifiedAt: 9, lastSentPeriodEnd: "2026-07-31" },
  ],
])("%s", (_title, name, winnerFields, loserFields) => {
  const winner = { ...version, ...winnerFields };
  expect(mergeBothWays(name, winner, { ...version, ...loserFields })).toEqual([winner, winner]);
});
