import { router } from "expo-router";
import CalendarClock from "lucide-react-native/icons/calendar-clock";
import Mail from "lucide-react-native/icons/mail";
import Share from "lucide-react-native/icons/share";
import { useState } from "react";

import { getCsvFileName } from "../../../contract/csv";
import { EmailReportSheet } from "../../components/EmailReportSheet";
import { ConfirmSheet, Dock, showToast } from "../../components/ui";
import { useSaveAction } from "../../components/useSaveAction";
import { buildCsv } from "../../domain/csv";
import { formatCount, formatMonthList } from "../../domain/format";
import type { Period } from "../../domain/periods";
import type { Report } from "../../domain/report";
import { loadReport } from "../../services/ledger/loadReport";
import { useServices } from "../../store/ServicesContext";
import { useSubscriptionGate } from "../../store/useSubscriptionGate";

/** What the recipient of the CSV could not tell from the file. */
function listExportWarnings({ missingMonths, unresolvedLegCount, isEstimate }: Report): string[] {
  return [
    missingMonths.length > 0 &&
      `${formatMonthList(missingMonths)} can’t be read and will be missing from the file.`,
    unresolvedLegCount > 0 &&
      `${formatCount(unresolvedLegCount, "leg has", "legs have")} no miles yet and will show $0.00.`,
    isEstimate && "Some days use last year’s IRS rate as an estimate.",
  ].filter((warning) => warning !== false);
}

export function ReportActions({ period, vehicleId }: { period: Period; vehicleId: string | null }) {
  const { adapters, ledger } = useServices();
  const runWhenSubscribed = useSubscriptionGate();
  const runSaveAction = useSaveAction();
  const [isEmailOpen, setIsEmailOpen] = useState(false);
  const [warnings, setWarnings] = useState<string[]>([]);

  async function shareCsv({ isConfirmed }: { isConfirmed: boolean }) {
    const report = await loadReport(ledger, period, vehicleId);
    if (report.days.every((day) => day.legs.length === 0)) {
      return showToast({ tone: "neutral", message: "There are no legs to export in this period." });
    }
    const newWarnings = isConfirmed ? [] : listExportWarnings(report);
    setWarnings(newWarnings);
    if (newWarnings.length > 0) return;
    const text = buildCsv(report.days, ledger.store.getState().profile.vehicles);
    const name = getCsvFileName(period.startDate, period.endDate);
    await runSaveAction(() => adapters.files.shareTextFile({ name, mimeType: "text/csv", text }));
  }

  return (
    <>
      <Dock
        leading={{
          label: "Email now",
          icon: Mail,
          onPress: () => runWhenSubscribed("email", () => setIsEmailOpen(true)),
        }}
        primary={{
          label: "Share CSV",
          icon: Share,
          onPress: () => runWhenSubscribed("export", () => shareCsv({ isConfirmed: false })),
        }}
        trailing={{
          label: "Schedule",
          icon: CalendarClock,
          onPress: () => runWhenSubscribed("schedule", () => router.push("/schedule")),
        }}
      />
      <EmailReportSheet
        isOpen={isEmailOpen}
        onClose={() => setIsEmailOpen(false)}
        period={period}
        vehicleId={vehicleId}
      />
      <ConfirmSheet
        isOpen={warnings.length > 0}
        onClose={() => setWarnings([])}
        title="Before you share"
        message={warnings.join(" ")}
        confirmLabel="Share anyway"
        onConfirm={() => void shareCsv({ isConfirmed: true })}
      />
    </>
  );
}
