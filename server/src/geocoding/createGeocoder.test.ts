import fc from "fast-check";

import { geocodeResponseSchema, MAX_QUERY_LENGTH } from "../../../contract/api";
import { ADDRESS_FIXTURE } from "../../testing/addressFixture";
import { createTestGeocoder } from "../../testing/createTestGeocoder";
import { startTestApp } from "../../testing/startTestApp";
import { writeAddressIndex } from "../region/addresses/buildAddressIndex";

const ALDER = "412 N Alder St, Dayton, OH 45402";
const NEAR_DAYTON = { lat: 39.8, lon: -84.2 };

let geocoder;

beforeAll(async () => {
  geocoder = await createTestGeocoder();
  await writeAddressIndex(
    geocoder.databaseUrl,
    () => [{ name: "fixture", records: ADDRESS_FIXTURE }],
    () => {},
  );
}, 30_000);
afterAll(() => geocoder.close());

async function findBestMatch(query, proximity?) {
  return (await geocoder.geocode({ query, proximity }))[0];
}

describe("an address as people type or paste it", () => {
  test.each([
    "412 n alder st dayton oh",
    "412 North Alder Street 45402",
    "412 N Adler St, Dayton, Ohio",
    "412 N Alder St\nDayton, OH  45402\nUnited States",
    "\u202D412 N Alder St\nDayton, OH  45402\nUnited States\u202C",
    "412 N ALDER ST APT 3B\nDAYTON OH 45402-1234",
    "412 N ALDER ST STE 200\nDAYTON OH 45402-1234",
    "412 N ALDER ST UNIT C DAYTON OH 454021234",
    "412 N ALDER ST BLDG 4 FL 2\nDAYTON OH",
    "412 N Alder St #3, Dayton, OH",
    "412 N Alder St 3B Dayton OH",
    "412 N Alder St, 2nd Floor, Dayton, OH",
    "412 N Alder St Apt E Dayton OH",
    "APT 3B\n412 N ALDER ST\nDAYTON OH 45402",
    "Suite 200 412 N Alder St Dayton OH",
    "Acme Realty • 412 N. Alder St., Ste. 200 • Dayton, Ohio 45402 • (937) 555-0100",
    "Acme Dental\n412 N Alder St, Dayton, OH 45402 (gate 1234)",
    "Acme Dental (412 N Alder St, Dayton, OH)",
    "7-Eleven 412 N Alder St Dayton OH",
    "Studio 54 412 N Alder St Dayton OH",
    "Dental Office 412 N Alder St Dayton OH",
    "#412 N Alder St, Dayton, OH",
    "412 N Alder St in Dayton",
    "Main Street Bank 412 N Alder St Dayton OH",
    "Smith & Jones, 412 N Alder St, Dayton, OH, USA",
    "Showing at 3:30 pm on 5/12 at 412 N Alder St, Dayton, OH, bring keys",
    "pat@example.com | 937-555-0100 | 412 N Alder St | Dayton OH",
    "412, North Alder Street, Dayton, Montgomery County, Ohio, 45402, United States",
    "Dayton, OH\n412 N Alder St",
    "412 Alder St N, Dayton, OH",
    "412 Alder St, Dayton, OH",
    "412 N Alder, Dayton",
    "412N Alder St, Dayton, OH",
    "412 Nroth Alder Street, Dayton, OH",
    "412 N Alder Stret, Dayton, OH",
    "412 N Alder St, Dyaton, OH",
    "412 N Alder St, Downtown, OH 45402",
    "412 N Alder St, Dayton, OH 45403",
    "412-414 N Alder St, Dayton, OH",
    "412 N Alder StDayton, OH 45402",
    "412 N Alder St Dayton OH45402",
    "2) 412 N Alder St, Dayton, OH",
    "Mercy Hospital West 412 N Alder St Dayton OH",
    "412Alder St, Dayton, OH",
    "412 N Alder St / Dayton / OH",
    "412 No. Alder St, Dayton, OH",
    "412 N Alder St Ste LL Dayton OH",
    "Hi! We're at 412 N Alder St, Dayton. See you soon",
    "$899,000 3 bd 2 ba 1,450 sqft, 412 N Alder St, Dayton, OH",
    "４１２ N Alder St，Dayton，OH",
  ])("resolves %j", async (query) => {
    expect(await findBestMatch(query)).toMatchObject({ label: ALDER, matchType: "address" });
  });
});

