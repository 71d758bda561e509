import fc from "fast-check";

import {
  allocateDeductionCents,
  calculateDeductionCents,
  convertMetersToTenths,
  sumBy,
} from "./money";

test.each([
  [1000, 725, 7250],
  [1000, 760, 7600],
  [164, 725, 1189],
  [52, 725, 377],
  [120, 760, 912],
  [31, 760, 236],
])("%i tenths at %i mills is %i cents", (distanceTenths, rateMills, expectedCents) => {
  expect(calculateDeductionCents(distanceTenths, rateMills)).toBe(expectedCents);
});

test("rounds half a cent up: 3.0 mi at 0.725 is $2.18", () => {
  expect(calculateDeductionCents(30, 725)).toBe(218);
});

test("rounds the distance before the deduction: 10,000 m at 0.70 is 6.2 mi and $4.34", () => {
  const distanceTenths = convertMetersToTenths(10_000);
  expect([distanceTenths, calculateDeductionCents(distanceTenths, 700)]).toEqual([62, 434]);
});

test("allocates $6.53 among three 3.0 mi legs at 0.725", () => {
  expect(allocateDeductionCents([30, 30, 30], 725)).toEqual([218, 218, 217]);
});

test("each allocated share is within a cent of its exact value, and the shares sum to the total", () => {
  const property = fc.property(
    fc.array(fc.nat(9990)),
    fc.integer({ min: 10, max: 5000 }),
    (distances, rateMills) => {
      const shares = allocateDeductionCents(distances, rateMills);
      expect(sumBy(shares, Number)).toBe(
        calculateDeductionCents(sumBy(distances, Number), rateMills),
      );
      shares.forEach((cents, index) =>
        expect(Math.abs(cents * 100 - distances[index] * rateMills)).toBeLessThan(100),
      );
    },
  );
  fc.assert(property, { seed: 1 });
});
