import type { MailContent } from "./createMailContent";

export function renderMailText(content: MailContent): string {
  const paragraphs = [
    ["Mileage report", content.period],
    [
      `${content.deductionLabel}: ${content.deduction}`,
      `Business miles: ${content.businessMiles}`,
      `Personal miles: ${content.personalMiles}`,
      content.scopeNote,
    ],
    content.warnings.map(({ title, detail }) => `${title}. ${detail}`),
    content.rateRows.map(([label, amount]) => `${label}: ${amount}`),
    content.breakdownRows.map(
      ([date, business, personal, deduction]) =>
        `${date}: ${business} business, ${personal} personal, ${deduction}`,
    ),
    [`Attached: ${content.attachmentName}`, content.attachmentNote],
    [content.footer],
  ];
  return paragraphs
    .filter((lines) => lines.length > 0)
    .map((lines) => `${lines.join("\n")}\n`)
    .join("\n");
}
