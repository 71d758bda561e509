import { mkdtemp, readFile, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";

import { decode } from "@mapbox/polyline";
import axios from "axios";

import { geocodeResponseSchema, routesResponseSchema } from "../../contract/api";
import { FAIRHAVEN_MATCHES } from "../fairhaven/fixedAnswers";
import { startFakeApi } from "./createFakeApi";

const [mainStreet, prairieRoad] = FAIRHAVEN_MATCHES;
const report = {
  recipients: ["accountant@example.com"],
  subject: "Mileage report: 2026-07-01 to 2026-07-31",
  csv: "date,vehicle,from,to,miles,tag,note,rate,deduction\r\n",
};

let api, client, mailDirectory;

beforeAll(async () => {
  mailDirectory = await mkdtemp(join(tmpdir(), "fake-api-"));
  api = await startFakeApi({ mailFile: join(mailDirectory, "mail.txt") });
  client = axios.create({ baseURL: api.url, validateStatus: null, proxy: false });
});
afterEach(() => api.controls.reset());
afterAll(async () => {
  await api.close();
  await rm(mailDirectory, { recursive: true });
});

test.each([
  ["100 Main St, Fairhaven, KS 67999", mainStreet],
  ["100 main street fairhaven kansas", mainStreet],
  ["Acme Dental\n742 PRAIRIE RD., Ste 2\nFairhaven", prairieRoad],
  ["742 pra", prairieRoad],
])("geocodes %j", async (query, expectedMatch) => {
  const { data } = await client.post("/geocode", { query });
  expect(geocodeResponseSchema.parse(data)).toEqual([expectedMatch]);
});

test("answers 404 for another address", async () => {
  expect((await client.post("/geocode", { query: "1100 Main St" })).status).toBe(404);
});

test("names the invalid field in a 400 response", async () => {
  const { status, data } = await client.post("/routes", { from: mainStreet, to: { lat: 1 } });
  expect([status, data.message]).toEqual([400, expect.stringContaining("to.lon")]);
});

test("returns routes of 10000, 12000 and 16000 m", async () => {
  const { data } = await client.post("/routes", { from: mainStreet, to: prairieRoad });
  const distances = routesResponseSchema.parse(data).map((route) => route.distanceM);
  expect(distances).toEqual([10000, 12000, 16000]);
});

test("reverses the polylines for the opposite direction", async () => {
  const outbound = await client.post("/routes", { from: mainStreet, to: prairieRoad });
  const inbound = await client.post("/routes", { from: prairieRoad, to: mainStreet });
  expect(decode(inbound.data[0].polyline)).toEqual(decode(outbound.data[0].polyline).reverse());
});

test("writes a sent mail to the mail file", async () => {
  expect((await client.post("/reports/send", report)).status).toBe(202);
  expect(await readFile(join(mailDirectory, "mail.txt"), "utf8")).toContain(report.subject);
});

test("fails an endpoint with the status that was set over HTTP", async () => {
  await client.post("/control/failure", { endpoint: "/reports/send", failure: 503 });
  expect((await client.post("/reports/send", report)).status).toBe(503);
  expect(api.controls.sentMails).toEqual([]);
});

test("holds a response until it is released", async () => {
  api.controls.holdResponses("/irs-rates");
  const heldResponse = client.get("/irs-rates");
  await client.get("/health");
  const table = { ...api.controls.irsRateTable, confirmedThroughYear: 2099 };
  api.controls.setIrsRateTable(table);
  api.controls.releaseResponses("/irs-rates");
  expect((await heldResponse).data).toEqual(table);
});
