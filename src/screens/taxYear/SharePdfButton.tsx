import Share from "lucide-react-native/icons/share";
import { useState } from "react";

import { Button } from "../../components/ui";
import { useSaveAction } from "../../components/useSaveAction";
import { buildPdfLog } from "../../domain/pdfLog/buildPdfLog";
import type { TaxYearSummary } from "../../domain/taxYear/summary";
import { useAdapters } from "../../platform/AdaptersContext";
import { useToday } from "../../store/ledgerHooks";
import { useSubscriptionGate } from "../../store/useSubscriptionGate";

/** `summary` is undefined while it loads. */
export function SharePdfButton({ summary }: { summary: TaxYearSummary | undefined }) {
  const { printer } = useAdapters();
  const today = useToday();
  const runWhenSubscribed = useSubscriptionGate();
  const runSaveAction = useSaveAction();
  const [isSharing, setIsSharing] = useState(false);
  const hasLegs = summary?.report.days.some((day) => day.legs.length > 0) ?? false;

  async function sharePdf() {
    if (!summary) return;
    setIsSharing(true);
    await runSaveAction(() => printer.sharePdf(buildPdfLog(summary, today)));
    setIsSharing(false);
  }

  return (
    <Button
      label={summary && !hasLegs ? `No drives logged in ${summary.year}` : "Share PDF log"}
      icon={Share}
      isLoading={isSharing}
      isDisabled={!hasLegs}
      onPress={() => runWhenSubscribed("pdf", sharePdf)}
    />
  );
}