describe("regional address forms", () => {
  test.each([
    ["915 E 2100 S, Salt Lake City, UT", "915 E 2100 S, Salt Lake City, UT 84106"],
    ["915 E 2100S SLC", "915 E 2100 S, Salt Lake City, UT 84106"],
    ["150 S 400 E Salt Lake City UT", "150 S 400 E, Salt Lake City, UT 84106"],
    ["150 East 400 South 84106", "150 E 400 S, Salt Lake City, UT 84106"],
    ["150 E 400 S St, Salt Lake City", "150 E 400 S, Salt Lake City, UT 84106"],
    ["50 W North Temple St, Salt Lake City", "50 W North Temple, Salt Lake City, UT 84106"],
    ["12 St. Clair St, Dayton, OH", "12 Saint Clair St, Dayton, OH 45402"],
    ["412 1/2 Alder St, Dayton, OH", "412 1/2 N Alder St, Dayton, OH 45402"],
    ["412½ N Alder St, Dayton, OH", "412 1/2 N Alder St, Dayton, OH 45402"],
    ["9-B Mtn View Dr, Dayton", "9B Mountain View Dr, Dayton, OH 45402"],
    ["9 B Mountainview Dr, Dayton", "9B Mountain View Dr, Dayton, OH 45402"],
    ["15 O’Brien Ct Dayton OH", "15 O'Brien Ct, Dayton, OH 45402"],
    ["704 Mc Kinley Av, Dayton", "704 McKinley Ave, Dayton, OH 45402"],
    ["70 Gate 5 Rd Apt 4 Dayton OH", "70 Gate 5 Rd, Dayton, OH 45402"],
    ["1 S Broadway Suite 200 St Louis MO", "1 S Broadway, Saint Louis, MO 63101"],
    ["One 21st St, Dayton", "1 Twenty-First St, Dayton, OH 45402"],
    ["400 MLK Blvd, Dayton", "400 Doctor Martin Luther King Junior Blvd, Dayton, OH 45402"],
    ["37-12 81st St, Jackson Heights, NY", "37-12 81st St, Jackson Heights, NY 11372"],
    ["3712 Eighty First Street, Queens, NY", "37-12 81st St, Queens, NY 11372"],
    ["37 12 81 St 11372", "37-12 81st St, Jackson Heights, NY 11372"],
    ["80-5 37th Ave, Flushing, NY 11372", "80-05 37th Ave, Jackson Heights, NY 11372"],
    ["350 Fifth Avenue, New York, New York", "350 5th Ave, New York, NY 10118"],
    ["350 5th Ave, Brooklyn, New York", "350 5th Ave, Brooklyn, NY 11215"],
    ["1800 Ave N Brooklyn NY", "1800 Avenue N, Brooklyn, NY 11215"],
    ["N64W23760 Main St, Sussex, WI", "N64W23760 Main St, Sussex, WI 53089"],
    ["N64 W23760 Main St Sussex WI", "N64W23760 Main St, Sussex, WI 53089"],
    ["W240N6385 Hwy K, Sussex", "W240N6385 County Road K, Sussex, WI 53089"],
    ["900 E St. N.W., Washington, D.C.", "900 E St NW, Washington, DC 20004"],
    ["900 E St SE Washington DC", "900 E St SE, Washington, DC 20003"],
    [
      "1600 NW Pennsylvania Ave, Washington, District of Columbia",
      "1600 Pennsylvania Ave NW, Washington, DC 20004",
    ],
    ["1100 Peachtree St NE Atlanta GA", "1100 Peachtree St NE, Atlanta, GA 30309"],
    ["1100 Peachtree Street North East, Atlanta", "1100 Peachtree St NE, Atlanta, GA 30309"],
    ["1100 W Peachtree St, Atlanta", "1100 W Peachtree St NW, Atlanta, GA 30309"],
    ["1 S Broadway, St. Louis, MO", "1 S Broadway, Saint Louis, MO 63101"],
    [
      "3100 Cam de la Sierra NE Albuquerque NM",
      "3100 Camino de la Sierra NE, Albuquerque, NM 87111",
    ],
    ["20 avenida canada albuquerque", "20 Avenida Cañada, Albuquerque, NM 87111"],
    ["8000 FM 1960 W, Houston, TX", "8000 Farm to Market Road 1960 W, Houston, TX 77070"],
    ["8000 FM 1960 Rd W, Houston, TX", "8000 Farm to Market Road 1960 W, Houston, TX 77070"],
    ["200 US-290 Houston TX", "200 US Highway 290, Houston, TX 77070"],
    ["200 Hwy 290 77070", "200 US Highway 290, Houston, TX 77070"],
    ["300 TX-249, Houston", "300 State Highway 249, Houston, TX 77070"],
    ["4632 VT-15, Wolcott, VT", "4632 Vermont 15, Wolcott, VT 05680"],
    ["4632 Route 15 Wolcott Vermont", "4632 Vermont 15, Wolcott, VT 05680"],
    ["900 NC-54, Chapel Hill, NC", "900 North Carolina Highway 54, Chapel Hill, NC 27514"],
    ["300 Texas Highway 249, Houston", "300 State Highway 249, Houston, TX 77070"],
    ["1809 US-80 31408", "1809 U.S. 80, Savannah, GA 31408"],
    ["1995 Nolensville Pk Nashville Tenn. 37211", "1995 Nolensville Pike, Nashville, TN 37211"],
    ["10 SW 8th St Miami Fla", "10 SW 8th St, Miami, FL 33130"],
    ["10 SW 8th St Miami Flordia", "10 SW 8th St, Miami, FL 33130"],
    ["26,000 Five Mile Rd, Redford, MI", "26000 5 Mile Rd, Redford, MI 48239"],
    ["26000 Five Mile Rd, Redford, MI", "26000 5 Mile Rd, Redford, MI 48239"],
    ["10 SW 8 St Miami FL 33130", "10 SW 8th St, Miami, FL 33130"],
    ["30 Laurel Ct Hartford CT 06103", "30 Laurel Ct, Hartford, CT 06103"],
    ["20 Dodge St Omaha NE", "20 Dodge St, Omaha, NE 68102"],
    ["30 Park Ave, Oakwood, OH", "30 Park Ave, Oakwood, OH 45419"],
    ["30 Park Ave, Dayton, OH", "30 Park Ave, Dayton, OH 45419"],
    ["5 Canal St, Dayton, OH", "5 Canal St, Dayton, OH 45402"],
    ["Burger Barn, Dayton, OH", "46 Ludlow St, Dayton, OH 45402"],
    ["Acme Co\n20 Dodge St", "20 Dodge St, Omaha, NE 68102"],
    ["Acme Dental Co, Dayton, OH", "44 Ludlow St, Dayton, OH 45402"],
  ])("resolves %j", async (query, label) => {
    expect(await findBestMatch(query)).toMatchObject({ label, matchType: "address" });
  });

  test.each([
    "5th St & Main St, Dayton, OH",
    "corner of Fifth and Main Dayton",
    "NE corner of Fifth and Main Dayton",
    "E 5th St at Mian St 45402",
  ])("resolves the intersection %j", async (query) => {
    expect(await geocoder.findMatches(query)).toEqual([
      {
        label: "E 5th St & Main St, Dayton, OH 45402",
        lat: 39.757,
        lon: -84.19,
        matchType: "address",
      },
    ]);
  });
});

