import { router } from "expo-router";
import MailWarning from "lucide-react-native/icons/mail-warning";
import { useStore } from "zustand";

import { getReportStatus } from "../domain/schedule/outbox";
import { useServices } from "../store/ServicesContext";
import { formatReportPeriod } from "./deliveryText";
import { Banner } from "./ui";

/** Shown while a report has failed or has been queued for 24 hours. */
export function OverdueReportBanner({ className }: { className?: string }) {
  const report = useStore(useServices().reportDelivery.store, (state) => state.overdueReport);
  if (!report) return null;
  const problem =
    getReportStatus(report) === "failed" ? "couldn’t be sent" : "has been waiting over a day";
  return (
    <Banner
      tone="warning"
      icon={MailWarning}
      title="Your report hasn’t been sent"
      message={`${formatReportPeriod(report.period)} ${problem}.`}
      action={{ label: "Review and send", onPress: () => router.navigate("/schedule") }}
      className={className}
    />
  );
}
