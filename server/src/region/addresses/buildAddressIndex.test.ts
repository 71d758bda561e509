import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { gzipSync } from "node:zlib";
import { zipSync } from "fflate";

import { createPoint } from "../../../testing/addressFixture";
import { createAddrfeatFiles } from "../../../testing/createAddrfeatFiles";
import { createTestGeocoder } from "../../../testing/createTestGeocoder";
import { buildAddressIndex, writeAddressIndex } from "./buildAddressIndex";

jest.setTimeout(30_000);

const HEADER = "LON,LAT,NUMBER,STREET,UNIT,CITY,DISTRICT,REGION,POSTCODE,ID,HASH";
const CSV = `${HEADER}\n-71.12,42.35,12,WEST 26 STREET,,,,,02134,,a1\n`;
const GEOJSON = `${JSON.stringify({
  type: "Feature",
  properties: { hash: "a1", number: "12", street: "WEST 26 STREET", city: "", postcode: "02134" },
  geometry: { type: "Point", coordinates: [-71.12, 42.35] },
})}\n`;
const QUERY = "12 W 26th St 02134";
const MATCH = {
  label: "12 W 26th St, Allston, MA 02134",
  lat: 42.35,
  lon: -71.12,
  matchType: "address",
};

let geocoder;
let directory;

beforeAll(async () => {
  geocoder = await createTestGeocoder();
});
afterAll(() => geocoder.close());
beforeEach(() => {
  directory = mkdtempSync(path.join(tmpdir(), "address-test-"));
});
afterEach(() => rmSync(directory, { recursive: true }));

function writeInput(name, content) {
  const filePath = path.join(directory, name);
  mkdirSync(path.dirname(filePath), { recursive: true });
  writeFileSync(filePath, content);
  return filePath;
}

function buildIndex(inputs, log = () => {}) {
  return buildAddressIndex({ databaseUrl: geocoder.databaseUrl, log, ...inputs });
}

function importOpenAddresses(name, content) {
  return buildIndex({ openAddressesPaths: [writeInput(name, content)] });
}

test("checkReady rejects until an index has been built", async () => {
  const emptyGeocoder = await createTestGeocoder();
  await expect(emptyGeocoder.checkReady().finally(emptyGeocoder.close)).rejects.toThrow(
    "region:build",
  );
  await importOpenAddresses("a.csv", CSV);
  await expect(geocoder.checkReady()).resolves.toBeUndefined();
});

describe("OpenAddresses", () => {
  test.each([
    ["CSV", "a.csv", CSV],
    ["CRLF line ends and a byte-order mark", "a.csv", `\uFEFF${CSV.replaceAll("\n", "\r\n")}`],
    ["CR line ends", "a.csv", CSV.replaceAll("\n", "\r")],
    ["mixed line ends", "a.csv", CSV.replace("\n", "\r\n")],
    ["a lower-case header", "a.csv", CSV.replace(HEADER, HEADER.toLowerCase())],
    ["semicolons", "a.csv", CSV.replaceAll(",", ";")],
    ["a ZIP code without its leading zero", "a.csv", CSV.replace("02134", "2134")],
    ["line-delimited GeoJSON", "a.geojson", GEOJSON],
    ["gzip", "a.geojson.gz", gzipSync(GEOJSON)],
    [
      "a collection with other layers",
      "a.zip",
      zipSync({
        "README.txt": Buffer.from("About"),
        "summary/us/ma/a-summary.csv": Buffer.from("count,lon,lat\n"),
        "us/ma/a-parcels-city.geojson": Buffer.from("{}\n"),
        "us/ma/a.csv": Buffer.from(CSV),
      }),
    ],
  ])("reads %s", async (_description, name, content) => {
    const summary = await importOpenAddresses(name, content);
    expect(summary).toEqual({ pointCount: 1, segmentCount: 0, skippedCounts: {} });
    expect(await geocoder.findMatches(QUERY)).toEqual([MATCH]);
  });

  test("reads a directory, and merges an address that two files hold", async () => {
    writeInput("us/ma/a.csv", CSV);
    writeInput("us/b.geojson", GEOJSON);
    expect((await buildIndex({ openAddressesPaths: [directory] })).pointCount).toBe(2);
    expect(await geocoder.findMatches(QUERY)).toEqual([MATCH]);
  });

  test.each([
    ["is missing", ""],
    ["lies in another state", "90210"],
  ])("infers the place of a row whose ZIP code %s", async (_description, postcode) => {
    await importOpenAddresses("a.csv", `${CSV}-71.121,42.35,14,Elm St,,,,,${postcode},,\n`);
    expect(await geocoder.findMatches("14 Elm St, Allston")).toMatchObject([
      { label: "14 Elm St, Allston, MA 02134" },
    ]);
  });

  test("counts and logs the skipped rows by reason", async () => {
    const rows = [
      ",,1,Elm St",
      "-71.1,42.3,,Elm St",
      "-71.1,42.3,0,Elm St",
      "-71.1,42.3,5,",
      "2.35,48.85,5,Rue Vide",
    ];
    const log = jest.fn();
    const summary = await buildIndex(
      { openAddressesPaths: [writeInput("a.csv", CSV + rows.join("\n"))] },
      log,
    );
    expect(summary.skippedCounts).toEqual({
      "invalid coordinates": 1,
      "no readable house number": 2,
      "no street name": 1,
      "outside the United States": 1,
    });
    expect(log).toHaveBeenLastCalledWith(expect.stringContaining("2 (no readable house number)"));
  });
});

