import { coordinateSchema, type Coordinate } from "../../contract/api";

/** One angle: decimal degrees or degrees, minutes and seconds, with a sign or a hemisphere letter. */
const ANGLE = String.raw`([NSEW])?\s*([+-]?)(\d{1,3}(?:\.\d+)?)\s*(?:[°º]\s*(?:(\d{1,2}(?:\.\d+)?)\s*['′’]\s*(?:(\d{1,2}(?:\.\d+)?)\s*(?:["″”]|''))?)?)?`;
const HEMISPHERE_FIRST = new RegExp(String.raw`^(?=[NSEW])${ANGLE}()[\s,;]+${ANGLE}()$`, "i");
const HEMISPHERE_LAST = new RegExp(
  String.raw`^${ANGLE}\s*([NSEW])?[\s,;]+${ANGLE}\s*([NSEW])?$`,
  "i",
);
/** "Lat: …, Long: …". In the other order, "Lat" stays and the text is not a coordinate. */
const AXIS_LABELS = /^\s*lat(?:itude)?\b[ :=]*|\b(?:longitude|long?|lng)\b[ :=]*/gi;
const GROUP_COUNT_PER_ANGLE = 6;

interface Angle {
  degrees: number;
  hemisphere: string;
}

function readAngle(groups: (string | undefined)[]): Angle | null {
  const [leadingLetter, sign, degrees = "", minutes, seconds, trailingLetter] = groups;
  // Whole numbers are a grid address ("50 N 100 W") or an unfinished one, not a coordinate.
  if (!degrees.includes(".") && minutes === undefined) return null;
  const hemisphere = (leadingLetter || trailingLetter || "").toUpperCase();
  const magnitude = Number(degrees) + Number(minutes ?? 0) / 60 + Number(seconds ?? 0) / 3600;
  const isNegative = sign === "-" || hemisphere === "S" || hemisphere === "W";
  return { degrees: isNegative ? -magnitude : magnitude, hemisphere };
}

/** Returns the coordinate that is the whole of `text`, or null. */
export function parseCoordinate(text: string): Coordinate | null {
  const bareText = text
    .replace(AXIS_LABELS, "")
    .trim()
    .replace(/^[([]\s*|\s*[)\]]$/g, "")
    .replace(/[−–]/g, "-");
  const groups = (HEMISPHERE_FIRST.exec(bareText) ?? HEMISPHERE_LAST.exec(bareText))?.slice(1);
  if (!groups) return null;
  const first = readAngle(groups.slice(0, GROUP_COUNT_PER_ANGLE));
  const second = readAngle(groups.slice(GROUP_COUNT_PER_ANGLE));
  if (!first || !second) return null;
  const [latitude, longitude] = /[EW]/.test(first.hemisphere) ? [second, first] : [first, second];
  return coordinateSchema.safeParse({ lat: latitude.degrees, lon: longitude.degrees }).data ?? null;
}
