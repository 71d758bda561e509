import { listStreetNames, readHighway } from "../../geocoding/text/streetName";
import { tokenize } from "../../geocoding/text/tokenize";
import { COMMON_SUFFIXES, DIRECTIONALS, SUFFIXES } from "../../geocoding/text/vocabulary";

const UPPER_CASE_WORDS = /^(us|sr|cr|fm|rm|ih|mlk|[ns][ew]|ii+)$/;
const ORDINAL_RULES = new Intl.PluralRules("en-US", { type: "ordinal" });
const ORDINAL_ENDINGS: Record<string, string> = { one: "st", two: "nd", few: "rd" };

function capitalize(word: string): string {
  if (UPPER_CASE_WORDS.test(word.replaceAll(".", ""))) return word.toUpperCase();
  return word.replace(/^(mc|o')?(.)/, (_match, prefix = "", letter: string) => {
    return prefix.charAt(0).toUpperCase() + prefix.slice(1) + letter.toUpperCase();
  });
}

/** Cleans spaces and separators, and gives text in a single case its capitals. */
export function formatName(text: string): string {
  const name = text
    .replace(/\p{Cf}/gu, "")
    .replace(/[\s\p{Cc},;]+/gu, " ")
    .trim();
  if (name !== name.toUpperCase() && name !== name.toLowerCase()) return name;
  return name.toLowerCase().replace(/[^ -]+/g, capitalize);
}

/** Writes a street as USPS does: "WEST 26 STREET" becomes "W 26th St". */
export function formatStreetName(text: string): string {
  // Some sources append the unit or the city to the street.
  const formatted = formatName(
    text.replace(
      /(;|,(?!\s*([NSEW.]{1,4}|Jr\b.*)$)|\s(#|(suite|ste|apt|unit)\.?\s+\w?\d)).*/is,
      "",
    ),
  );
  const words = formatted.split(" ");
  const [name] = listStreetNames(tokenize(formatted));
  if (!name) return "";
  if (name.type === "state" && /^[a-z]{2}[ -]\d+$/i.test(formatted)) return formatted.toUpperCase();

  /** Removes the word at `index` and returns its abbreviation, if that word is `part`. */
  function takePart(
    index: number,
    part: string | null,
    abbreviations: Map<string, string>,
  ): string {
    const tokens = tokenize(words.at(index) ?? "");
    if (!part || tokens.length !== 1 || tokens[0]?.word !== part) return "";
    words.splice(index, 1);
    return capitalize(abbreviations.get(part) ?? part);
  }

  const hasCommonSuffix = COMMON_SUFFIXES.has(name.type ?? "") && !readHighway(name.baseTokens);
  const predirectional = takePart(0, name.predirectional, DIRECTIONALS);
  const postdirectional = takePart(-1, name.postdirectional, DIRECTIONALS);
  const suffix = takePart(-1, hasCommonSuffix ? name.type : null, SUFFIXES);
  let base = words.join(" ");
  // "E 400 South St" and "300 Rd" are grid names, not ordinals.
  if (suffix && /^\d{1,3}$/.test(base) && (Number(base) % 50 !== 0 || /St|Ave/.test(suffix))) {
    base += ORDINAL_ENDINGS[ORDINAL_RULES.select(Number(base))] ?? "th";
  }
  return [predirectional, base, suffix, postdirectional].filter(Boolean).join(" ");
}
