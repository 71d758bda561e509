import { z } from "zod";

export const irsRateTableSchema = z.object({
  /** A date in a later year takes the last rate as an estimate. */
  confirmedThroughYear: z.int(),
  /** Ascending by `effectiveDate`. `rateMills` is in thousandths of a dollar per mile. */
  rates: z
    .array(z.object({ effectiveDate: z.iso.date(), rateMills: z.int().min(10).max(5000) }))
    .min(1),
});
export type IrsRateTable = z.infer<typeof irsRateTableSchema>;

/** The IRS standard mileage rate for business use. Add a row only from the IRS notice that sets it. */
export const IRS_RATE_TABLE: IrsRateTable = {
  confirmedThroughYear: 2026,
  rates: [
    { effectiveDate: "2018-01-01", rateMills: 545 },
    { effectiveDate: "2019-01-01", rateMills: 580 },
    { effectiveDate: "2020-01-01", rateMills: 575 },
    { effectiveDate: "2021-01-01", rateMills: 560 },
    { effectiveDate: "2022-01-01", rateMills: 585 },
    { effectiveDate: "2022-07-01", rateMills: 625 },
    { effectiveDate: "2023-01-01", rateMills: 655 },
    { effectiveDate: "2024-01-01", rateMills: 670 },
    { effectiveDate: "2025-01-01", rateMills: 700 },
    { effectiveDate: "2026-01-01", rateMills: 725 },
    { effectiveDate: "2026-07-01", rateMills: 760 },
  ],
};
