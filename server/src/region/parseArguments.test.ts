import { parseArguments } from "./parseArguments";

const requiredArguments = ["--osm", "/data/us.osm.pbf", "--output-directory", "/srv/region"];

test("collects repeated sources and converts the budget to bytes", () => {
  const args = [...requiredArguments, "--tiger", "/a", "--tiger", "/b", "--tile-budget-mb", "2.5"];
  expect(parseArguments(args)).toMatchObject({
    tigerPaths: ["/a", "/b"],
    openAddressesPaths: [],
    tileBudgetBytes: 2_500_000,
  });
});

test.each([
  [[], "--osm is required"],
  [["--osm", "a.osm"], "--output-directory is required"],
  [[...requiredArguments, "--osm", "b.osm"], "--osm takes one file"],
  [[...requiredArguments, "--tile-budget-mb", "101"], "at most 100, received 101"],
  [[...requiredArguments, "--output"], "Unknown option '--output'"],
])("refuses %j", (args, expectedMessage) => {
  expect(() => parseArguments(args)).toThrow(expectedMessage);
});
