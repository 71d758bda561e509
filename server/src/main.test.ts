import { mkdtemp, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";

import { Client } from "pg";

import { createApiClient } from "../testing/createApiClient";
import { createReportFixture } from "../testing/createReportFixture";
import { convertToCoordinate, createRoadNetwork } from "../testing/createRoadNetwork";
import { createTestDatabase } from "../testing/createTestDatabase";
import { startServerProcess } from "../testing/startServerProcess";
import { startTestRelay } from "../testing/startTestRelay";
import { buildAddressIndex } from "./region/addresses/buildAddressIndex";
import { buildRoutingGraph } from "./region/buildRoutingGraph";
import { GRAPHS_DIRECTORY_NAME, MANIFEST_FILE_NAME } from "./region/regionLayout";

const home = convertToCoordinate([1, 0]);
const query = { query: "100 Main St, Fairhaven, KS 67999" };

let database, environment;

beforeAll(async () => {
  database = await createTestDatabase();
  const directory = await mkdtemp(join(tmpdir(), "server-"));
  environment = { DATABASE_URL: database.databaseUrl, REGION_DIRECTORY: directory };

  const osmFile = join(directory, "roads.osm");
  await writeFile(
    osmFile,
    createRoadNetwork([[{ highway: "secondary", name: "Main Street" }, [0, 0], [5, 0]]]),
  );
  await buildRoutingGraph(osmFile, join(directory, GRAPHS_DIRECTORY_NAME, "build-1"));
  await writeFile(join(directory, MANIFEST_FILE_NAME), JSON.stringify({ buildId: "build-1" }));

  const addressFile = join(directory, "addresses.csv");
  await writeFile(
    addressFile,
    "LON,LAT,NUMBER,STREET,UNIT,CITY,DISTRICT,REGION,POSTCODE,ID,HASH\n" +
      `${home.lon},${home.lat},100,Main Street,,Fairhaven,,KS,67999,,\n`,
  );
  await buildAddressIndex({
    databaseUrl: database.databaseUrl,
    openAddressesPaths: [addressFile],
    log() {},
  });
});

afterAll(async () => {
  await database.drop();
  await rm(environment.REGION_DIRECTORY, { recursive: true });
});

/** Refusing connections also ends the open ones, which is what a client sees of a restart. */
async function setDatabaseAvailable(isAvailable) {
  const name = new URL(database.databaseUrl).pathname.slice(1);
  const client = new Client(process.env.DATABASE_URL);
  await client.connect();
  await client.query(`ALTER DATABASE ${name} ALLOW_CONNECTIONS ${isAvailable}`);
  await client.query(
    "SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity WHERE datname = $1",
    [name],
  );
  await client.end();
}

describe("a running server", () => {
  let server, api;

  beforeAll(async () => {
    server = await startServerProcess(environment);
    api = createApiClient(server.url);
  });
  afterAll(() => server.stop());

  const requestRoutes = () => api.post("/routes", { from: home, to: convertToCoordinate([4, 0]) });

  async function getStatuses() {
    const responses = [api.get("/health"), api.post("/geocode", query), requestRoutes()];
    return (await Promise.all(responses)).map(({ status }) => status);
  }

  test("geocodes from the address index", async () => {
    expect((await api.post("/geocode", query)).body).toMatchObject([{ label: query.query }]);
  });

  test("routes on the region's graph", async () => {
    expect((await requestRoutes()).body).toMatchObject([{ mainRoadName: "Main St" }]);
  });

  test("says at start that it cannot send mail without SMTP_URL", () => {
    expect(server.logLines.join()).toContain("SMTP_URL is not set");
  });

  test("keeps routing while PostgreSQL is down, and geocodes again when it returns", async () => {
    await setDatabaseAvailable(false);
    const statusesDuringOutage = await getStatuses();
    await setDatabaseAvailable(true);

    expect(statusesDuringOutage).toEqual([503, 503, 200]);
    expect(await getStatuses()).toEqual([200, 200, 200]);
  });
});

test("finishes a request in progress on SIGTERM, then exits with 0", async () => {
  let exitCode;
  const relay = await startTestRelay({
    onRcptTo(_address, _session, callback) {
      exitCode = server.stop();
      setTimeout(callback, 300);
    },
  });
  const server = await startServerProcess({
    ...environment,
    SMTP_URL: relay.url,
    MAIL_FROM: "reports@example.org",
  });

  const { status } = await createApiClient(server.url).post("/reports/send", createReportFixture());
  expect([status, await exitCode]).toEqual([202, 0]);
  await relay.close();
});

test("does not start on a directory without a region", async () => {
  const start = startServerProcess({ ...environment, REGION_DIRECTORY: __dirname });
  await expect(start).rejects.toThrow(/REGION_DIRECTORY .* holds no routing graph/);
});

test("does not start on a database that it cannot read", async () => {
  const databaseUrl = new URL(database.databaseUrl);
  databaseUrl.pathname += "_missing";
  const start = startServerProcess({ ...environment, DATABASE_URL: databaseUrl.href });
  await expect(start).rejects.toThrow(/DATABASE_URL: .* does not exist/);
});
