import { useEffect, useState } from "react";

import { BulkEditSheet } from "../../components/BulkEditSheet";
import { DiscardGuard } from "../../components/DiscardGuard";
import { createRateDraft, parseRateDraft, RateForm } from "../../components/RateForm";
import { Button, navigateBack, Screen, Text } from "../../components/ui";
import { useBulkEditOffer } from "../../components/useBulkEditOffer";
import { useSaveAction } from "../../components/useSaveAction";
import { useProfile } from "../../store/ledgerHooks";
import { useServices } from "../../store/ServicesContext";
import { createRateOfferRequest } from "./rateOffer";

export function RateScreen() {
  const { rates } = useServices();
  const { customRateMills } = useProfile();
  const [draft, setDraft] = useState(() => createRateDraft(customRateMills));
  const [error, setError] = useState<string | null>(null);
  const [isSaving, setIsSaving] = useState(false);
  const [isSaved, setIsSaved] = useState(false);
  const { offer, showOffer } = useBulkEditOffer();
  const runSaveAction = useSaveAction();
  const rate = parseRateDraft(draft);
  const hasChanges = rate.ok ? rate.value !== customRateMills : draft.customRateText !== "";

  useEffect(() => {
    if (isSaved) navigateBack();
  }, [isSaved]);

  async function saveRate() {
    if (!rate.ok) return setError(rate.message);
    if (!hasChanges) return navigateBack();

    setIsSaving(true);
    await runSaveAction(async () => {
      await rates.setCustomRate(rate.value);
      await showOffer(createRateOfferRequest(rate.value));
      setIsSaved(true);
    });
    setIsSaving(false);
  }

  return (
    <Screen
      title="Mileage rate"
      contentClassName="gap-3"
      footer={<Button label="Save" isLoading={isSaving} onPress={saveRate} />}
    >
      <RateForm
        draft={draft}
        error={error}
        onChange={(nextDraft) => {
          setDraft(nextDraft);
          setError(null);
        }}
      />
      <Text variant="caption" tone="secondary">
        A new rate applies to new days. After you save, you can choose to update past days too.
      </Text>
      <BulkEditSheet offer={offer} />
      <DiscardGuard hasUnsavedInput={hasChanges && !isSaved} />
    </Screen>
  );
}
