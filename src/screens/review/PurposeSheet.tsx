import { useMemo, useState } from "react";

import { PurposeInput } from "../../components/PurposeInput";
import { Button, Chip, ChipRow, Sheet, showToast } from "../../components/ui";
import { useSaveAction } from "../../components/useSaveAction";
import { getYear } from "../../domain/dates";
import type { Day } from "../../domain/day";
import { createPurposeEdit } from "../../domain/edits/bulkEdits";
import { formatCount } from "../../domain/format";
import { parseNote } from "../../domain/inputs";
import type { PurposeGroup } from "../../domain/review";
import { listRecentPurposes } from "../../domain/suggestions";
import { useServices } from "../../store/ServicesContext";

const MAX_SUGGESTION_COUNT = 6;

interface PurposeSheetProps {
  group: PurposeGroup;
  /** The source of suggestions. */
  days: Day[];
  onClose: () => void;
}

export function PurposeSheet({ group: { destination, legs }, days, onClose }: PurposeSheetProps) {
  const { adapters, bulkEdits } = useServices();
  const runSaveAction = useSaveAction();
  const [text, setText] = useState("");
  const [isSaving, setIsSaving] = useState(false);
  const suggestions = useMemo(
    () => listRecentPurposes(days, destination).slice(0, MAX_SUGGESTION_COUNT),
    [days, destination],
  );
  const note = parseNote(text);
  const legCount = formatCount(legs.length, "leg");

  async function savePurpose() {
    if (!note.ok) return;
    const edit = createPurposeEdit(new Set(legs.map((leg) => leg.to.id)), note.value);
    setIsSaving(true);
    await runSaveAction(async () => {
      await bulkEdits.apply(edit, [...new Set(legs.map((leg) => getYear(leg.to.date)))]);
      adapters.haptics.playFeedback("success");
      showToast({ tone: "success", message: `Added the purpose to ${legCount}` });
      onClose();
    });
    setIsSaving(false);
  }

  return (
    <Sheet
      isOpen
      title="Why did you drive there?"
      message={`${legCount} to ${destination.label}`}
      hasUnsavedInput={text !== ""}
      onClose={onClose}
    >
      <PurposeInput
        label="Purpose"
        isLabelHidden
        placeholder="Purpose"
        value={text}
        error={note.ok ? null : note.message}
        onChangeText={setText}
      />
      {suggestions.length > 0 && (
        <ChipRow>
          {suggestions.map((purpose) => (
            <Chip
              key={purpose}
              label={purpose}
              isSelected={purpose === text}
              accessibilityHint="Uses this purpose"
              onPress={() => setText(purpose)}
            />
          ))}
        </ChipRow>
      )}
      <Button
        label={`Save for ${legCount}`}
        isLoading={isSaving}
        isDisabled={!note.ok || note.value === ""}
        onPress={savePurpose}
      />
    </Sheet>
  );
}
