import { describeRoutes } from "./describeRoutes";

/** Each route maps the names of a road, joined by `/`, to its length in kilometres. */
function getRoadNames(...lengthsByNames) {
  const routes = lengthsByNames.map((lengths) => {
    const edges = Object.entries(lengths).map(([key, length]) => ({
      names: key.split("/"),
      length,
      use: "road",
    }));
    const distanceM = edges.reduce((sum, edge) => sum + edge.length * 1000, 0);
    return { distanceM, durationS: 60, points: [], edges };
  });
  return describeRoutes(routes).map((route) => route.mainRoadName);
}

test("names an alternative after the road that sets it apart", () => {
  expect(getRoadNames({ Broadway: 9 }, { Broadway: 7, Speedway: 3 })).toEqual([
    "Broadway",
    "Speedway",
  ]);
});

test("does not name an alternative after a short side street", () => {
  expect(getRoadNames({ Broadway: 9 }, { Broadway: 9, Speedway: 1 })).toEqual([
    "Broadway",
    "Broadway",
  ]);
});

test.each([
  ["I 10 West/Maricopa Freeway", "I-10"],
  ["I 10 Business/Broadway", "Broadway"],
  ["AZ 210/East Aviation Parkway", "E Aviation Pkwy"],
  ["US 56", "US 56"],
  ["", null],
])("calls the road %j %j", (names, expectedName) => {
  expect(getRoadNames({ [names]: 9 })).toEqual([expectedName]);
});
