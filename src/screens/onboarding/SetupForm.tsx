import Car from "lucide-react-native/icons/car";
import { useState } from "react";

import { createRateDraft, parseRateDraft, RateForm } from "../../components/RateForm";
import { Button, Screen, SectionHeader, Text, TextField } from "../../components/ui";
import { useSaveAction } from "../../components/useSaveAction";
import { parseName } from "../../domain/inputs";
import { useAdapters } from "../../platform/AdaptersContext";
import { useServices } from "../../store/ServicesContext";
import { ExistingLogSection } from "./ExistingLogSection";

export function SetupForm({ onBack }: { onBack: () => void }) {
  const { vehicles } = useServices();
  const { haptics } = useAdapters();
  const runSaveAction = useSaveAction();

  const [nameText, setNameText] = useState("");
  const [rateDraft, setRateDraft] = useState(createRateDraft(null));
  const [isSubmitted, setIsSubmitted] = useState(false);
  const name = parseName(nameText);
  const rate = parseRateDraft(rateDraft);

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
        value={nameText}
        onChangeText={setNameText}
        error={isSubmitted && !name.ok ? name.message : null}
      />
      <SectionHeader title="Mileage rate" />
      <RateForm
        draft={rateDraft}
        onChange={setRateDraft}
        error={isSubmitted && !rate.ok ? rate.message : null}
      />
      <ExistingLogSection />
    </Screen>
  );
}
