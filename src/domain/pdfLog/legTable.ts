import escapeHtml from "escape-html";

import { getMonthKey, HOUR_MS, toLocalTime } from "../dates";
import { allocateLegCents, getArrivalMinute, type Day } from "../day";
import {
  formatCount,
  formatDate,
  formatDollars,
  formatMiles,
  formatMonth,
  formatRate,
  formatTime,
} from "../format";
import { groupBy } from "../groupBy";
import type { Leg } from "../leg";
import { formatLocation } from "../location";
import type { Stop } from "../records/month";
import { sumTotals } from "../report";
import { isPurposeMissing } from "../review";
import { CONTENT_HEIGHT, paginateBlocks, type Block } from "./layout";
import { wrapText } from "./text";

export const LINE_HEIGHT = 12;
export const PRIMARY_FONT_SIZE = 10;
export const SECONDARY_FONT_SIZE = 9;
export const CELL_GAP = 8;
const TABLE_HEADER_HEIGHT = 32;
const ROW_PADDING = 7;
const MONTH_ROW_HEIGHT = 26;
/** A longer leg continues in further rows, so that no row is taller than a page. */
const MAX_ROW_LINE_COUNT = 24;

const LOCATION_WIDTH = 180;
const PURPOSE_WIDTH = 118;
/** The widths sum to `CONTENT_WIDTH`. */
const COLUMNS = [
  { title: "Date", subtitle: "Arrival", width: 52 },
  { title: "From", width: LOCATION_WIDTH },
  { title: "To", width: LOCATION_WIDTH },
  { title: "Purpose", width: PURPOSE_WIDTH },
  { title: "Miles", subtitle: "Source", width: 42 },
  { title: "Amount", subtitle: "Rate", width: 56 },
  { title: "Parking", subtitle: "and tolls", width: 50 },
  { title: "Logged", width: 58 },
];
const SOURCE_LABELS = { proposed: "Map", chosen: "Chosen", manual: "Manual" };

/** One HTML fragment per line. */
type Cell = string[];

function renderSecondary(html: string): string {
  return `<small>${html}</small>`;
}

/** A log repeats its places, purposes and times, so each is formatted once. */
function memoize<Key, Value>(compute: (key: Key) => Value): (key: Key) => Value {
  const cache = new Map<Key, Value>();
  return (key) => {
    const value = cache.get(key) ?? compute(key);
    cache.set(key, value);
    return value;
  };
}

function createCellRenderer() {
  const createWrapper = (width: number, fontSize: number) =>
    memoize((text: string) => wrapText(text, width - CELL_GAP, fontSize).map(escapeHtml));
  const wrapName = createWrapper(LOCATION_WIDTH, PRIMARY_FONT_SIZE);
  const wrapAddress = createWrapper(LOCATION_WIDTH, SECONDARY_FONT_SIZE);
  const wrapNote = createWrapper(PURPOSE_WIDTH, PRIMARY_FONT_SIZE);
  const formatMinute = memoize(formatTime);
  const formatShortDate = memoize((date: string) => formatDate(date, "MMM d"));

  function renderLocation(stop: Stop): Cell {
    const address = formatLocation(stop).slice(stop.label.length + 1);
    // An address that needs several lines breaks after the street, not before the ZIP code.
    const fitsOneLine = wrapAddress(address).length <= 1;
    const addressLines = wrapAddress(fitsOneLine ? address : address.replace(", ", ",\n"));
    return [...wrapName(stop.label), ...addressLines.map(renderSecondary)];
  }

  function renderPurpose(leg: Leg): Cell {
    if (isPurposeMissing(leg)) return ["<em>No purpose given</em>"];
    if (leg.tag === "business") return wrapNote(leg.note);
    return [`<i>${leg.isCommute ? "Commuting" : "Personal"}</i>`, ...wrapNote(leg.note)];
  }

  /** A leg is logged once both of its stops are. */
  function renderLoggedTime({ from, to }: Leg): Cell {
    const logged = toLocalTime(Math.max(from.loggedAt, to.loggedAt), to.utcOffsetMinutes);
    const delayDayCount = (Date.parse(logged.date) - Date.parse(to.date)) / (24 * HOUR_MS);
    if (delayDayCount === 0) return ["Same day", renderSecondary(formatMinute(logged.minuteOfDay))];
    const delay = `${delayDayCount > 0 ? "+" : "−"}${formatCount(Math.abs(delayDayCount), "day")}`;
    return [formatDate(logged.date, "MM/dd/yyyy"), renderSecondary(delay)];
  }

  return function renderCells(day: Day, leg: Leg, cents: number): Cell[] {
    const isBusiness = leg.tag === "business";
    const arrival = `${leg.to.isTimeApproximate ? "~" : ""}${formatMinute(getArrivalMinute(leg.to))}`;
    const rate = `${formatRate(day.rateMills)}${day.rateSource === "estimate" ? " est." : ""}`;
    return [
      [formatShortDate(day.date), renderSecondary(arrival)],
      renderLocation(leg.from),
      renderLocation(leg.to),
      renderPurpose(leg),
      leg.status === "ready"
        ? [formatMiles(leg.distanceTenths), renderSecondary(SOURCE_LABELS[leg.routeSource])]
        : ["<em>None</em>"],
      isBusiness ? [formatDollars(cents), renderSecondary(rate)] : ["–"],
      isBusiness && leg.tollsCents > 0 ? [formatDollars(leg.tollsCents)] : [],
      renderLoggedTime(leg),
    ];
  };
}

