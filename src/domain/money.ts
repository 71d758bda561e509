/**
 * Distances are integer tenths of a mile, rates are integer thousandths of a dollar (mills) and
 * amounts are integer cents, so that no calculation meets a floating-point error.
 */

const METERS_PER_MILE = 1609.344;
/** Tenths × mills is in hundredths of a cent. */
const UNITS_PER_CENT = 100;

export function convertMetersToTenths(distanceM: number): number {
  return Math.round((distanceM * 10) / METERS_PER_MILE);
}

/** Rounds half up. */
export function calculateDeductionCents(distanceTenths: number, rateMills: number): number {
  return Math.floor((distanceTenths * rateMills + UNITS_PER_CENT / 2) / UNITS_PER_CENT);
}

/** Splits the deduction for the sum of `distancesTenths` among them by largest remainder. */
export function allocateDeductionCents(distancesTenths: number[], rateMills: number): number[] {
  const shares = distancesTenths.map((distanceTenths) => ({
    cents: Math.floor((distanceTenths * rateMills) / UNITS_PER_CENT),
    remainder: (distanceTenths * rateMills) % UNITS_PER_CENT,
  }));
  const totalCents = calculateDeductionCents(
    sumBy(distancesTenths, (tenths) => tenths),
    rateMills,
  );
  const unallocatedCents = totalCents - sumBy(shares, (share) => share.cents);
  const byRemainder = [...shares].sort((a, b) => b.remainder - a.remainder);
  for (const share of byRemainder.slice(0, unallocatedCents)) share.cents += 1;
  return shares.map((share) => share.cents);
}

export function sumBy<T>(items: readonly T[], getValue: (item: T) => number): number {
  return items.reduce((sum, item) => sum + getValue(item), 0);
}
