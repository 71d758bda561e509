import {
  CONTENT_HEIGHT,
  CONTENT_WIDTH,
  PAGE_FOOTER_HEIGHT,
  PAGE_HEADER_HEIGHT,
  PAGE_HEIGHT,
  PAGE_MARGIN,
  PAGE_WIDTH,
} from "./layout";
import { CELL_GAP, LINE_HEIGHT, PRIMARY_FONT_SIZE, SECONDARY_FONT_SIZE } from "./legTable";
import { NOTE_FONT_SIZE, VEHICLE_FONT_SIZE } from "./summaryPages";

const INK = "#101014";
const GRAY = "#52525B";
const RULE = "#CFCFD9";
const ACCENT = "#067A4B";
const WARNING = "#A14F00";

/**
 * Nothing hides overflow: a glyph wider than `wrapText` assumes wraps again and moves the rest down.
 * No meaning depends on a background or on colour, which a printer can drop.
 */
export const STYLESHEET = `
@page { size: letter; margin: 0; }
* { box-sizing: border-box; margin: 0; padding: 0; }
html { -webkit-text-size-adjust: none; -webkit-print-color-adjust: exact; }
body { width: ${PAGE_WIDTH}px; color: ${INK}; background: #FFFFFF; font: 11px/14px Helvetica, Arial, sans-serif; }
small { color: ${GRAY}; font-size: ${SECONDARY_FONT_SIZE}px; font-weight: normal; line-height: 1; }
em { color: ${WARNING}; }

section { min-height: ${PAGE_HEIGHT}px; padding: ${PAGE_MARGIN}px ${PAGE_MARGIN}px 0; }
section + section { page-break-before: always; }
header, footer { display: flex; justify-content: space-between; color: ${GRAY}; font-size: 10px; white-space: nowrap; }
header { height: ${PAGE_HEADER_HEIGHT}px; padding-top: 7px; border-top: 3px solid ${ACCENT}; }
header b { color: ${INK}; }
main { min-height: ${CONTENT_HEIGHT}px; }
footer { height: ${PAGE_FOOTER_HEIGHT}px; align-items: flex-end; }

.title { display: flex; justify-content: space-between; align-items: baseline; }
h1 { font-size: 28px; line-height: 36px; letter-spacing: -0.5px; }
.vehicle { font-size: ${VEHICLE_FONT_SIZE}px; line-height: ${VEHICLE_FONT_SIZE + 3}px; white-space: pre-wrap; }
.figures { display: flex; padding: 6px 0 8px; }
.figures p { flex: 1; padding: 9px 12px; border: 1px solid ${RULE}; border-radius: 8px; }
.figures p + p { margin-left: 8px; }
.figures small { display: block; letter-spacing: 0.6px; text-transform: uppercase; }
.figures b { font-size: 22px; line-height: 30px; }
.figures p:first-child b { color: ${ACCENT}; }
.note { color: ${GRAY}; font-size: ${NOTE_FONT_SIZE}px; line-height: ${NOTE_FONT_SIZE + 3}px; white-space: pre-wrap; }
.warning { color: ${WARNING}; }
.row { display: flex; align-items: center; border-bottom: 1px solid #E3E3EA; white-space: nowrap; }
.row p:first-child { flex: 1; }
.row small { margin-left: 6px; font-size: 10px; }
.row .line { display: inline-block; width: 64px; }
.columns p + p { width: 130px; text-align: right; }
.heading { align-items: flex-end; padding-bottom: 4px; border-color: ${INK}; color: ${GRAY}; font-size: 10px; }
.heading p:first-child { color: ${INK}; font-size: 12px; font-weight: bold; }
.subtotal { font-weight: bold; }
.sum { border: 0; font-weight: bold; }

table { width: ${CONTENT_WIDTH}px; border-spacing: 0; table-layout: fixed; font-size: ${PRIMARY_FONT_SIZE}px; line-height: ${LINE_HEIGHT}px; }
tr { page-break-inside: avoid; }
th, td { padding: 3px ${CELL_GAP}px 0 0; text-align: left; vertical-align: top; white-space: pre-wrap; overflow-wrap: break-word; }
th { border-bottom: 1px solid ${INK}; }
th:nth-child(n + 5), .leg td:nth-child(n + 5), .total td + td { padding-right: 0; text-align: right; white-space: pre; }
.leg td { border-top: 1px solid #EEEEF3; }
.first td { border-top-color: #A6A6B0; }
.continued td { border-top-color: transparent; }
.personal td { color: #686872; }
.month td { padding-top: 9px; color: ${ACCENT}; font-size: 12px; font-weight: bold; }
.total td { padding-top: 6px; border-top: 1px solid ${INK}; font-weight: bold; }
.year td { border-top: 3px double ${INK}; }
`;
