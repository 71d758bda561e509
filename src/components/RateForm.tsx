import { View } from "react-native";

import { formatPlainRate, formatRate } from "../domain/format";
import { parseRateMills, type ParseResult } from "../domain/inputs";
import { getIrsRate } from "../domain/rates";
import { useLedger, useToday } from "../store/ledgerHooks";
import { Badge, RadioRow, TextField } from "./ui";

export interface RateDraft {
  mode: "irs" | "custom";
  customRateText: string;
}

export function createRateDraft(customRateMills: number | null): RateDraft {
  return customRateMills === null
    ? { mode: "irs", customRateText: "" }
    : { mode: "custom", customRateText: formatPlainRate(customRateMills) };
}

/** The value is the custom rate in mills, or null for the IRS table. */
export function parseRateDraft({ mode, customRateText }: RateDraft): ParseResult<number | null> {
  return mode === "irs" ? { ok: true, value: null } : parseRateMills(customRateText);
}

interface RateFormProps {
  draft: RateDraft;
  onChange: (draft: RateDraft) => void;
  /** Shown beside the custom rate. */
  error?: string | null;
}

export function RateForm({ draft, onChange, error }: RateFormProps) {
  const irsRate = getIrsRate(
    useToday(),
    useLedger((state) => state.irsRates),
  );
  return (
    <View className="gap-3">
      <View role="radiogroup" aria-label="Mileage rate" className="gap-2">
        <RadioRow
          title="IRS standard rate"
          subtitle={`${formatRate(irsRate.rateMills)} a mile today. Each day gets the rate for its date.`}
          badge={irsRate.rateSource === "estimate" && <Badge label="Estimate" tone="warning" />}
          isChecked={draft.mode === "irs"}
          onPress={() => onChange({ ...draft, mode: "irs" })}
        />
        <RadioRow
          title="Custom rate"
          subtitle="Such as your employer’s rate."
          isChecked={draft.mode === "custom"}
          onPress={() => onChange({ ...draft, mode: "custom" })}
        />
      </View>
      {draft.mode === "custom" && (
        <TextField
          label="Rate per mile"
          prefix="$"
          suffix="a mile"
          placeholder="0.70"
          keyboardType="decimal-pad"
          autoFocus={draft.customRateText === ""}
          value={draft.customRateText}
          error={error}
          onChangeText={(customRateText) => onChange({ ...draft, customRateText })}
        />
      )}
    </View>
  );
}
