import type { LegEdit } from "../../domain/edits/legEdits";
import { formatPlainDollars, formatPlainMiles } from "../../domain/format";
import { parseDistanceTenths, parseNote, parseTollsCents } from "../../domain/inputs";
import type { Leg } from "../../domain/leg";

export type FieldName = "miles" | "note" | "tolls";

/** The text of the fields that the user typed in. The other fields follow the stored leg. */
export type LegDraft = Partial<Record<FieldName, string>>;

export function getStoredTexts(leg: Leg): Record<FieldName, string> {
  return {
    miles: leg.routeSource === "manual" ? formatPlainMiles(leg.distanceTenths) : "",
    note: leg.note,
    tolls: leg.tollsCents > 0 ? formatPlainDollars(leg.tollsCents) : "",
  };
}

/** Parses the fields of `draft` that differ from `leg`. */
export function parseLegDraft(leg: Leg, draft: LegDraft) {
  const storedTexts = getStoredTexts(leg);
  const getChangedText = (name: FieldName) =>
    draft[name]?.trim() === storedTexts[name] ? undefined : draft[name];
  const parseField = <Value>(name: FieldName, parse: (text: string) => Value) => {
    const text = getChangedText(name);
    return text === undefined ? undefined : parse(text);
  };
  const miles = parseField("miles", parseDistanceTenths);
  const note = parseField("note", parseNote);
  const tolls = parseField("tolls", parseTollsCents);

  const edit = {
    route: miles?.ok ? { manualTenths: miles.value } : undefined,
    note: note?.ok ? note.value : undefined,
    tollsCents: tolls?.ok ? tolls.value : undefined,
  } satisfies LegEdit;
  const errors: LegDraft = {
    miles: miles?.ok === false ? miles.message : undefined,
    note: note?.ok === false ? note.message : undefined,
    tolls: tolls?.ok === false ? tolls.message : undefined,
  };
  return { edit, errors, hasChanges: Boolean(miles ?? note ?? tolls) };
}
