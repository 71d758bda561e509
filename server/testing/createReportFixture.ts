import { unparse } from "papaparse";

import { formatReportSubject, type SendReportRequest } from "../../contract/api";
import { CSV_COLUMNS, type CsvColumn } from "../../contract/csv";

const DEFAULT_ROW: Record<CsvColumn, string> = {
  date: "2026-07-01",
  vehicle: "Outback",
  from: "Home, 100 Main St, Fairhaven, KS 67999",
  to: "Office, 742 Prairie Rd, Fairhaven, KS 67999",
  miles: "10.0",
  tag: "business",
  note: "Listing appointment",
  rate: "0.76",
  deduction: "7.60",
};

/** A request with one CSV row per element of `rows`, each overriding a 10-mile business leg. */
export function createReportFixture(
  rows: Partial<typeof DEFAULT_ROW>[] = [{}],
  [startDate, endDate] = ["2026-01-01", "2026-12-31"],
): SendReportRequest {
  const data = rows.map((row) => ({ ...DEFAULT_ROW, ...row }));
  return {
    recipients: ["accountant@example.com"],
    subject: formatReportSubject(startDate, endDate),
    csv: `\uFEFF${unparse({ fields: [...CSV_COLUMNS], data })}`,
  };
}