describe("what the data lacks", () => {
  test.each([
    ["a street of another city", "500 Birch St, Dayton, OH"],
    ["a street of another ZIP code", "500 Birch St 45402"],
    ["an unknown city", "412 N Alder St, Gotham, OH"],
    ["an unknown city without a state", "412 N Alder St Gotham"],
    ["a city whose name contains a known one", "412 N Alder St West Dayton OH"],
    ["a real city one letter from a known one", "412 N Alder St, Layton, UT"],
    ["the city's namesake in another state", "412 N Alder St, Dayton, KY"],
    ["a state whose code starts a suffix", "412 N Alder St, Dayton, WA"],
    ["another state, abbreviated", "412 N Alder St, Dayton, Tenn."],
    ["another state, mistyped", "412 N Alder St, Dayton, Kentuky"],
    ["an absent address after a name that is a street", "Wayne, 9 Nowhere Rd, Dayton, OH"],
    ["another city on the line above", "Santa Fe NM\n412 N Alder St"],
    ["another state's name on the line above", "Santa Fe, New Mexico\n412 N Alder St"],
    ["another city in brackets", "412 N Alder St (Santa Fe, NM)"],
    ["an absent address after a name that is an address", "60 Oak, 9 Nowhere Rd, Dayton, OH"],
    ["an absent address after a name with a number", "1-Twenty One 9 Nowhere Rd, Dayton, OH"],
    ["an absent address after a name that is a junction", "Fifth & Main, 9 Nowhere Rd, Dayton, OH"],
    ["an absent address after a spelled-out number", "1-Twenty One\n9 Via Nada, Dayton, OH"],
    ["a plus code", "QR55+2V Dayton, Ohio"],
    ["a driver's own name for a stop", "Office"],
    ["a ZIP code that contradicts the city", "500 Birch St, Cleveland, OH 45502"],
    ["a city in a state named like a city", "350 5th Ave, Buffalo, New York"],
    ["a neighboring town's street", "100 Main St, Oakwood, OH"],
    ["another directional", "412 E Alder St, Dayton, OH"],
    ["a directional on a street that has none", "100 S Main St, Dayton, OH"],
    ["another quadrant", "900 E St NE, Washington, DC"],
    ["swapped grid directionals", "915 S 2100 E, Salt Lake City, UT"],
    ["a neighboring grid street", "915 E 2200 S, Salt Lake City, UT"],
    ["a neighboring numbered street", "37-12 83rd St, Jackson Heights, NY"],
    ["a neighboring lettered street", "1800 Avenue M, Brooklyn, NY"],
    ["another suffix", "37-12 81st Ave, Jackson Heights, NY"],
    ["another highway network", "200 County Road 290, Houston, TX"],
    ["a longer street name", "60 Oak Grove Rd 45402"],
    ["a mistyped word that hides a longer name", "60 Oak Grvoe Rd, Dayton, OH"],
    ["a house number read as a street", "5 East Nowhere Stret, Dayton, OH"],
    ["a typo with nothing to confirm it", "9000 N Adler St, Dayton, OH"],
    ["streets that do not cross", "Main St & Wayne Ave, Dayton, OH"],
    ["a business at another address", "Acme Dental Co, 9 Nowhere Rd, Dayton, OH"],
    ["a directional alone", "412 W, Dayton, OH"],
    ["a city whose name starts another's", "1 Ocean Dr, Miami"],
    ["a city alone", "Dayton, OH"],
    ["the start of a name without a house number", "Lind"],
    ["a number alone", "412"],
  ])("finds nothing for %s", async (_description, query) => {
    expect(await geocoder.findMatches(query)).toEqual([]);
  });

  test.each([
    ["412 S Alder St, Dayton, OH", "S Alder St, Dayton, OH 45402"],
    ["250 Main St, Dayton, OH", "Main St, Dayton, OH 45402"],
    ["1214 Water St, Dayton, OH", "Water St, Dayton, OH 45402"],
    ["37-12 82nd St, Jackson Heights, NY", "82nd St, Jackson Heights, NY 11372"],
    ["N65W23760 Main St, Sussex, WI", "Main St, Sussex, WI 53089"],
    ["10 Ohio 48, Dayton, OH", "OH 48, Dayton, OH 45402"],
    ["10 Wayne Ave, Dayton, OH", "Wayne Ave, Dayton, OH 45402"],
    ["Wayne Ave, Dayton, OH", "Wayne Ave, Dayton, OH 45402"],
  ])("falls back to the street for %j", async (query, label) => {
    expect(await geocoder.findMatches(query)).toMatchObject([{ label, matchType: "street" }]);
  });

  test.each([
    [110, 39.7505, -84.2],
    [105, 39.7502, -84.1995],
  ])("interpolates number %i on its own side of the street", async (houseNumber, lat, lon) => {
    expect(await geocoder.findMatches(`${houseNumber} Linden Ave, Dayton, OH`)).toEqual([
      { label: `${houseNumber} Linden Ave, Dayton, OH 45402`, lat, lon, matchType: "interpolated" },
    ]);
  });

  test("does not call a lettered number exact when only the plain number is known", async () => {
    expect(await findBestMatch("412B N Alder St, Dayton, OH")).toMatchObject({
      matchType: "interpolated",
    });
  });
});

