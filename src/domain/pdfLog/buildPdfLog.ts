import escapeHtml from "escape-html";

import type { IsoDate } from "../dates";
import { formatDate } from "../format";
import type { TaxYearSummary } from "../taxYear/summary";
import { PAGE_WIDTH } from "./layout";
import { renderLegPages } from "./legTable";
import { STYLESHEET } from "./stylesheet";
import { renderSummaryPages } from "./summaryPages";

/** `mileage-log-2026-subaru-outback.pdf` */
function getFileName({ year, vehicle }: TaxYearSummary): string {
  const nameWords = vehicle.name.toLowerCase().match(/[\p{L}\p{N}]+/gu) ?? [];
  return `${["mileage-log", year, ...nameWords].join("-")}.pdf`;
}

/** The summary and then every leg, as HTML with one `section` per US Letter page. */
export function buildPdfLog(
  summary: TaxYearSummary,
  today: IsoDate,
): { name: string; html: string } {
  const { year, vehicle, report } = summary;
  const pages = [...renderSummaryPages(summary, today), ...renderLegPages(report.days, year)];
  const title = `${year} Mileage Log${report.missingMonths.length > 0 ? " (incomplete)" : ""}`;
  const vehicleName = escapeHtml(vehicle.name);
  const header = `<header><b>${title}</b><p>${vehicleName}</p></header>`;
  const credit = `Prepared ${formatDate(today)} with Mileage Ledger from the driver’s own entries. This is not an IRS form.`;
  const sections = pages.map(
    (content, index) =>
      `<section>${header}<main>${content}</main><footer><p>${credit}</p><p>Page ${index + 1} of ${pages.length}</p></footer></section>`,
  );
  return {
    name: getFileName(summary),
    html: `<!DOCTYPE html><html lang="en"><head><meta charset="utf-8"><meta name="viewport" content="width=${PAGE_WIDTH}"><title>${title}, ${vehicleName}</title><style>${STYLESHEET}</style></head><body>${sections.join("")}</body></html>`,
  };
}
