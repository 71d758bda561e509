import CloudDownload from "lucide-react-native/icons/cloud-download";
import Download from "lucide-react-native/icons/download";
import { useState } from "react";

import { usePickBackup } from "../../components/backup/usePickBackup";
import { SyncQuestionSheet } from "../../components/sync/SyncQuestionSheet";
import { ListRow, RowGroup, SectionHeader, Spinner } from "../../components/ui";
import type { SyncStatus } from "../../services/sync/syncStatus";
import { useServices } from "../../store/ServicesContext";
import { useSync } from "../../store/useSync";

function describeICloud(status: SyncStatus): string {
  switch (status.phase) {
    case "awaitingAnswer":
      return "iCloud has a log";
    case "signedOut":
      return "Sign in to iCloud in iPhone Settings first";
    case "failed":
      return "Couldn’t check. If iCloud has a log, it joins this one later";
    case "noLog":
    case "synced":
      return "No log found. Tap to check again";
    default:
      return "Checking…";
  }
}

export function ExistingLogSection() {
  const { sync } = useServices();
  const { status, question } = useSync();
  const { isReading, pickBackup } = usePickBackup();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <SectionHeader title="Already have a log?" />
      <RowGroup>
        <ListRow
          variant="plain"
          icon={CloudDownload}
          title="Restore from iCloud"
          subtitle={describeICloud(status)}
          onPress={() => (question ? setIsSheetOpen(true) : void sync.synchronize())}
        />
        <ListRow
          variant="plain"
          icon={Download}
          title="Restore from a backup file"
          accessory={isReading ? <Spinner label="Reading the file" /> : undefined}
          onPress={pickBackup}
        />
      </RowGroup>
      {isSheetOpen && question && (
        <SyncQuestionSheet question={question} onClose={() => setIsSheetOpen(false)} />
      )}
    </>
  );
}