describe("a query without a city", () => {
  test.each([
    [NEAR_DAYTON, ["Dayton", "Springfield"]],
    [{ lat: 39.9, lon: -83.8 }, ["Springfield", "Dayton"]],
  ])("ranks by distance from %j", async (proximity, cities) => {
    const matches = await geocoder.geocode({ query: "412 N Alder St", proximity });
    expect(matches.map(({ label }) => label.split(", ")[1])).toEqual(cities);
  });

  test("looks nationwide when nothing is near", async () => {
    expect((await findBestMatch("20 Dodge St", NEAR_DAYTON)).label).toContain("Omaha");
  });

  test("prefers the named city to the near one", async () => {
    expect((await findBestMatch("412 N Alder St, Springfield", NEAR_DAYTON)).label).toContain(
      "Springfield",
    );
  });
});

describe("a query that is still being typed", () => {
  test("finds the address at every keystroke from the street's third letter", async () => {
    const query = "412 North Alder Street Apt 3, Dayton, Ohio 45402-1234";
    for (let length = "412 North Ald".length; length <= query.length; length += 1) {
      const typed = query.slice(0, length);
      expect([typed, (await findBestMatch(typed, NEAR_DAYTON))?.label]).toEqual([typed, ALDER]);
    }
  });

  test("does not complete a street's number", async () => {
    expect(
      await geocoder.geocode({ query: "37-12 8", proximity: { lat: 40.8, lon: -73.9 } }),
    ).toEqual([]);
  });
});

