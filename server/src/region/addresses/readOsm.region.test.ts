import { mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

import { createTestGeocoder } from "../../../testing/createTestGeocoder";
import { buildAddressIndex } from "./buildAddressIndex";
import { readOsm } from "./readOsm";

function formatTags(tags) {
  return Object.entries(tags)
    .map(([key, value]) => `<tag k="${key}" v="${value}"/>`)
    .join("");
}

function formatNode(id, lat, lon, tags = {}) {
  return `<node id="${id}" lat="${lat}" lon="${lon}">${formatTags(tags)}</node>`;
}

function formatWay(id, nodeIds, tags = {}) {
  return `<way id="${id}">${nodeIds.map((nodeId) => `<nd ref="${nodeId}"/>`).join("")}${formatTags(tags)}</way>`;
}

function formatSquare(firstId, south, west, side) {
  return [
    [0, 0],
    [0, 1],
    [1, 1],
    [1, 0],
  ].map(([y, x], index) => formatNode(firstId + index, south + y * side, west + x * side));
}

const EXTRACT = [
  '<osm version="0.6">',
  ...formatSquare(1, 39.71, -84.18, 0.02),
  ...formatSquare(5, 39.72, -84.17, 0.0002),
  ...formatSquare(9, 39.715, -84.175, 0.002),
  formatNode(13, 39.722, -84.17, {
    "addr:housenumber": "21;23",
    "addr:street": "Park Avenue",
    name: "Acme Dental",
  }),
  formatWay(1, [1, 2, 3, 4, 1]),
  formatWay(2, [5, 6, 7, 8, 5], {
    building: "yes",
    "addr:housenumber": "30",
    "addr:street": "Park Avenue",
  }),
  formatWay(3, [9, 10], { highway: "primary", name: "Far Hills Avenue", ref: "SR 48" }),
  formatWay(4, [10, 11], { highway: "residential", name: "Elm Street" }),
  formatWay(5, [11, 12], { highway: "footway", name: "Garden Walk" }),
  `<relation id="1"><member type="way" ref="1" role="outer"/>`,
  formatTags({
    type: "boundary",
    boundary: "administrative",
    admin_level: "8",
    name: "City of Oakwood",
  }),
  "</relation></osm>",
].join("\n");

let geocoder;
let directory;

beforeAll(async () => {
  geocoder = await createTestGeocoder();
  directory = mkdtempSync(path.join(tmpdir(), "address-test-"));
  const osmFile = path.join(directory, "town.osm");
  writeFileSync(osmFile, EXTRACT);
  await buildAddressIndex({ databaseUrl: geocoder.databaseUrl, osmFile, log: () => {} });
}, 60_000);
afterAll(async () => {
  rmSync(directory, { recursive: true });
  await geocoder.close();
});

test.each([
  ["a building, at its center", "30 Park Ave", 39.7201, -84.1699],
  ["each number of a list", "23 Park Ave", 39.722, -84.17],
  ["a business", "Acme Dental", 39.722, -84.17],
  ["a junction, by the road's route number", "OH-48 & Elm St", 39.715, -84.173],
])("finds %s in the city of its boundary", async (_description, query, lat, lon) => {
  expect(await geocoder.findMatches(`${query}, Oakwood, OH`)).toEqual([
    { label: expect.stringMatching(/, Oakwood, OH 454\d\d$/), lat, lon, matchType: "address" },
  ]);
});

test("leaves out footpaths", async () => {
  expect(await geocoder.findMatches("Garden Walk, Oakwood, OH")).toEqual([]);
});

test("reads an extract that has no boundary or town", async () => {
  const osmFile = path.join(directory, "rural.osm");
  const house = formatNode(1, 39.7, -84.1, { "addr:housenumber": "7", "addr:street": "Mill Road" });
  writeFileSync(osmFile, `<osm version="0.6">${house}</osm>`);
  const records = [];
  for await (const source of readOsm(osmFile, directory)) {
    for await (const record of source.records) records.push(record);
  }
  expect(records).toMatchObject([{ houseNumber: "7", street: "Mill Road" }]);
});
