import { useMemo } from "react";

import { PurposeInput } from "../../components/PurposeInput";
import { Chip, ChipRow } from "../../components/ui";
import { listRecentPurposes } from "../../domain/suggestions";
import { useRecentDays } from "../../store/ledgerHooks";
import type { LegSectionProps } from "./legSectionProps";

const MAX_SUGGESTION_COUNT = 6;

export function PurposeField({ leg, form, isEditable }: LegSectionProps) {
  const recentDays = useRecentDays();
  const recentPurposes = useMemo(
    () => listRecentPurposes(recentDays, leg.to),
    [recentDays, leg.to],
  );
  const fieldProps = form.getFieldProps("note");
  // A suggestion replaces the field's text, so after typing it must contain what was typed.
  const typedText = form.isEdited("note") ? fieldProps.value.trim().toLowerCase() : "";
  const suggestions = recentPurposes
    .filter((purpose) => purpose !== fieldProps.value && purpose.toLowerCase().includes(typedText))
    .slice(0, MAX_SUGGESTION_COUNT);

  return (
    <>
      <PurposeInput
        label="Purpose"
        isLabelHidden
        placeholder={leg.tag === "business" ? "Purpose of this drive" : "Note (optional)"}
        editable={isEditable}
        {...fieldProps}
      />
      {isEditable && suggestions.length > 0 && (
        <ChipRow>
          {suggestions.map((purpose) => (
            <Chip
              key={purpose}
              label={purpose}
              accessibilityHint="Uses this purpose"
              onPress={() => form.selectPurpose(purpose)}
            />
          ))}
        </ChipRow>
      )}
    </>
  );
}
