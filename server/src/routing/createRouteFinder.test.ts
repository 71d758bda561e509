import { mkdtemp, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";

import { decode } from "@mapbox/polyline";
import { Actor } from "@valhallajs/valhallajs";

import { routesResponseSchema } from "../../../contract/api";
import { convertToCoordinate, createRoadNetwork } from "../../testing/createRoadNetwork";
import { buildRoutingGraph } from "../region/buildRoutingGraph";
import { createRouteFinder } from "./createRouteFinder";
import { createValhallaConfig } from "./valhallaConfig";

const street = (name, tags = {}) => ({ highway: "secondary", maxspeed: "50", name, ...tags });

// Three roads join (0, 0) to (10, 0), and the longest is the fastest. Points are in kilometres.
// prettier-ignore
const ROADS = [
  [street("West Approach"), [-1, 0], [0, 0]],
  [street("East Approach"), [10, 0], [11, 0]],
  [street("Mill Road"), [0, 0], [3, 0], [7, 0], [10, 0]],
  [street("Ridge Road", { maxspeed: "55" }), [0, 0], [0, 0.5], [3, 0.5], [7, 0.5], [10, 0.5], [10, 0]],
  [{ highway: "motorway", oneway: "no", maxspeed: "65", ref: "I 70" }, [0, 0], [0, -1], [3, -1], [7, -1], [10, -1], [10, 0]],
  [street("Frontage Road"), [3, 0], [3, -0.8]],
  [street("Loop Street", { oneway: "yes" }), [11, 0], [12, 0], [12, 1], [11, 1], [11, 0]],
  [{ route: "ferry", motor_vehicle: "yes", duration: "00:20" }, [-1, 0], [-6, 0]],
  [street("Harbor Street"), [-6, 0], [-7, 0]],
  [street("Prairie Road"), ...Array.from({ length: 2501 }, (_, index) => [12 + index * 0.4, 1 + (index % 2) * 0.01])],
  [street("Island Road"), [5, 8], [6, 8]],
];

let directory, routeFinder;

beforeAll(async () => {
  directory = await mkdtemp(join(tmpdir(), "routing-"));
  await writeFile(join(directory, "roads.osm"), createRoadNetwork(ROADS));
  await buildRoutingGraph(join(directory, "roads.osm"), join(directory, "graph"));
  routeFinder = createRouteFinder(join(directory, "graph"));
});
afterAll(() => rm(directory, { recursive: true }));

const createRequest = (from, to) => ({
  from: convertToCoordinate(from),
  to: convertToCoordinate(to),
});
const findRoutes = (from, to) => routeFinder.findRoutes(createRequest(from, to));
const getKilometres = (route) => Math.round(route.distanceM / 100) / 10;

test("returns three alternatives, shortest first, each with its main road", async () => {
  const routes = routesResponseSchema.parse(await findRoutes([-0.5, 0], [10.5, 0]));
  expect(routes.map((route) => [getKilometres(route), route.mainRoadName])).toEqual([
    [11, "Mill Rd"],
    [12, "Ridge Rd"],
    [13, "I-70"],
  ]);
});

test("encodes the polyline with precision 5", async () => {
  const [route] = await findRoutes([1, 0], [2, 0]);
  const { lat, lon } = convertToCoordinate([1, 0]);
  expect(decode(route.polyline, 5)[0]).toEqual([expect.closeTo(lat, 4), expect.closeTo(lon, 4)]);
});

test("reports the driving time in seconds", async () => {
  const [route] = await findRoutes([1, 0], [2, 0]);
  expect(route.durationS).toBe(72);
});

test("drives on the right", async () => {
  const actor = new Actor(createValhallaConfig(join(directory, "graph")));
  const locations = Object.values(createRequest([1, 0], [2, 0]));
  const { routes } = await actor.route({ locations, costing: "auto", format: "osrm" });
  expect(routes[0].legs[0].steps[0].driving_side).toBe("right");
});

test("obeys a one-way street", async () => {
  const [route] = await findRoutes([11.75, 0], [11.25, 0]);
  expect(getKilometres(route)).toBe(3.5);
});

test("reaches a stop beside a freeway from the street", async () => {
  const [route] = await findRoutes([2, 0], [3, -0.95]);
  expect(getKilometres(route)).toBe(1.8);
});

test("leaves a ferry crossing out of the distance", async () => {
  const [route] = await findRoutes([-0.5, 0], [-6.5, 0]);
  expect(getKilometres(route)).toBe(1);
});

test("measures and names a route of 1,000 km", async () => {
  const [route] = await findRoutes([12.2, 1], [1011.8, 1]);
  expect([Math.round(route.distanceM / 10_000), route.mainRoadName]).toEqual([100, "Prairie Rd"]);
});

test("returns one route of 0 m from a point to itself", async () => {
  expect((await findRoutes([1, 0], [1, 0])).map((route) => route.distanceM)).toEqual([0]);
});

test.each([
  ["from", [5, -21], [1, 0]],
  ["to", [1, 0], [5, -21]],
  ["to", [1, 0], [12_000, -5000]],
])("names %s when it is outside the map", async (field, from, to) => {
  await expect(findRoutes(from, to)).rejects.toMatchObject({
    status: 422,
    code: "outside_map",
    message: expect.stringMatching(`^${field}:`),
  });
});

test("treats the North Pole as outside the map", async () => {
  const request = { from: convertToCoordinate([1, 0]), to: { lat: 90, lon: 0 } };
  await expect(routeFinder.findRoutes(request)).rejects.toMatchObject({ code: "outside_map" });
});

test("reports no route to a road that nothing connects to", async () => {
  await expect(findRoutes([1, 0], [5.5, 8])).rejects.toMatchObject({
    status: 422,
    code: "no_route",
  });
});
