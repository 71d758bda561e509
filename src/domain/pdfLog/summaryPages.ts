import escapeHtml from "escape-html";

import { getMonthKey, type IsoDate } from "../dates";
import {
  formatCount,
  formatDate,
  formatDateRange,
  formatDollarChange,
  formatDollars,
  formatMiles,
  formatMonth,
  formatMonthList,
  formatRate,
} from "../format";
import { groupBy } from "../groupBy";
import { sumTotals } from "../report";
import { isPurposeMissing } from "../review";
import { formatOdometer } from "../taxYear/odometer";
import { formatPercent, listScheduleCLines, type TaxYearSummary } from "../taxYear/summary";
import {
  listOdometerWarnings,
  listScheduleCWarnings,
  type TaxYearWarning,
} from "../taxYear/warnings";
import { CONTENT_HEIGHT, CONTENT_WIDTH, paginateBlocks, type Block } from "./layout";
import { wrapText } from "./text";

export const NOTE_FONT_SIZE = 10;
export const VEHICLE_FONT_SIZE = 14;
const NOT_ENTERED = "Not entered";

const METHOD_NOTES = [
  "Miles are the road distance between consecutive stops. Source: Map is the shortest route that the map proposed, Chosen is another route that the driver selected, and Manual is a distance that the driver typed.",
  "Each day’s business miles × rate is rounded to the cent once, and shared among that day’s legs. Logged is when the driver entered the leg’s stops. ~ marks an approximate arrival time.",
];

function createBlock(className: string, height: number, html: string): Block {
  return { html: `<div class="${className}" style="height:${height}px">${html}</div>`, height };
}

function createRow(className: string, cells: string[], height = 20): Block {
  return createBlock(`row ${className}`, height, cells.map((cell) => `<p>${cell}</p>`).join(""));
}

function createHeading(cells: string[], className = ""): Block {
  return { ...createRow(`heading ${className}`, cells, 36), keepsWithNext: true };
}

function createParagraph(className: string, text: string, fontSize = NOTE_FONT_SIZE): Block {
  const lines = wrapText(text, CONTENT_WIDTH, fontSize);
  return createBlock(className, lines.length * (fontSize + 3) + 4, escapeHtml(lines.join("\n")));
}

function listTitleBlocks(summary: TaxYearSummary, today: IsoDate): Block[] {
  const { vehicle, report, year, businessFraction } = summary;
  const coverage = today < report.period.endDate ? `Year to date, as of ${formatDate(today)}` : "";
  const figures = [
    [report.isEstimate ? "Estimated deduction" : "Deduction", formatDollars(summary.expenseCents)],
    ["Business miles", formatMiles(report.businessTenths)],
    ["Business use", businessFraction === null ? "–" : formatPercent(businessFraction)],
  ];
  return [
    createBlock("title", 40, `<h1>${year} Mileage Log</h1><p>${coverage}</p>`),
    createParagraph(
      "vehicle",
      [vehicle.name, vehicle.plateNote].filter(Boolean).join(" · "),
      VEHICLE_FONT_SIZE,
    ),
    createBlock(
      "figures",
      70,
      figures.map(([label, value]) => `<p><small>${label}</small><b>${value}</b></p>`).join(""),
    ),
  ];
}

function listLogWarnings({ report }: TaxYearSummary): TaxYearWarning[] {
  const { missingMonths, unresolvedLegCount, days } = report;
  const missingPurposeCount = days.flatMap((day) => day.legs.filter(isPurposeMissing)).length;
  return [
    missingMonths.length > 0 && {
      title: "This log is incomplete",
      message: `${formatMonthList(missingMonths)} could not be read, so those miles are missing.`,
    },
    unresolvedLegCount > 0 && {
      title: `${formatCount(unresolvedLegCount, "leg has", "legs have")} no miles`,
      message: "A leg without miles counts as 0.",
    },
    missingPurposeCount > 0 && {
      title: `${formatCount(missingPurposeCount, "business leg has", "business legs have")} no purpose`,
      message: "The log marks each one.",
    },
  ].filter((warning) => warning !== false);
}

