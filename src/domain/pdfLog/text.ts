/** A flag, or a character with its combining marks, skin tone and joined emoji. Hermes has no `Intl.Segmenter`. */
const GRAPHEME_PATTERN = /[\u{1F1E6}-\u{1F1FF}]{2}|.(?:\p{M}|[\u{1F3FB}-\u{1F3FF}]|\u200D.)*/gu;

/** Upper bounds, in em, of the advance widths in regular Helvetica and Arial, which share their metrics. */
const WIDTH_CLASSES: [RegExp, number][] = [
  [/^[ !',./:;I[\\\]fijlt|]$/, 0.28],
  [/^[()\-`r{}’]$/, 0.34],
  [/^[#$*?_"0-9a-hknopqsu-vx-z]$/, 0.56],
  [/^[&+<=>^~ABEFJKLPSTVXYZ]$/, 0.67],
  [/^[CDGHNOQRUw]$/, 0.78],
  [/^[ -~\u00A0-\u017F]$/, 1.02],
];
/** Per code point of an emoji or another script, whose fallback font is unknown. */
const FALLBACK_WIDTH = 1.5;

function measureGrapheme(grapheme: string): number {
  const widthClass = WIDTH_CLASSES.find(([pattern]) => pattern.test(grapheme));
  return widthClass?.[1] ?? FALLBACK_WIDTH * [...grapheme].length;
}

function wrapParagraph(paragraph: string, maxWidthEm: number): string[] {
  const lines: string[] = [];
  let line = "";
  let lineWidth = 0;

  function append(text: string, width: number, separator = "") {
    const separatorWidth = line === "" || separator === "" ? 0 : measureGrapheme(separator);
    if (line !== "" && lineWidth + separatorWidth + width > maxWidthEm) {
      lines.push(line);
      line = "";
    }
    lineWidth = line === "" ? width : lineWidth + separatorWidth + width;
    line = line === "" ? text : line + separator + text;
  }

  for (const word of paragraph.split(/\s+/)) {
    const graphemes: string[] = word.match(GRAPHEME_PATTERN) ?? [];
    const wordWidth = graphemes.reduce((sum, grapheme) => sum + measureGrapheme(grapheme), 0);
    if (wordWidth <= maxWidthEm) {
      append(word, wordWidth, " ");
    } else {
      graphemes.forEach((grapheme, index) =>
        append(grapheme, measureGrapheme(grapheme), index === 0 ? " " : ""),
      );
    }
  }
  return [...lines, line];
}

/** Breaks `text` into lines no wider than `width` pixels. It keeps line breaks and omits blank lines. */
export function wrapText(text: string, width: number, fontSize: number): string[] {
  return text
    .split(/[\n\r\u2028\u2029]/)
    .map((paragraph) => paragraph.trim())
    .filter((paragraph) => paragraph !== "")
    .flatMap((paragraph) => wrapParagraph(paragraph, width / fontSize));
}
