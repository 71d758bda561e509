import { spawnSync } from "node:child_process";
import { mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";

import { FAIRHAVEN_MATCHES, FAIRHAVEN_ROUTES } from "../../../dev/fairhaven/fixedAnswers";
import { createApiClient } from "../../testing/createApiClient";
import { createTestDatabase } from "../../testing/createTestDatabase";
import { startServerProcess } from "../../testing/startServerProcess";
import { getGraphDirectory } from "./regionLayout";

const FAIRHAVEN_FILE = join(__dirname, "../../../dev/fairhaven/fairhaven.osm");
const [from, to] = FAIRHAVEN_MATCHES;

const workDirectory = mkdtempSync(join(tmpdir(), "region test "));
const regionDirectory = join(workDirectory, "region");
let database, server, api;

function runRegionBuild(osmFile, args = [], environment = {}) {
  const command = ["--import", "tsx", join(__dirname, "main.ts")];
  return spawnSync(
    process.execPath,
    [...command, "--osm", osmFile, "--output-directory", regionDirectory, ...args],
    {
      encoding: "utf8",
      env: { ...process.env, DATABASE_URL: database.databaseUrl, ...environment },
    },
  );
}

function writeInputFile(name, content) {
  writeFileSync(join(workDirectory, name), content);
  return join(workDirectory, name);
}

function readRegionState() {
  return {
    files: readdirSync(regionDirectory, { recursive: true }).sort(),
    manifest: readFileSync(join(regionDirectory, "region.json"), "utf8"),
  };
}

beforeAll(async () => {
  database = await createTestDatabase();
  const { status, stderr } = runRegionBuild(FAIRHAVEN_FILE);
  if (status !== 0) throw new Error(stderr);
  server = await startServerProcess({
    DATABASE_URL: database.databaseUrl,
    REGION_DIRECTORY: regionDirectory,
  });
  api = createApiClient(server.url);
});

afterAll(async () => {
  await server?.stop();
  await database?.drop();
  rmSync(workDirectory, { recursive: true });
});

test("writes the map tiles", () => {
  expect(readFileSync(join(regionDirectory, "tiles/map.pmtiles")).toString("ascii", 0, 7)).toBe(
    "PMTiles",
  );
});

test.each(FAIRHAVEN_MATCHES)("geocodes $label", async ({ label, lat, lon }) => {
  const { body } = await api.post("/geocode", { query: label.toLowerCase() });
  expect(body[0]).toEqual({
    label,
    lat: expect.closeTo(lat, 3),
    lon: expect.closeTo(lon, 3),
    matchType: "address",
  });
});

test("routes between the two addresses, within 2% of the town plan's shortest route", async () => {
  const { body: routes } = await api.post("/routes", { from, to });
  expect(routes.length).toBeGreaterThan(1);
  expect(Math.abs(routes[0].distanceM / FAIRHAVEN_ROUTES[0].distanceM - 1)).toBeLessThan(0.02);
});

describe("a failed build names the cause and leaves the region as it was", () => {
  const truncatedText = readFileSync(FAIRHAVEN_FILE, "utf8").slice(0, 5000);

  test.each([
    ["a missing extract", () => [join(workDirectory, "absent.osm.pbf")], /--osm .* does not exist/],
    [
      "a truncated extract",
      () => [writeInputFile("truncated.osm", truncatedText)],
      /not a complete/,
    ],
    [
      "a web page saved as the extract",
      () => [writeInputFile("page.osm.pbf", "<html>")],
      /not a complete/,
    ],
    [
      "a missing --tiger path",
      () => [FAIRHAVEN_FILE, ["--tiger", "absent"]],
      /--tiger .* does not exist/,
    ],
    [
      "an invalid budget",
      () => [FAIRHAVEN_FILE, ["--tile-budget-mb", "big"]],
      /--tile-budget-mb must be/,
    ],
    [
      "missing programs",
      () => [FAIRHAVEN_FILE, [], { PATH: workDirectory }],
      /osmium-tool\n.*tilemaker/,
    ],
    [
      "no DATABASE_URL",
      () => [FAIRHAVEN_FILE, [], { DATABASE_URL: "" }],
      /DATABASE_URL is required/,
    ],
    [
      "a foreign address file, in the last step",
      () => [FAIRHAVEN_FILE, ["--openaddresses", writeInputFile("foreign.csv", "a,b\n1,2\n")]],
      /foreign\.csv/,
    ],
  ])("%s", async (_title, createArguments, expectedMessage) => {
    const previousState = readRegionState();
    const { status, stderr } = runRegionBuild(...createArguments());

    expect([status, stderr]).toEqual([1, expect.stringMatching(expectedMessage)]);
    expect(readRegionState()).toEqual(previousState);
    expect((await api.post("/geocode", { query: from.label })).status).toBe(200);
  });
});

test("rebuilds from an unsorted extract while the server keeps answering", async () => {
  const text = readFileSync(FAIRHAVEN_FILE, "utf8");
  const [firstNode] = text.match(/<node .*/);
  const unsortedFile = writeInputFile(
    "unsorted.osm",
    text.replace(firstNode, "").replace("</osm>", `${firstNode}</osm>`),
  );
  const servedGraphDirectory = await getGraphDirectory(regionDirectory);

  expect(runRegionBuild(unsortedFile)).toMatchObject({ status: 0 });
  expect(await getGraphDirectory(regionDirectory)).not.toBe(servedGraphDirectory);
  expect(readdirSync(servedGraphDirectory)).not.toEqual([]);
  expect((await api.post("/routes", { from: to, to: from })).status).toBe(200);
  expect((await api.post("/geocode", { query: to.label })).status).toBe(200);
});
