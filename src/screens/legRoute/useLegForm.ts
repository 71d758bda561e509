import { useRef, useState } from "react";
import type { TextInput } from "react-native";

import { showToast } from "../../components/ui";
import { useSaveAction } from "../../components/useSaveAction";
import type { LegEdit } from "../../domain/edits/legEdits";
import type { Leg } from "../../domain/leg";
import type { Tag } from "../../domain/records/month";
import { useAdapters } from "../../platform/AdaptersContext";
import { useServices } from "../../store/ServicesContext";
import { type FieldName, getStoredTexts, type LegDraft, parseLegDraft } from "./legDraft";

export type LegForm = ReturnType<typeof useLegForm>;

/** A tapped choice is stored at once. Typed text is stored by `save`. */
export function useLegForm(leg: Leg, startsManual: boolean) {
  const { legs } = useServices();
  const { haptics } = useAdapters();
  const runSaveAction = useSaveAction();
  const [draft, setDraft] = useState<LegDraft>({});
  const [isManualRequested, setIsManualRequested] = useState(startsManual);
  const [showsErrors, setShowsErrors] = useState(false);
  const [isSaved, setIsSaved] = useState(false);
  const inputsRef = useRef<Partial<Record<FieldName, TextInput | null>>>({});

  const storedTexts = getStoredTexts(leg);
  const isManualOpen = isManualRequested || leg.routeSource === "manual";
  const { edit, errors, hasChanges } = parseLegDraft(leg, {
    ...draft,
    miles: isManualOpen ? draft.miles : undefined,
  });
  const isManual = leg.routeSource === "manual" || edit.route !== undefined;

  function applyChoice(choose: () => Promise<void>, onStored?: () => void) {
    haptics.playFeedback("selection");
    void runSaveAction(() => choose().then(onStored));
  }

  function applyEdit(choice: LegEdit, onStored?: () => void) {
    applyChoice(() => legs.edit(leg, choice), onStored);
  }

  const closeManual = () => setIsManualRequested(false);

  function offerUndo(message: string, undoEdit: LegEdit) {
    showToast({ message, action: { label: "Undo", onPress: () => applyEdit(undoEdit) } });
  }

  function selectRoute(routeIndex: number) {
    applyEdit({ route: { routeIndex } }, () => {
      closeManual();
      if (leg.routeSource !== "manual") return;
      offerUndo("Replaced the miles you entered", { route: { manualTenths: leg.distanceTenths } });
    });
  }

  function selectPurpose(note: string) {
    applyEdit({ note }, () => {
      setDraft(({ miles, tolls }) => ({ miles, tolls }));
      if (leg.note !== "") offerUndo("Replaced the purpose", { note: leg.note });
    });
  }

  return {
    isManual,
    isManualOpen,
    isManualRequested,
    isSaved,
    hasUnsavedInput: hasChanges && !isSaved,
    distanceTenths: edit.route?.manualTenths ?? leg.distanceTenths,
    selectedRouteIndex: isManual || leg.status !== "ready" ? null : leg.routeIndex,
    isEdited: (name: FieldName) => draft[name] !== undefined,
    getFieldProps: (name: FieldName) => ({
      ref: (input: TextInput | null) => void (inputsRef.current[name] = input),
      value: draft[name] ?? storedTexts[name],
      error: showsErrors ? errors[name] : undefined,
      onChangeText: (text: string) => setDraft((current) => ({ ...current, [name]: text })),
    }),
    openManual: () => setIsManualRequested(true),
    selectRoute,
    selectTag: (tag: Tag) => applyEdit({ tag }),
    selectPurpose,
    reuseRoute: (earlierLeg: Leg) =>
      applyChoice(() => legs.reuseRoute(leg, earlierLeg), closeManual),
    retry: () => applyChoice(() => legs.retry(leg)),

    /** If a field is invalid, focuses the first such field and stores nothing. */
    save() {
      const invalidField = (["miles", "note", "tolls"] as const).find((name) => errors[name]);
      if (invalidField) {
        haptics.playFeedback("error");
        setShowsErrors(true);
        return inputsRef.current[invalidField]?.focus();
      }
      void runSaveAction(async () => {
        if (hasChanges) await legs.edit(leg, edit);
        haptics.playFeedback("success");
        setIsSaved(true);
      });
    },
  };
}
