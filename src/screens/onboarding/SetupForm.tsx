import Car from "lucide-react-native/icons/car";
import { useState } from "react";

import {
  createRateDraft,
  parseRateDraft,
  RateForm,
  type RateDraft,
} from "../../components/RateForm";
import { Button, Screen, SectionHeader, Text, TextField } from "../../components/ui";
import { useSaveAction } from "../../components/useSaveAction";
import { parseName } from "../../domain/inputs";
import { useAdapters } from "../../platform/AdaptersContext";
import { useServices } from "../../store/ServicesContext";
import { ExistingLogSection } from "./ExistingLogSection";

export interface SetupDraft {
  nameText: string;
  rateDraft: RateDraft;
}

export const EMPTY_SETUP_DRAFT: SetupDraft = { nameText: "", rateDraft: createRateDraft(null) };

interface SetupFormProps {
  draft: SetupDraft;
  onChange: (draft: SetupDraft) => void;
  onBack: () => void;
}

export function SetupForm({ draft, onChange, onBack }: SetupFormProps) {
  const { vehicles } = useServices();
  const { haptics } = useAdapters();
  const runSaveAction = useSaveAction();

  const [isSubmitted, setIsSubmitted] = useState(false);
  const name = parseName(draft.nameText);
  const rate = parseRateDraft(draft.rateDraft);

  function submitForm() {
    setIsSubmitted(true);
    if (!name.ok || !rate.ok) return haptics.playFeedback("error");
    void runSaveAction(async () => {
      await vehicles.completeOnboarding(name.value, rate.value);
      haptics.playFeedback("success");
    });
  }

  return (
    <Screen
      largeTitle="Set up your log"
      onBack={onBack}
      footer={<Button label="Start logging" onPress={submitForm} />}
    >
      <Text tone="secondary" className="pb-3">
        You can change both of these later.
      </Text>
      <TextField
        label="Vehicle name"
        placeholder="My car"
        icon={Car}
        autoCapitalize="words"
        returnKeyType="done"
        value={draft.nameText}
        onChangeText={(nameText) => onChange({ ...draft, nameText })}
        error={isSubmitted && !name.ok ? name.message : null}
      />
      <SectionHeader title="Mileage rate" />
      <RateForm
        draft={draft.rateDraft}
        onChange={(rateDraft) => onChange({ ...draft, rateDraft })}
        error={isSubmitted && !rate.ok ? rate.message : null}
      />
      <ExistingLogSection />
    </Screen>
  );
}
