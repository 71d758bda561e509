import { CANONICAL_WORDS, NUMBER_WORDS, type NumberWord } from "./vocabulary";

export interface Token {
  /** As written, in lower case and without accents or punctuation. */
  text: string;
  /** Equal for all spellings: "ave" and "avenue" give "avenue", "5th" and "fifth" give "5". */
  word: string;
  isOrdinal: boolean;
  /** Index of the line or comma-separated part that holds the token. */
  segment: number;
}

const SEGMENT_SEPARATORS = /[,;|•·∙●\n\r\t\u2028\u2029]|:(?![a-z])|\s[-–—]+\s/;
/** A fraction, a hyphenated house number, or a run of letters and digits. */
const TOKEN = /\b\d\/\d\b|\b\d+-(?:\d+[a-z]?|[a-z])\b|[\p{L}\d]+/gu;
/** Includes mistyped and unfinished endings: "81th", "5ht", "81s". */
const ORDINAL = /^(\d+)(?:[stndrh]{2,3}|t|(?<=1)s|(?<=2)[nd]|(?<=3)[rd])$/;

export function foldText(text: string): string {
  return text
    .replace(/(\d)([¼½¾])/g, "$1 $2")
    .normalize("NFKD")
    .replace(/[\p{M}\p{Cf}'‘’`ʻʼ]/gu, "")
    .replace(/[‐‑‒–−]/g, "-")
    .replace(/⁄/g, "/")
    .toLowerCase();
}

function splitSegment(segment: string): string[] {
  const text = segment
    .replace(/\b([ns])\.\s([ew])\./g, "$1$2 ")
    .replace(/\b[a-z](\.[a-z]\b)+/g, (initials) => initials.replaceAll(".", ""))
    .replace(/[&@+]|(?<!\b\d)\/|\/(?!\d\b)/g, " and ")
    .replace(
      /\b(?:(?:dr|doctor|rev)\W+)*(?:martin luther king|m ?l king|mlk)(?: jr| junior)?\b/g,
      "mlk",
    )
    .replace(/\b([nsew])(\d+) ([nsew]\d+)\b/g, "$1$2$3")
    .replace(/\b(us|sr|cr|fm|hwy|rte?|i)(?=\d)/g, "$1 ")
    .replace(/\b(\d+) (nd|th)\b/g, "$1$2");
  return text.match(TOKEN) ?? [];
}

/** Returns the value of `previous` followed by `next` ("twenty", "first"), or null if they are two numbers. */
function combineNumberWords(previous: Token, next: NumberWord): number | null {
  if (previous.isOrdinal || /\d/.test(previous.text)) return null;
  const value = Number(previous.word);
  if (next.value === 100 && value < 10) return value * 100;
  const takesUnits = value >= 20 && value % 10 === 0 && next.value < 10;
  return takesUnits || (value % 100 === 0 && next.value < 100) ? value + next.value : null;
}

export function createToken(text: string, segment: number): Token {
  const numberWord = NUMBER_WORDS.get(text);
  if (numberWord) {
    return { text, word: String(numberWord.value), isOrdinal: numberWord.isOrdinal, segment };
  }
  const ordinalDigits = ORDINAL.exec(text)?.[1];
  if (ordinalDigits) return { text, word: String(Number(ordinalDigits)), isOrdinal: true, segment };
  const word = /^0\d{1,3}$/.test(text) ? String(Number(text)) : (CANONICAL_WORDS.get(text) ?? text);
  return { text, word, isOrdinal: false, segment };
}

/** The importer and the geocoder both use this, so that any two spellings meet in the index. */
export function tokenize(text: string): Token[] {
  const tokens: Token[] = [];
  foldText(text)
    .split(SEGMENT_SEPARATORS)
    .forEach((segmentText, segment) => {
      for (const tokenText of splitSegment(segmentText)) {
        const previous = tokens.at(-1);
        const numberWord = NUMBER_WORDS.get(tokenText);
        const value =
          numberWord && previous?.segment === segment
            ? combineNumberWords(previous, numberWord)
            : null;
        const token = createToken(tokenText, segment);
        if (value === null) tokens.push(token);
        else tokens[tokens.length - 1] = { ...token, word: String(value) };
      }
    });
  return tokens;
}

/** Joins canonical words without spaces, so that "Mc Kinley" equals "McKinley". */
export function joinWords(tokens: Token[]): string {
  return tokens
    .map((token) => token.word)
    .join(" ")
    .replace(/(?<!\d) | (?!\d)/g, "");
}

/** Joins the tokens as written, without spaces. */
export function joinText(tokens: Token[]): string {
  return tokens.map((token) => token.text).join("");
}
