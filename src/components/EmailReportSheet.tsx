import Send from "lucide-react-native/icons/send";
import { useState } from "react";
import { View } from "react-native";
import { useStore } from "zustand";

import { formatCount, formatDollars, formatMiles, formatMonthList } from "../domain/format";
import type { Period } from "../domain/periods";
import type { Report } from "../domain/report";
import { getReportStatus, type DeliveryError } from "../domain/schedule/outbox";
import { useProfile, useReport } from "../store/ledgerHooks";
import { useServices } from "../store/ServicesContext";
import { DELIVERY_ERROR_MESSAGES, formatReportPeriod } from "./deliveryText";
import { RecipientFields, useRecipientForm } from "./RecipientFields";
import { Banner, Button, Card, SectionHeader, Sheet, showToast, Spinner, Stat, Text } from "./ui";
import { useSaveAction } from "./useSaveAction";

interface EmailReportSheetProps {
  isOpen: boolean;
  onClose: () => void;
  period: Period;
  /** Null covers all vehicles. */
  vehicleId: string | null;
}

/** "Email now". The caller opens it through `useSubscriptionGate`. */
export function EmailReportSheet({ isOpen, ...props }: EmailReportSheetProps) {
  return isOpen ? <OpenSheet {...props} /> : null;
}

function OpenSheet({ onClose, period, vehicleId }: Omit<EmailReportSheetProps, "isOpen">) {
  const { adapters, reportDelivery } = useServices();
  const { reportSchedule, vehicles } = useProfile();
  const report = useReport(period, vehicleId);
  const lastRecipients = useStore(reportDelivery.outbox.store, (state) => state.lastRecipients);
  const [initialRecipients] = useState(
    lastRecipients.length > 0 ? lastRecipients : (reportSchedule?.recipients ?? []),
  );
  const form = useRecipientForm(initialRecipients);
  const runSaveAction = useSaveAction();
  const [isSending, setIsSending] = useState(false);
  const [failure, setFailure] = useState<DeliveryError | null>(null);
  const vehicleName = vehicles.find(({ id }) => id === vehicleId)?.name ?? "All vehicles";

  async function sendReport() {
    const recipients = form.validate();
    if (!recipients) return;
    setIsSending(true);
    setFailure(null);
    await runSaveAction(async () => {
      const lastError = await reportDelivery.sendReport({ period, vehicleId, recipients });
      if (lastError === null) {
        adapters.haptics.playFeedback("success");
        showToast({ tone: "success", message: "Report sent" });
      } else if (getReportStatus({ lastError }) === "queued") {
        showToast({
          tone: "neutral",
          message: `Report queued. ${DELIVERY_ERROR_MESSAGES[lastError]}`,
        });
      } else {
        return setFailure(lastError);
      }
      onClose();
    });
    setIsSending(false);
  }

  return (
    <Sheet isOpen onClose={onClose} title="Email report" hasUnsavedInput={form.isEdited}>
      <Card className="gap-3">
        <View className="gap-0.5">
          <Text variant="headline">{formatReportPeriod(period)}</Text>
          <Text variant="caption" tone="secondary">
            {vehicleName} · Mileage summary and CSV
          </Text>
        </View>
        {report ? <ReportTotals report={report} /> : <Spinner label="Adding up the report" />}
      </Card>
      {report && <ReportWarning report={report} />}
      <SectionHeader title="Send to" className="pt-0" />
      <RecipientFields form={form} />
      {failure && (
        <Banner
          tone="error"
          title="The report wasn’t sent"
          message={DELIVERY_ERROR_MESSAGES[failure]}
        />
      )}
      <Button
        label={failure ? "Send again" : "Send"}
        icon={Send}
        isLoading={isSending}
        isDisabled={!report || report.missingMonths.length > 0}
        onPress={sendReport}
      />
    </Sheet>
  );
}

function ReportTotals({ report }: { report: Report }) {
  return (
    <View className="flex-row flex-wrap gap-x-8 gap-y-2">
      <Stat label="Business" value={formatMiles(report.businessTenths)} unit="mi" />
      <Stat
        label={report.isEstimate ? "Estimated deduction" : "Deduction"}
        value={formatDollars(report.deductionCents)}
        tone="accent"
      />
    </View>
  );
}

function ReportWarning({
  report: { days, missingMonths, unresolvedLegCount },
}: {
  report: Report;
}) {
  if (missingMonths.length > 0) {
    return (
      <Banner
        tone="error"
        title="This report would be incomplete"
        message={`${formatMonthList(missingMonths)} can’t be read. Choose another period, or see Settings.`}
      />
    );
  }
  if (days.every((day) => day.legs.length === 0)) {
    return <Banner title="No legs in this period" message="The report will show 0 miles." />;
  }
  if (unresolvedLegCount === 0) return null;
  return (
    <Banner
      tone="warning"
      title={`${formatCount(unresolvedLegCount, "leg has", "legs have")} no miles yet`}
      message="A leg without miles counts as 0, and the email says so."
    />
  );
}
