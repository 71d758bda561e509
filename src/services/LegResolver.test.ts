import { createDayFixture, createTestLocation } from "../../dev/testing/createDayFixture";
import { createTestServices } from "../../dev/testing/createTestServices";
import { createLocationFromText } from "../domain/location";

let services, fakes, api, day;

beforeEach(async () => {
  ({ services, fakes, api } = await createTestServices({ scenario: "empty" }));
  day = createDayFixture(services);
});

const resolvePendingLegs = () => services.legResolver.resolvePendingLegs();

async function activateApp() {
  fakes.appLifecycle.emitForeground();
  await resolvePendingLegs();
}

/** Adds A and B, runs `edit` while their route request is unanswered, then lets the response arrive. */
async function editDuringRequest(edit) {
  api.holdResponses("/routes");
  await day.addStopAt("A", 9);
  await day.addStopAt("B", 10);
  while (api.getRequestBodies("/routes").length === 0)
    await new Promise((resolve) => setTimeout(resolve, 5));
  await edit();
  api.releaseResponses("/routes");
  await resolvePendingLegs();
}

async function addTextOffline(...addresses) {
  fakes.network.setConnected(false);
  for (const address of addresses)
    await services.stops.add({ ...day.key, location: createLocationFromText(address, "pending") });
}

async function reconnectNetwork() {
  fakes.network.setConnected(true);
  await resolvePendingLegs();
}

test("proposes the shortest route and stores all three", async () => {
  await day.addStops("A", "B");
  expect(day.getLeg(0)).toMatchObject({
    distanceTenths: 62,
    routeSource: "proposed",
    alternatives: { length: 3 },
  });
  expect(api.getRequestBodies("/routes")).toHaveLength(1);
});

test("discards a route response when its stop was deleted", async () => {
  await editDuringRequest(() => services.stops.delete(day.getStop(1)));
  expect((await services.ledger.getMonth("2026-12")).records.legRoutes).toEqual([]);
});

test("discards a route response when miles were typed", async () => {
  await editDuringRequest(() => day.setMiles(0, 3));
  expect(day.getLeg(0)).toMatchObject({ distanceTenths: 30, routeSource: "manual" });
});

test("discards a route response when the leg's endpoints changed", async () => {
  await editDuringRequest(() =>
    services.stops.setLocation(day.getStop(1), createTestLocation("C")),
  );
  expect((await services.ledger.getMonth("2026-12")).records.legRoutes).toHaveLength(1);
  expect(api.getRequestBodies("/routes")).toHaveLength(2);
});

test("a 422 fails the leg at once", async () => {
  api.setFailure("/routes", 422);
  await day.addStops("A", "B");
  expect(day.getLeg(0).status).toBe("failed");
});

test.each([429, 503])("a %i fails the leg on the third activation", async (httpStatus) => {
  api.setFailure("/routes", httpStatus);
  await day.addStops("A", "B");
  await activateApp();
  expect(day.getLeg(0).status).toBe("pending");
  await activateApp();
  expect(day.getLeg(0).status).toBe("failed");
});

test("reconnections within one activation count as one failure", async () => {
  api.setFailure("/routes", 429);
  await day.addStops("A", "B");
  await reconnectNetwork();
  await reconnectNetwork();
  expect(day.getLeg(0).route.failureCount).toBe(1);
});

test("activations without a connection count as no failure", async () => {
  fakes.network.setConnected(false);
  await day.addStops("A", "B");
  for (let count = 0; count < 3; count += 1) await activateApp();
  expect(day.getLeg(0)).toMatchObject({ status: "pending", route: null });
});

test("a retry routes a failed leg", async () => {
  api.setFailure("/routes", 422);
  await day.addStops("A", "B");
  api.setFailure("/routes", null);
  await services.legs.retry(day.getLeg(0));
  await resolvePendingLegs();
  expect(day.getLeg(0).status).toBe("ready");
});

test("a pending leg of a month that is not loaded resolves at the next launch", async () => {
  fakes.network.setConnected(false);
  await createDayFixture(services, { date: "2024-02-29" }).addStops("A", "B");
  fakes.network.isOnline = true;
  ({ services } = await createTestServices({ fakes }));
  await resolvePendingLegs();
  expect(createDayFixture(services, { date: "2024-02-29" }).getLeg(0).status).toBe("ready");
});

test("an address pasted offline is matched on reconnection and waits for confirmation", async () => {
  await addTextOffline("100 main st", "742 prairie rd");
  await reconnectNetwork();
  expect(day.getLeg(0)).toMatchObject({
    status: "ready",
    to: { label: "742 Prairie Rd", addressStatus: "unconfirmed", pastedText: "742 prairie rd" },
  });
});

test("an address without a match fails its leg", async () => {
  await addTextOffline("100 main st", "9 nowhere ln");
  await reconnectNetwork();
  expect(day.getLeg(0)).toMatchObject({ status: "failed", to: { addressStatus: "notFound" } });
});

test("miles typed offline stay when the addresses are matched", async () => {
  await addTextOffline("100 main st", "742 prairie rd");
  await day.setMiles(0, 3);
  await reconnectNetwork();
  expect(day.getLeg(0)).toMatchObject({ distanceTenths: 30, routeSource: "manual" });
});

test("a leg with typed miles can take a route once it has alternatives", async () => {
  await addTextOffline("100 main st", "742 prairie rd");
  await day.setMiles(0, 3);
  await reconnectNetwork();
  await services.legResolver.loadAlternatives(day.getLeg(0));
  await services.legs.edit(day.getLeg(0), { route: { routeIndex: 1 } });
  expect(day.getLeg(0)).toMatchObject({ distanceTenths: 75, routeSource: "chosen" });
});
