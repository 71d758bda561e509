import { useRef } from "react";

import { useBulkEditOffer } from "../../components/useBulkEditOffer";
import { createCommutingEdit, createPlaceEdit } from "../../domain/edits/bulkEdits";
import { formatLocation, getLocationKey } from "../../domain/location";
import { getHomeOfficeAnswer, type Place } from "../../domain/profile";
import type { NewPlace } from "../../services/ledger/PlaceService";
import { useServices } from "../../store/ServicesContext";
import type { YearAnswer } from "./useHomeOfficeAnswers";

function isLocationOrNameChanged(before: Place, after: Place): boolean {
  return (
    before.name !== after.name ||
    before.address !== after.address ||
    getLocationKey(before) !== getLocationKey(after)
  );
}

/**
 * `savePlace` stores the place, then offers each edit of past days in turn through `offer`. It can be
 * called again after a failure. `originalPlace` is the place as the editor opened, if it existed.
 */
export function useSavePlace(originalPlace: Place | undefined) {
  const { ledger, places } = useServices();
  const { offer, showOffer } = useBulkEditOffer();
  const placeId = useRef(originalPlace?.id);
  const hasChangedAnswer = useRef(false);

  /** `answers` is oldest first, because a stored answer also holds for later years. */
  async function saveAnswers(answers: YearAnswer[]): Promise<void> {
    for (const { year, answer } of answers) {
      const storedAnswer = getHomeOfficeAnswer(ledger.store.getState().profile, year);
      if (answer === null || answer === storedAnswer) continue;
      await places.setHomeOfficeAnswer(year, answer);
      hasChangedAnswer.current = true;
    }
  }

  async function savePlace(fields: NewPlace, isHome: boolean, answers: YearAnswer[]) {
    const place = await (placeId.current
      ? places.edit(placeId.current, fields)
      : places.add(fields));
    placeId.current = place.id;
    if (isHome) await saveAnswers(answers);
    if (isHome !== place.isHome) await places.setHome(isHome ? place.id : null);

    if (originalPlace && isLocationOrNameChanged(originalPlace, place)) {
      await showOffer({
        edit: createPlaceEdit(place),
        title: "Update past stops too?",
        message: `They would read “${formatLocation({ ...place, label: place.name })}”. Do this to correct a mistake, not if the place has moved.`,
      });
    }
    if (hasChangedAnswer.current || isHome !== (originalPlace?.isHome ?? false)) {
      await showOffer({
        edit: createCommutingEdit(isHome ? undefined : originalPlace),
        title: "Retag past legs?",
        message:
          "Past legs from and to home can follow this change. Legs that you tagged yourself stay as they are.",
      });
    }
  }
  return { offer, savePlace };
}
