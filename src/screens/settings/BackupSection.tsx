import Download from "lucide-react-native/icons/download";
import Share from "lucide-react-native/icons/share";
import { useState } from "react";

import { RestoreSheet } from "../../components/backup/RestoreSheet";
import { usePickBackup } from "../../components/backup/usePickBackup";
import { formatDocumentName } from "../../components/sync/syncText";
import { ListRow, RowGroup, SectionHeader, showToast, Spinner } from "../../components/ui";
import { useSaveAction } from "../../components/useSaveAction";
import { useServices } from "../../store/ServicesContext";

export function BackupSection() {
  const { backup } = useServices();
  const runSaveAction = useSaveAction();
  const { isReading, pickBackup } = usePickBackup();
  const [isExporting, setIsExporting] = useState(false);

  async function exportBackup() {
    setIsExporting(true);
    await runSaveAction(async () => {
      const omittedNames = (await backup.exportBackup()).map(formatDocumentName);
      if (omittedNames.length === 0) return;
      const message = `This backup leaves out what couldn’t be read: ${omittedNames.join(", ")}.`;
      showToast({ tone: "error", message });
    });
    setIsExporting(false);
  }

  return (
    <>
      <SectionHeader title="Backup" />
      <RowGroup>
        <ListRow
          variant="plain"
          icon={Share}
          title="Export a backup file"
          subtitle="Your whole log in one file"
          accessory={isExporting ? <Spinner label="Exporting" /> : null}
          isDisabled={isExporting}
          onPress={() => void exportBackup()}
        />
        <ListRow
          variant="plain"
          icon={Download}
          title="Restore from a backup file"
          subtitle="You’ll see what changes first"
          accessory={isReading ? <Spinner label="Reading the file" /> : null}
          isDisabled={isReading}
          onPress={pickBackup}
        />
      </RowGroup>
      <RestoreSheet />
    </>
  );
}
