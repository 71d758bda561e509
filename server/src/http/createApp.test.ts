import { IRS_RATE_TABLE } from "../../../contract/irsRates";
import { createReportFixture } from "../../testing/createReportFixture";
import { startTestApp } from "../../testing/startTestApp";

const point = { lat: 38.51234, lon: -98.24321 };
const match = { ...point, label: "100 Main St, Fairhaven, KS 67999", matchType: "address" };
const query = { query: "100 Main St" };

let app;
afterEach(() => app.close());

async function getStatuses(requests) {
  const statuses = [];
  for (const [path, body, headers] of requests) {
    statuses.push((await app.post(path, body, headers)).status);
  }
  return statuses;
}

describe("responses", () => {
  test("returns the geocoder's matches", async () => {
    app = await startTestApp({ geocoder: { geocode: async () => [match] } });
    expect(await app.post("/geocode", query)).toMatchObject({ status: 200, body: [match] });
  });

  test("answers 404 when nothing matches", async () => {
    app = await startTestApp();
    expect(await app.post("/geocode", query)).toMatchObject({
      status: 404,
      body: { code: "no_match" },
    });
  });

  test("serves the IRS table", async () => {
    app = await startTestApp();
    expect((await app.get("/irs-rates")).body).toEqual(IRS_RATE_TABLE);
  });

  test("answers an unknown path in JSON", async () => {
    app = await startTestApp();
    expect(await app.get("/trips")).toMatchObject({
      status: 404,
      body: { code: "unknown_endpoint" },
    });
  });

  test("answers 503 to a report when SMTP_URL is not set", async () => {
    app = await startTestApp();
    expect((await app.post("/reports/send", createReportFixture())).status).toBe(503);
  });
});

describe("invalid requests", () => {
  test.each([
    ["/geocode", {}, 400, "query"],
    ["/geocode", { query: "x".repeat(501) }, 400, "query"],
    ["/geocode", { ...query, proximity: { lat: "38", lon: 0 } }, 400, "proximity.lat"],
    ["/geocode", { query: "x".repeat(9000) }, 413, "body"],
    ["/routes", { from: point, to: { lat: 91, lon: 0 } }, 400, "to.lat"],
    ["/routes", '{"from":', 400, "body"],
    ["/routes", [], 400, "body"],
  ])("%s case %# names the field", async (path, body, expectedStatus, expectedField) => {
    app = await startTestApp();
    const { status, body: error } = await app.post(path, body);
    expect([status, error.message.split(":")[0]]).toEqual([expectedStatus, expectedField]);
  });

  test("says that the body must be JSON when it has another content type", async () => {
    app = await startTestApp();
    const { status, body } = await app.post("/geocode", query, { "Content-Type": "text/plain" });
    expect([status, body.message]).toEqual([400, expect.stringContaining("application/json")]);
  });
});

describe("rate limits", () => {
  const createForwardedRequest = (addresses) => [
    "/geocode",
    query,
    { "X-Forwarded-For": addresses },
  ];

  test("answers 429 with Retry-After past the limit", async () => {
    app = await startTestApp({ environment: { GEOCODE_RATE_LIMIT_PER_MINUTE: "1" } });
    await app.post("/geocode", query);
    const { status, body, headers } = await app.post("/geocode", query);
    expect([status, body.code]).toEqual([429, "rate_limited"]);
    expect(Number(headers.get("Retry-After"))).toBeGreaterThan(0);
  });

  test("ignores X-Forwarded-For by default", async () => {
    app = await startTestApp({ environment: { GEOCODE_RATE_LIMIT_PER_MINUTE: "1" } });
    const requests = ["192.0.2.1", "192.0.2.2"].map(createForwardedRequest);
    expect(await getStatuses(requests)).toEqual([404, 429]);
  });

  test("behind a proxy, counts the address that the proxy appended", async () => {
    app = await startTestApp({
      environment: { GEOCODE_RATE_LIMIT_PER_MINUTE: "1", TRUSTED_PROXY_COUNT: "1" },
    });
    const requests = ["192.0.2.1", "192.0.2.2", "192.0.2.3, 192.0.2.1"].map(createForwardedRequest);
    expect(await getStatuses(requests)).toEqual([404, 404, 429]);
  });
});

describe("overload and failure", () => {
  test("sheds the routes beyond its queue while it still geocodes, then recovers", async () => {
    let releaseRoutes;
    const released = new Promise((resolve) => (releaseRoutes = resolve));
    app = await startTestApp({
      environment: { UV_THREADPOOL_SIZE: "1" },
      findRoutes: () => released,
    });
    const requestRoutes = () => app.post("/routes", { from: point, to: point });

    const responses = Array.from({ length: 30 }, requestRoutes);
    expect(await Promise.race(responses)).toMatchObject({
      status: 503,
      body: { code: "overloaded" },
    });
    expect((await app.post("/geocode", query)).status).toBe(404);

    releaseRoutes([]);
    await Promise.all(responses);
    expect((await requestRoutes()).status).toBe(200);
  });

  test("answers 503 when a query outlasts REQUEST_TIMEOUT_MS", async () => {
    app = await startTestApp({
      environment: { REQUEST_TIMEOUT_MS: "100" },
      geocoder: { geocode: () => new Promise(() => {}) },
    });
    expect(await app.post("/geocode", query)).toMatchObject({
      status: 503,
      body: { code: "timeout" },
    });
  });

  test("logs failures and traffic without the query, coordinates or client address", async () => {
    const rejectWithRequest = (request) => Promise.reject(new Error(JSON.stringify(request)));
    app = await startTestApp({
      geocoder: { geocode: rejectWithRequest },
      findRoutes: rejectWithRequest,
    });
    const statuses = await getStatuses([
      ["/geocode", query],
      ["/routes", { from: point, to: point }],
      ["/Main-St", {}],
    ]);

    expect(statuses).toEqual([503, 500, 404]);
    const log = app.readLog();
    expect(log).toMatch(/index_unavailable[^]*internal_error[^]*"\/routes 500":1/);
    expect(log).not.toMatch(/Main|38\.51|127\.0\.0\.1/);
  });
});

test.each([
  ["http://localhost:8081", true],
  ["https://preview.example.com", true],
  ["https://localhost.example.com", false],
])("CORS for %s: %s", async (origin, isAllowed) => {
  app = await startTestApp({ environment: { CORS_ORIGINS: "https://preview.example.com" } });
  const { headers } = await app.get("/health", { Origin: origin });
  expect(headers.get("Access-Control-Allow-Origin")).toBe(isAllowed ? origin : null);
});
