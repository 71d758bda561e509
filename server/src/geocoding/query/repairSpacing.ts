const SUFFIX =
  "St|Street|Ave|Avenue|Rd|Road|Dr|Drive|Ln|Lane|Ct|Court|Blvd|Boulevard|Way|Pl|Place|Cir|Circle|Pkwy|Hwy";

const REPAIRS: [pattern: RegExp, replacement: string][] = [
  // Copying from a web page can drop the line break: "412 N Alder StDayton".
  [new RegExp(String.raw`(?<=\d.* \w{3,} (?:${SUFFIX}))(?=[A-Z][a-z])`, "g"), ", "],
  // "412Alder St", "OH45402".
  [/(?<=^\d+)(?=[a-z]{4})|(?<=[ ,][a-z]{2})(?=\d{5}(?:-\d{4})?\W*$)/gi, " "],
  // A thousands separator: "4,971 Janet Ct".
  [/(?<=^\d\d?),(?=\d{3} [a-z])/gi, ""],
  // After a house number, a slash separates lines and does not join two streets.
  [/(?<=^\d+ [a-z].*) \/ /gi, ", "],
  // The end of a sentence. A period after a short word marks an abbreviation.
  [/(?<=[a-z]{5})(?<!north|south|saint|mount)[.!?]+ /gi, ", "],
  // "So. Main St" and "No. Main St".
  [/(?<=^\d+ [ns])o\b(?=\.? (?!name\b)\w)/gi, ""],
];

/** Restores the separators that copying loses, and removes those that split a word or a number. */
export function repairSpacing(query: string): string {
  return REPAIRS.reduce(
    (text, [pattern, replacement]) => text.replace(pattern, replacement),
    query,
  );
}