function renderLegRows(cells: Cell[], className: string): Block[] {
  const lineCount = Math.max(...cells.map((cell) => cell.length));
  const rows: Block[] = [];
  for (let start = 0; start < lineCount; start += MAX_ROW_LINE_COUNT) {
    const end = Math.min(start + MAX_ROW_LINE_COUNT, lineCount);
    const height = (end - start) * LINE_HEIGHT + ROW_PADDING;
    const html = cells.map((cell, index) =>
      start > 0 && index === 0 ? renderSecondary("continued") : cell.slice(start, end).join("\n"),
    );
    rows.push({
      html: `<tr class="${start > 0 ? `${className} continued` : className}" style="height:${height}px"><td>${html.join("</td><td>")}</td></tr>`,
      height,
    });
  }
  return rows;
}

function renderTotalRow(title: string, days: Day[], className: string): Block {
  const { businessTenths, deductionCents, tollsCents } = sumTotals(days);
  return {
    html: `<tr class="${className}" style="height:${MONTH_ROW_HEIGHT}px"><td colspan="4">${title}</td><td>${formatMiles(businessTenths)}</td><td>${formatDollars(deductionCents)}</td><td>${formatDollars(tollsCents)}</td><td></td></tr>`,
    height: MONTH_ROW_HEIGHT,
  };
}

function listRows(days: Day[], year: number): Block[] {
  const renderCells = createCellRenderer();
  const rows: Block[] = [];
  for (const [month, monthDays] of groupBy(days, (day) => getMonthKey(day.date))) {
    rows.push({
      html: `<tr class="month" style="height:${MONTH_ROW_HEIGHT}px"><td colspan="${COLUMNS.length}">${formatMonth(month)}</td></tr>`,
      height: MONTH_ROW_HEIGHT,
      keepsWithNext: true,
    });
    for (const day of monthDays) {
      const legCents = allocateLegCents(day);
      day.legs.forEach((leg, index) => {
        const className = `leg ${leg.tag}${index === 0 ? " first" : ""}`;
        rows.push(...renderLegRows(renderCells(day, leg, legCents[index] ?? 0), className));
      });
    }
    appendTotalRow(
      rows,
      renderTotalRow(`Business total, ${formatMonth(month)}`, monthDays, "total"),
    );
  }
  appendTotalRow(rows, renderTotalRow(`Business total, ${year}`, days, "total year"));
  return rows;
}

/** A total never starts a page. */
function appendTotalRow(rows: Block[], totalRow: Block): void {
  const lastRow = rows.at(-1);
  if (lastRow) lastRow.keepsWithNext = true;
  rows.push(totalRow);
}

/** One table per page, since WebKit does not repeat a table's header when it prints. */
export function renderLegPages(days: Day[], year: number): string[] {
  const daysWithLegs = days.filter((day) => day.legs.length > 0);
  if (daysWithLegs.length === 0) return [];
  const headerCells = COLUMNS.map(
    ({ title, subtitle = "", width }) =>
      `<th style="width:${width}px">${title}\n${renderSecondary(subtitle)}</th>`,
  );
  const header = `<thead><tr style="height:${TABLE_HEADER_HEIGHT}px">${headerCells.join("")}</tr></thead>`;
  return paginateBlocks(listRows(daysWithLegs, year), CONTENT_HEIGHT - TABLE_HEADER_HEIGHT).map(
    (rows) => `<table>${header}<tbody>${rows.map((row) => row.html).join("")}</tbody></table>`,
  );
}
