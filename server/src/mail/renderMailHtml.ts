import type { MailContent } from "./createMailContent";

// Mail clients need table layout and inline styles. Nothing is escaped here, because `MailContent`
// is generated from dates and numbers alone. The mail loads no image, font or link.

/** The app's palette as `[light, dark]`. */
const COLORS = {
  canvas: ["#FFFFFF", "#000000"],
  card: ["#F6F6F9", "#101014"],
  border: ["#E3E3EA", "#222228"],
  primary: ["#101014", "#F5F5F7"],
  secondary: ["#52525B", "#A6A6B0"],
  accent: ["#067A4B", "#2BD48B"],
  personal: ["#5352D1", "#9C9BFF"],
  warning: ["#A14F00", "#F7B03C"],
} as const;
type Color = keyof typeof COLORS;

const FONT = "-apple-system,BlinkMacSystemFont,Inter,'Segoe UI',Roboto,Helvetica,Arial,sans-serif";
const EYEBROW = "font-size:12px;font-weight:600;letter-spacing:.6px;text-transform:uppercase";
const TABLE = 'width="100%" cellpadding="0" cellspacing="0"';
const RULE = `border-top:1px solid ${COLORS.border[0]}`;

const DARK_STYLES = [
  ...Object.entries(COLORS).map(([name, [, dark]]) => `.text-${name}{color:${dark}!important}`),
  `.canvas{background:${COLORS.canvas[1]}!important}`,
  `.card{background:${COLORS.card[1]}!important}`,
  `td,th,.card{border-color:${COLORS.border[1]}!important}`,
].join("");

function renderText(tag: string, color: Color, style: string, text: string): string {
  return `<${tag} class="text-${color}" style="color:${COLORS[color][0]};${style}">${text}</${tag}>`;
}

function renderCard(body: string): string {
  const style = `background:${COLORS.card[0]};border:1px solid ${COLORS.border[0]};border-radius:16px`;
  return `<div class="card" style="${style};padding:16px;margin-top:12px">${body}</div>`;
}

function renderNoteCard(color: Color, title: string, detail: string): string {
  return renderCard(
    renderText("div", color, "font-weight:600", title) +
      renderText("div", "secondary", "font-size:14px;margin-top:2px", detail),
  );
}

function renderMilesCell(color: Color, label: string, miles: string): string {
  const dot = renderText("span", color, "", "●");
  const unit = renderText("span", "secondary", "font-size:14px;font-weight:400", "mi");
  return `<td width="50%">
    ${renderText("div", "secondary", EYEBROW, `${dot} ${label}`)}
    ${renderText("div", "primary", "font-size:20px;font-weight:700", `${miles} ${unit}`)}
  </td>`;
}

function renderMilesCard({ businessMiles, personalMiles }: MailContent): string {
  return renderCard(`<table role="presentation" ${TABLE}><tr>
    ${renderMilesCell("accent", "Business", businessMiles)}
    ${renderMilesCell("personal", "Personal", personalMiles)}
  </tr></table>`);
}

function renderRow(tag: "td" | "th", color: Color, style: string, cells: string[]): string {
  const renderedCells = cells.map((cell, index) =>
    renderText(tag, color, `text-align:${index === 0 ? "left" : "right"};${style}`, cell),
  );
  return `<tr>${renderedCells.join("")}</tr>`;
}

function renderRateCard({ rateRows, deduction }: MailContent): string {
  if (rateRows.length === 0) return "";
  return renderCard(`
    ${renderText("div", "secondary", `${EYEBROW};margin-bottom:8px`, "Business miles by rate")}
    <table ${TABLE}>
      ${rateRows.map((row) => renderRow("td", "primary", "padding-bottom:8px", row)).join("\n")}
      ${renderRow("td", "primary", `${RULE};padding-top:8px;font-weight:700`, ["Total", deduction])}
    </table>`);
}

function renderBreakdown({ breakdownHeader, breakdownRows }: MailContent): string {
  if (breakdownRows.length === 0) return "";
  const rowStyle = `${RULE};padding:9px 0;font-size:14px`;
  return `
    <table ${TABLE} style="margin:28px 0 16px">
      ${renderRow("th", "secondary", `${EYEBROW};font-size:11px;letter-spacing:0;padding-bottom:8px`, breakdownHeader)}
      ${breakdownRows.map((row) => renderRow("td", "primary", rowStyle, row)).join("\n")}
    </table>`;
}

export function renderMailHtml(content: MailContent): string {
  const preview = `${content.deduction} for ${content.businessMiles} business miles.`;
  const amountStyle = "font-size:44px;line-height:1.15;font-weight:800;letter-spacing:-1px";
  return `<!doctype html>
<html lang="en">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width,initial-scale=1">
  <meta name="color-scheme" content="light dark">
  <meta name="format-detection" content="telephone=no,date=no,address=no">
  <title>Mileage report</title>
  <style>@media (prefers-color-scheme:dark){${DARK_STYLES}}</style>
</head>
<body class="canvas" style="margin:0;background:${COLORS.canvas[0]}">
  <div style="display:none">${preview}</div>
  <div style="max-width:520px;margin:0 auto;padding:32px 16px;font:15px/1.4 ${FONT};font-variant-numeric:tabular-nums">
    ${renderText("div", "accent", "font-weight:700", "Mileage Ledger")}
    ${renderText("h1", "primary", "margin:12px 0 0;font-size:28px;line-height:1.2", "Mileage report")}
    ${renderText("div", "secondary", "margin-top:2px", content.period)}

    ${renderText("div", "secondary", `${EYEBROW};margin-top:28px`, content.deductionLabel)}
    ${renderText("div", "accent", amountStyle, content.deduction)}
    ${renderText("div", "secondary", "font-size:14px;margin-bottom:20px", content.scopeNote)}

    ${content.warnings.map(({ title, detail }) => renderNoteCard("warning", title, detail)).join("")}
    ${renderMilesCard(content)}
    ${renderRateCard(content)}
    ${renderBreakdown(content)}
    ${renderNoteCard("primary", `Attached: ${content.attachmentName}`, content.attachmentNote)}
    ${renderText("p", "secondary", "margin:24px 0 0;font-size:12px", content.footer)}
  </div>
</body>
</html>`;
}