describe("arbitrary text over HTTP", () => {
  let app;
  beforeAll(async () => {
    app = await startTestApp({ geocoder });
  });
  afterAll(() => app.close());

  const addressPart = fc.constantFrom(
    ...["412", "N", "Alder", "St", "Dayton", "OH", "45402", ",", "&", "#", "1/2", "(", "\n", "\0"],
    ...[
      "99999999999",
      "37-12",
      "'",
      "\\",
      "%",
      "{",
      '"',
      "constructor",
      "hundred",
      "Hwy",
      "\uD800",
    ],
  );

  test.each([
    ["Unicode", fc.string({ unit: "binary", maxLength: MAX_QUERY_LENGTH })],
    ["address parts", fc.array(addressPart, { maxLength: 40 }).map((parts) => parts.join(" "))],
  ])(
    "answers random %s with valid matches, 404 or 400",
    async (_description, queries) => {
      await fc.assert(
        fc.asyncProperty(queries, async (query) => {
          const { status, body } = await app.post("/geocode", { query, proximity: NEAR_DAYTON });
          expect([200, 400, 404]).toContain(status);
          if (status === 200) expect(geocodeResponseSchema.safeParse(body).error).toBeUndefined();
        }),
        { seed: 1, numRuns: 200 },
      );
    },
    30_000,
  );
});
