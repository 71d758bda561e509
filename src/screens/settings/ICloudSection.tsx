import type { LucideIcon } from "lucide-react-native";
import CloudAlert from "lucide-react-native/icons/cloud-alert";
import CloudCheck from "lucide-react-native/icons/cloud-check";
import CloudOff from "lucide-react-native/icons/cloud-off";
import RefreshCw from "lucide-react-native/icons/refresh-cw";
import { useState } from "react";

import { SyncQuestionSheet } from "../../components/sync/SyncQuestionSheet";
import { FAILURE_TEXTS, QUESTION_TEXTS } from "../../components/sync/syncText";
import { VehicleQuestionSheet } from "../../components/sync/VehicleQuestionSheet";
import { ListRow, RowGroup, SectionHeader, Spinner, type Tone } from "../../components/ui";
import { getLocalTime, getToday } from "../../domain/dates";
import { formatCount, formatDate, formatTime } from "../../domain/format";
import { useAdapters } from "../../platform/AdaptersContext";
import type { Clock } from "../../platform/clock";
import type { SyncStatus } from "../../services/sync/syncStatus";
import { useServices } from "../../store/ServicesContext";
import { useSync } from "../../store/useSync";

interface StatusRow {
  icon: LucideIcon;
  iconTone?: Tone;
  title: string;
  subtitle?: string;
}

function formatLastSync(timestamp: number, clock: Clock): string {
  const { date, minuteOfDay } = getLocalTime(timestamp, clock);
  const day = date === getToday(clock) ? "today" : formatDate(date);
  return `Last synced ${day} at ${formatTime(minuteOfDay)}`;
}

function describeStatus(status: SyncStatus, lastSyncText: string | undefined): StatusRow {
  const syncing = { icon: RefreshCw, title: "Syncing…" };
  const paused = { icon: CloudAlert, iconTone: "warning", title: "Sync paused" } as const;
  switch (status.phase) {
    case "signedOut":
      return {
        icon: CloudOff,
        iconTone: "secondary",
        title: "Sync off",
        subtitle:
          "Your log is only on this iPhone. To sync it, sign in to iCloud in iPhone Settings.",
      };
    case "checking":
    case "noLog":
      return { ...syncing, subtitle: lastSyncText };
    case "downloading":
      return { ...syncing, subtitle: `${formatCount(status.stopCount, "stop")} received` };
    case "uploading":
      return { ...syncing, subtitle: `${Math.round(status.fraction * 100)}% uploaded` };
    case "synced":
      return { icon: CloudCheck, title: "Sync on", subtitle: lastSyncText };
    case "awaitingAnswer":
      return { ...paused, subtitle: QUESTION_TEXTS[status.question.kind].title };
    case "awaitingVehicles":
      return { ...paused, subtitle: "Two logs were combined. Check your vehicles." };
    case "failed": {
      const { title, message } = FAILURE_TEXTS[status.cause];
      return { ...paused, title, subtitle: [message, lastSyncText].filter(Boolean).join("\n") };
    }
  }
}

export function ICloudSection() {
  const { sync } = useServices();
  const { clock } = useAdapters();
  const { status, state, question, vehicleQuestion } = useSync();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const closeSheet = () => setIsSheetOpen(false);

  const lastSyncedAt = state.link?.lastSyncedAt;
  const row = describeStatus(
    status,
    lastSyncedAt ? formatLastSync(lastSyncedAt, clock) : undefined,
  );
  const isWaitingForUser = question !== null || status.phase === "awaitingVehicles";
  const isSyncing = row.icon === RefreshCw;
  return (
    <>
      <SectionHeader title="Sync" />
      <RowGroup>
        <ListRow
          variant="plain"
          {...row}
          accessory={isSyncing ? <Spinner label="Syncing" /> : undefined}
          onPress={isWaitingForUser ? () => setIsSheetOpen(true) : undefined}
        />
        {!isWaitingForUser && status.phase !== "signedOut" && (
          <ListRow
            variant="plain"
            title={status.phase === "failed" ? "Try again" : "Sync now"}
            titleTone="accent"
            accessory={null}
            isDisabled={isSyncing}
            onPress={() => void sync.synchronize()}
          />
        )}
      </RowGroup>
      {isSheetOpen && question && <SyncQuestionSheet question={question} onClose={closeSheet} />}
      {isSheetOpen && !question && vehicleQuestion && (
        <VehicleQuestionSheet question={vehicleQuestion} onClose={closeSheet} />
      )}
    </>
  );
}