function listWarningBlocks(summary: TaxYearSummary): Block[] {
  return [listLogWarnings, listScheduleCWarnings, listOdometerWarnings]
    .flatMap((listWarnings) => listWarnings(summary))
    .map(({ title, message }) => createParagraph("note warning", `${title}. ${message}`));
}

function listScheduleCBlocks(summary: TaxYearSummary): Block[] {
  return [
    createHeading(["Schedule C (Form 1040)"]),
    ...listScheduleCLines(summary).map(({ lineNumber, label, detail = "", value }) =>
      createRow("", [
        `<b class="line">Line ${lineNumber}</b>${label} <small>${detail}</small>`,
        value === null ? NOT_ENTERED : `<b>${value}</b>`,
      ]),
    ),
  ];
}

function listExpenseBlocks({ report, expenseCents }: TaxYearSummary): Block[] {
  const rateRows = report.rateLines.map((line) => [
    `${formatMiles(line.businessTenths)} business miles × ${formatRate(line.rateMills)}${line.isEstimate ? " (estimate)" : ""} <small>${formatDateRange(line.firstDate, line.lastDate)}</small>`,
    formatDollars(line.amountCents),
  ]);
  if (report.roundingCents !== 0) {
    rateRows.push(["Rounding each day to the cent", formatDollarChange(report.roundingCents)]);
  }
  return [
    createHeading(["How line 9 adds up"]),
    ...rateRows.map((cells) => createRow("", cells)),
    createRow("subtotal", ["Mileage total", formatDollars(report.deductionCents)]),
    createRow("", ["Parking and tolls", formatDollars(report.tollsCents)]),
    createRow("sum", ["Car and truck expenses", formatDollars(expenseCents)]),
  ];
}

function listOdometerBlocks({ odometer, year }: TaxYearSummary): Block[] {
  const formatReading = (tenths: number | null) =>
    tenths === null ? NOT_ENTERED : formatOdometer(tenths);
  const total = odometer.totalTenths === null ? "–" : formatOdometer(odometer.totalTenths);
  return [
    createHeading(["Odometer"]),
    createRow("", [`Start of ${year}`, formatReading(odometer.startTenths)]),
    createRow("", [`End of ${year}`, formatReading(odometer.endTenths)]),
    createRow("sum", ["Total miles", total]),
  ];
}

function listMonthBlocks({ report }: TaxYearSummary): Block[] {
  const createTotalsRow = (className: string, label: string, days: typeof report.days) => {
    const { businessTenths, personalTenths, deductionCents, tollsCents } = sumTotals(days);
    const miles = [businessTenths, personalTenths].map(formatMiles);
    const amounts = [deductionCents, tollsCents].map(formatDollars);
    return createRow(`columns ${className}`, [label, ...miles, ...amounts], 17);
  };
  const months = groupBy(report.days, (day) => getMonthKey(day.date));
  return [
    createHeading(
      ["By month", "Business miles", "Personal miles", "Mileage", "Parking and tolls"],
      "columns",
    ),
    ...[...months].map(([month, days]) => createTotalsRow("", formatMonth(month), days)),
    createTotalsRow("sum", "Total", report.days),
  ];
}

/** One page, unless the year has many rates or warnings. */
export function renderSummaryPages(summary: TaxYearSummary, today: IsoDate): string[] {
  const blocks = [
    ...listTitleBlocks(summary, today),
    ...listWarningBlocks(summary),
    ...listScheduleCBlocks(summary),
    ...listExpenseBlocks(summary),
    ...listOdometerBlocks(summary),
    ...listMonthBlocks(summary),
    { ...createBlock("spacer", 14, ""), keepsWithNext: true },
    ...METHOD_NOTES.map((note) => createParagraph("note", note)),
  ];
  return paginateBlocks(blocks, CONTENT_HEIGHT).map((page) =>
    page.map((block) => block.html).join(""),
  );
}
