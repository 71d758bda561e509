import { parseName, parseNote } from "../../domain/inputs";
import type { Place } from "../../domain/profile";
import type { NewPlace } from "../../services/ledger/PlaceService";

export type PlaceLocation = Pick<Place, "address" | "lat" | "lon" | "isLocationApproximate">;

export interface PlaceDraft extends Pick<Place, "name" | "defaultNote" | "defaultTag" | "isHome"> {
  location: PlaceLocation | null;
  /** The home-office answers given in this editor, by tax year. */
  homeOfficeAnswers: Record<number, boolean>;
}

type PlaceErrors = Partial<Record<"name" | "location" | "defaultNote" | "homeOffice", string>>;

export function createPlaceDraft(place: Place | undefined): PlaceDraft {
  return {
    name: place?.name ?? "",
    defaultNote: place?.defaultNote ?? "",
    defaultTag: place?.defaultTag ?? "business",
    isHome: place?.isHome ?? false,
    location: place
      ? {
          address: place.address,
          lat: place.lat,
          lon: place.lon,
          isLocationApproximate: place.isLocationApproximate,
        }
      : null,
    homeOfficeAnswers: {},
  };
}

/** `hasHomeOfficeAnswer` says whether the current year has an answer, stored or in `draft`. */
export function parsePlaceDraft(
  draft: PlaceDraft,
  hasHomeOfficeAnswer: boolean,
): { fields: NewPlace | null; errors: PlaceErrors } {
  const { location, defaultTag } = draft;
  const name = parseName(draft.name);
  const note = parseNote(draft.defaultNote);
  const isAnswerMissing = draft.isHome && !hasHomeOfficeAnswer;

  return {
    fields:
      name.ok && note.ok && location && !isAnswerMissing
        ? { ...location, name: name.value, defaultNote: note.value, defaultTag }
        : null,
    errors: {
      name: name.ok ? undefined : name.message,
      location: location ? undefined : "Search for the address, then tap the match.",
      defaultNote: note.ok ? undefined : note.message,
      homeOffice: isAnswerMissing ? "Choose Yes or No." : undefined,
    },
  };
}
