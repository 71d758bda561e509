import { createTestServices } from "../../../dev/testing/createTestServices";

const FROM = { lat: 38.1, lon: -98 };
const TO = { lat: 38.2, lon: -98 };

let services, fakes, api;

beforeEach(async () => {
  ({ services, fakes, api } = await createTestServices({ scenario: "empty" }));
});

test.each([
  [400, "rejected", 1],
  [422, "rejected", 1],
  [429, "temporary", 1],
  [503, "temporary", 2],
  ["disconnect", "temporary", 2],
])("the failure %j is %s after %i requests", async (failure, status, requestCount) => {
  api.setFailure("/routes", failure);
  expect(await services.api.getRoutes(FROM, TO)).toMatchObject({ status });
  expect(api.getRequestBodies("/routes")).toHaveLength(requestCount);
});

test("the timeout is 15 s", () => {
  expect(fakes.httpClient.defaults.timeout).toBe(15_000);
});

test("a timeout is temporary", async () => {
  api.setFailure("/routes", "hang");
  fakes.httpClient.defaults.timeout = 50;
  expect(await services.api.getRoutes(FROM, TO)).toEqual({ status: "temporary" });
});

test("sends no request while offline", async () => {
  fakes.network.setConnected(false);
  expect(await services.api.getRoutes(FROM, TO)).toEqual({ status: "offline" });
  expect(api.getRequestBodies("/routes")).toEqual([]);
});

test("rounds the proximity of a geocode request to 0.1°", async () => {
  await services.api.geocode("100 main st", { lat: 38.2749, lon: -98.0612 });
  expect(api.getRequestBodies("/geocode")).toEqual([
    { query: "100 main st", proximity: { lat: 38.3, lon: -98.1 } },
  ]);
});
