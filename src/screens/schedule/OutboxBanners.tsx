import Clock from "lucide-react-native/icons/clock";
import Send from "lucide-react-native/icons/send";
import { useStore } from "zustand";

import { DELIVERY_ERROR_MESSAGES, formatReportPeriod } from "../../components/deliveryText";
import { Banner } from "../../components/ui";
import { useSaveAction } from "../../components/useSaveAction";
import {
  getReportStatus,
  SCHEDULED_REPORT_ID,
  type OutboxReport,
} from "../../domain/schedule/outbox";
import { useServices } from "../../store/ServicesContext";
import { useSendAction } from "./useSendAction";

/** One banner per report that has not been sent, whether scheduled or from "Email now". */
export function OutboxBanners() {
  const reports = useStore(useServices().reportDelivery.outbox.store, (state) => state.outbox);
  return reports.map((report) => <OutboxBanner key={report.id} report={report} />);
}

function OutboxBanner({ report }: { report: OutboxReport }) {
  const { reportDelivery } = useServices();
  const isSending = useStore(reportDelivery.store, (state) => state.sendingReportId === report.id);
  const runSendAction = useSendAction();
  const runSaveAction = useSaveAction();
  const period = formatReportPeriod(report.period);
  if (isSending)
    return (
      <Banner
        icon={Send}
        title={`Sending ${period}…`}
        message={`To ${report.recipients.join(", ")}`}
      />
    );

  const hasFailed = getReportStatus(report) === "failed";
  // A period that is due would only be queued again.
  const canDiscard = report.id !== SCHEDULED_REPORT_ID || report.isResend;
  return (
    <Banner
      tone={hasFailed ? "error" : "warning"}
      icon={hasFailed ? undefined : Clock}
      title={`${period} ${hasFailed ? "wasn’t sent" : "is waiting to be sent"}`}
      message={report.lastError ? DELIVERY_ERROR_MESSAGES[report.lastError] : undefined}
      action={{
        label: hasFailed ? "Send again" : "Send now",
        onPress: () => runSendAction(() => reportDelivery.retryReport(report.id)),
      }}
      secondaryAction={
        canDiscard
          ? {
              label: "Don’t send",
              onPress: () => runSaveAction(() => reportDelivery.discardReport(report.id)),
            }
          : undefined
      }
    />
  );
}
