import { createLocationFromText } from "./location";
import { filterLocations, getAddressLine } from "./locationSearch";

const locations = [
  { ...createLocationFromText("412 N Alder St, Dayton, OH", "pending"), label: "Peña’s Café" },
  createLocationFromText("12 St. Clair St, Dayton, OH", "pending"),
];

test.each([
  ["penas caf", ["Peña’s Café"]],
  ["Peña's", ["Peña’s Café"]],
  [" ALDER, 412 ", ["Peña’s Café"]],
  ["12 st", ["12 St. Clair St"]],
  ["dayton", ["Peña’s Café", "12 St. Clair St"]],
  ["413 alder", []],
])("filterLocations matches %j by word prefixes", (text, expectedLabels) => {
  expect(filterLocations(locations, text).map(({ label }) => label)).toEqual(expectedLabels);
});

test("getAddressLine does not repeat a label that is the street line", () => {
  expect(locations.map(getAddressLine)).toEqual(["412 N Alder St", "Dayton, OH"]);
});
