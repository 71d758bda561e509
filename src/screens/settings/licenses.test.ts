import { dependencies } from "../../../package.json";
import licenses from "./licenses.json";

test("lists every direct dependency (`npm run licenses` updates the list)", () => {
  const listedNames = licenses.packages.map(({ name }) => name);

  expect(Object.keys(dependencies).filter((name) => !listedNames.includes(name))).toEqual([]);
});