describe("TIGER ranges", () => {
  // Runs north, so its left side is the west.
  const files = createAddrfeatFiles(
    {
      FULLNAME: "N Cañon Rd",
      LFROMHN: "101",
      LTOHN: "199",
      RFROMHN: "198",
      RTOHN: "100",
      ZIPL: "59645",
      ZIPR: "59645",
    },
    [
      [-110.9, 46.55],
      [-110.9, 46.56],
    ],
  );

  test("places a house along the range, on its side of the street", async () => {
    const archive = zipSync({ "a.shp": files.shp, "a.dbf": files.dbf });
    await buildIndex({ tigerPaths: [writeInput("a.zip", archive)] });
    const [odd] = await geocoder.findMatches("125 N Canon Rd, White Sulphur Springs, MT");
    const [even] = await geocoder.findMatches("124 N Canon Rd 59645");
    expect(odd).toEqual({
      label: "125 N Cañon Rd, White Sulphur Springs, MT 59645",
      lat: expect.closeTo(46.5525, 4),
      lon: expect.closeTo(-110.90016, 4),
      matchType: "interpolated",
    });
    expect(even).toMatchObject({
      lat: expect.closeTo(46.5575, 4),
      lon: expect.closeTo(-110.89984, 4),
    });
  });

  test("prefers a point to the range, and the range to the street", async () => {
    writeInput("a.dbf", files.dbf);
    await buildIndex({
      tigerPaths: [writeInput("a.shp", files.shp)],
      openAddressesPaths: [
        writeInput("a.csv", `${HEADER}\n-110.901,46.551,125,North Canon Road,,,,,59645,,`),
      ],
    });
    const matches = await Promise.all(
      [125, 127, 900].map((number) => geocoder.findMatches(`${number} N Canon Rd 59645`)),
    );
    expect(matches.flat().map(({ matchType }) => matchType)).toEqual([
      "address",
      "interpolated",
      "street",
    ]);
  });
});

describe("replacing the live index", () => {
  beforeEach(() => importOpenAddresses("live.csv", CSV));

  test.each([
    [
      "a file without the columns",
      "a.csv",
      "x,y\n1,2\n",
      /a\.csv.*lacks the columns LON, LAT, NUMBER, STREET/,
    ],
    ["a file without rows", "a.csv", `${HEADER}\n`, /no usable address/],
    [
      "a truncated gzip file",
      "a.geojson.gz",
      gzipSync(GEOJSON).subarray(0, 40),
      /a\.geojson.*unexpected end/,
    ],
    [
      "an unclosed quote",
      "a.csv",
      `${CSV}-71.1,42.3,1,"Elm St\n-71.2,42.3,2,Elm St\n`,
      /unclosed quote/,
    ],
    ["a damaged archive", "a.zip", "PK", /Cannot read .*a\.zip/],
    ["an unknown format", "a.xlsx", "", /holds no OpenAddresses file/],
  ])("keeps it when given %s", async (_description, name, content, message) => {
    await expect(importOpenAddresses(name, content)).rejects.toThrow(message);
    expect(await geocoder.findMatches(QUERY)).toEqual([MATCH]);
  });

  test("answers every request during a rebuild, and from the new data after it", async () => {
    let isBuilding = true;
    const build = importOpenAddresses(
      "a.csv",
      `${CSV}-71.121,42.35,14,Elm St,,,,,02134,,\n`,
    ).finally(() => {
      isBuilding = false;
    });
    while (isBuilding) expect(await geocoder.findMatches(QUERY)).toEqual([MATCH]);
    await build;
    expect(await geocoder.findMatches("14 Elm St 02134")).toHaveLength(1);
  });

  test("refuses a second import while one is running", async () => {
    async function* openSources() {
      await expect(importOpenAddresses("a.csv", CSV)).rejects.toThrow("Another address import");
      yield { name: "first", records: [createPoint("45402", "1|Elm St")] };
    }
    expect((await writeAddressIndex(geocoder.databaseUrl, openSources, () => {})).pointCount).toBe(
      1,
    );
  });
});
