import { parse } from "papaparse";
import { z } from "zod";

import { REPORT_SUBJECT_PATTERN, type SendReportRequest } from "../../../contract/api";
import { CSV_COLUMNS } from "../../../contract/csv";
import { formatValidationMessage } from "../../../contract/validationMessage";
import { ApiError } from "../ApiError";

/** Tenths of a mile × mills per mile is in hundredths of a cent. */
export const UNITS_PER_CENT = 100;

/** Rounding can move the deduction of a row by less than one cent. */
const MAX_ROW_ROUNDING_UNITS = UNITS_PER_CENT;

/** The length limits are well above the app's, so that only foreign content exceeds them. */
function createTextSchema(maxLength: number) {
  return z
    .string()
    .max(maxLength)
    .regex(/^(?![=+\-@\t\r])/, "must not start like a spreadsheet formula");
}

/** Parses a decimal into an integer count of its smallest unit: `0.725` with 3 decimals is 725. */
function createDecimalSchema(decimalCount: number) {
  const pattern = new RegExp(`^\\d{1,6}(\\.\\d{1,${decimalCount}})?$`);
  return z
    .string()
    .regex(pattern, `must be a number such as ${(1).toFixed(decimalCount)}`)
    .transform((text) => Math.round(Number(text) * 10 ** decimalCount));
}

const dateSchema = z.iso.date();

const rowSchema = z
  .object({
    date: dateSchema,
    vehicle: createTextSchema(200),
    from: createTextSchema(1500),
    to: createTextSchema(1500),
    miles: z.preprocess((text) => text || null, createDecimalSchema(1).nullable()),
    tag: z.enum(["business", "personal"]),
    note: createTextSchema(500),
    rate: createDecimalSchema(3),
    deduction: createDecimalSchema(2),
  })
  .transform(({ date, miles, tag, rate, deduction }) => ({
    date,
    tag,
    /** Null for an unresolved leg. */
    distanceTenths: miles,
    rateMills: rate,
    deductionCents: deduction,
  }));

export type ReportRow = z.infer<typeof rowSchema>;

/** Holds dates and numbers only, so no text of the sender can reach the body of a mail. */
export interface Report {
  startDate: string;
  endDate: string;
  rows: ReportRow[];
}

/** Throws a 400 `ApiError` unless `csv` is a mileage report for the period in `subject`. */
export function parseReport({ subject, csv }: Omit<SendReportRequest, "recipients">): Report {
  const [, startDate = "", endDate = ""] = REPORT_SUBJECT_PATTERN.exec(subject) ?? [];
  const areDatesValid = [startDate, endDate].every((date) => dateSchema.safeParse(date).success);
  if (!areDatesValid || startDate > endDate) {
    throwInvalid("subject: must name two calendar dates, the earlier one first");
  }

  const { data, errors } = parse<string[]>(csv, { delimiter: ",", skipEmptyLines: true });
  const [header, ...records] = data;
  if (header?.length !== CSV_COLUMNS.length || header.join() !== CSV_COLUMNS.join()) {
    throwInvalid(`csv: the header must be ${CSV_COLUMNS.join()}`);
  }
  if (errors[0]) throwInvalid(`csv: ${errors[0].message}`);

  const rows = records.map((fields, index) => {
    const location = `csv: row ${index + 2}`;
    const row = parseRow(fields, location);
    if (row.date < startDate || row.date > endDate) {
      throwInvalid(`${location}: date: must be within the period in subject`);
    }
    return row;
  });
  return { startDate, endDate, rows };
}

export function getBusinessTenths(row: ReportRow): number {
  return row.tag === "business" ? (row.distanceTenths ?? 0) : 0;
}

function parseRow(fields: string[], location: string): ReportRow {
  if (fields.length !== CSV_COLUMNS.length) {
    throwInvalid(`${location}: must have ${CSV_COLUMNS.length} fields, has ${fields.length}`);
  }
  const { data: row, error } = rowSchema.safeParse(
    Object.fromEntries(CSV_COLUMNS.map((column, index) => [column, fields[index]])),
  );
  if (error) throwInvalid(`${location}: ${formatValidationMessage(error)}`);

  const exactUnits = getBusinessTenths(row) * row.rateMills;
  if (Math.abs(row.deductionCents * UNITS_PER_CENT - exactUnits) > MAX_ROW_ROUNDING_UNITS) {
    throwInvalid(`${location}: deduction: must be business miles × rate, to within a cent`);
  }
  return row;
}

function throwInvalid(message: string): never {
  throw new ApiError(400, "invalid_request", message);
}
