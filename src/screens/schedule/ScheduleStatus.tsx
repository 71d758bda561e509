import BellOff from "lucide-react-native/icons/bell-off";
import PencilLine from "lucide-react-native/icons/pencil-line";
import Send from "lucide-react-native/icons/send";
import { useEffect, useState } from "react";
import { View } from "react-native";
import { useStore } from "zustand";

import { formatReportPeriod } from "../../components/deliveryText";
import { Badge, Banner, Button, Card, ConfirmSheet, Divider, Text } from "../../components/ui";
import { getLocalTime } from "../../domain/dates";
import { formatDate, formatTime } from "../../domain/format";
import type { Period } from "../../domain/periods";
import type { ReportSchedule } from "../../domain/records/profile";
import { getReportStatus, SCHEDULED_REPORT_ID } from "../../domain/schedule/outbox";
import { getManualPeriod, getNextSend } from "../../domain/schedule/sendTimes";
import { useLedger, useProfile } from "../../store/ledgerHooks";
import { useServices } from "../../store/ServicesContext";
import { useSendAction } from "./useSendAction";

const STATUS_BADGES = {
  ok: { label: "OK", tone: "accent" },
  queued: { label: "Queued", tone: "warning" },
  failed: { label: "Failed", tone: "error" },
} as const;

/** The sent period whose entries have changed since, if any. */
function useEditedPeriod(): Period | null {
  const { reportDelivery } = useServices();
  const sentReports = useStore(reportDelivery.outbox.store, (state) => state.sentReports);
  const months = useLedger((state) => state.months);
  const [editedPeriod, setEditedPeriod] = useState<Period | null>(null);
  useEffect(() => {
    let isCurrent = true;
    void reportDelivery.findEditedPeriod().then((period) => isCurrent && setEditedPeriod(period));
    return () => {
      isCurrent = false;
    };
  }, [reportDelivery, sentReports, months]);
  return editedPeriod;
}

/** The saved schedule's next send, last send and status. */
export function ScheduleStatus({ schedule }: { schedule: ReportSchedule }) {
  const { adapters, reportDelivery } = useServices();
  const { clock, links } = adapters;
  const { sentPeriod } = useProfile();
  const { hasNotificationPermission, sendingReportId } = useStore(reportDelivery.store);
  const waitingReport = useStore(reportDelivery.outbox.store, ({ outbox }) =>
    outbox.find(({ id }) => id === SCHEDULED_REPORT_ID),
  );
  const editedPeriod = useEditedPeriod();
  const runSendAction = useSendAction();
  const [periodToConfirm, setPeriodToConfirm] = useState<Period | null>(null);

  const nextSend = getNextSend(schedule, sentPeriod, clock.getTimestamp(), clock);
  const nextSendTime = getLocalTime(nextSend.sendAt, clock);
  const lastSendTime = sentPeriod && getLocalTime(sentPeriod.lastSentAt, clock);
  const status = waitingReport ? getReportStatus(waitingReport) : sentPeriod && "ok";
  const canSend = schedule.enabled && !waitingReport;

  function sendPeriod(period: Period) {
    setPeriodToConfirm(null);
    void runSendAction(() => reportDelivery.sendScheduledReport(period));
  }

  return (
    <>
      {canSend && editedPeriod && (
        <Banner
          tone="warning"
          icon={PencilLine}
          title="Changed since it was sent"
          message={`Your log for ${formatReportPeriod(editedPeriod)} no longer matches the email.`}
          action={{ label: "Send again", onPress: () => setPeriodToConfirm(editedPeriod) }}
        />
      )}
      <Card className="gap-3">
        <View accessible className="gap-0.5">
          <Text variant="eyebrow">Next report</Text>
          <Text
            variant="figure"
            isTabular={false}
            tone={schedule.enabled ? "primary" : "secondary"}
          >
            {schedule.enabled ? formatDate(nextSendTime.date, "EEE, MMM d, yyyy") : "Turned off"}
          </Text>
          {schedule.enabled && (
            <Text variant="caption" tone="secondary">
              After {formatTime(nextSendTime.minuteOfDay)} · Covers{" "}
              {formatReportPeriod(nextSend.period)}
            </Text>
          )}
        </View>
        <Divider />
        <View accessible className="flex-row flex-wrap items-center justify-between gap-2">
          <View className="shrink gap-0.5">
            <Text variant="eyebrow">Last sent</Text>
            <Text>
              {lastSendTime
                ? `${formatDate(lastSendTime.date)} at ${formatTime(lastSendTime.minuteOfDay)}`
                : "Nothing yet"}
            </Text>
          </View>
          {status && sendingReportId !== SCHEDULED_REPORT_ID && (
            <Badge {...STATUS_BADGES[status]} />
          )}
        </View>
        {canSend && (
          <Button
            variant="secondary"
            size="medium"
            icon={Send}
            label="Send now"
            onPress={() =>
              setPeriodToConfirm(getManualPeriod(schedule, sentPeriod, clock.getTimestamp(), clock))
            }
          />
        )}
      </Card>
      {schedule.enabled && !hasNotificationPermission && (
        <Banner
          icon={BellOff}
          title="Notifications are off"
          message="If a report is late, you’ll only see it on Today."
          action={{ label: "Open Settings", onPress: () => links.openSystemSettings() }}
        />
      )}
      {periodToConfirm && (
        <ConfirmSheet
          isOpen
          title={`Send ${formatReportPeriod(periodToConfirm)}?`}
          message={`It goes to ${schedule.recipients.join(", ")}.`}
          confirmLabel="Send"
          onConfirm={() => sendPeriod(periodToConfirm)}
          onClose={() => setPeriodToConfirm(null)}
        />
      )}
    </>
  );
}
