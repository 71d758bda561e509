import { useIsFocused } from "expo-router";
import { useStore } from "zustand";

import { getLocalTime } from "../../domain/dates";
import { formatDate, formatTime } from "../../domain/format";
import { useAdapters } from "../../platform/AdaptersContext";
import { MAX_BACKUP_BYTES, type BackupProblem } from "../../storage/backupFile";
import { useServices } from "../../store/ServicesContext";
import { Banner, Button, ProgressBar, Sheet } from "../ui";
import { RestorePreview } from "./RestorePreview";
import { usePickBackup } from "./usePickBackup";

const PROBLEM_MESSAGES: Record<BackupProblem, string> = {
  truncated: "This backup is incomplete. It may not have finished copying: get it again and retry.",
  foreign: "This isn’t a Mileage Ledger backup. Look for a file named “Mileage Ledger backup”.",
  tooLarge: `This file is larger than ${MAX_BACKUP_BYTES / 1_000_000} MB, the limit for a backup.`,
  newerVersion: "A newer Mileage Ledger made this backup. Update the app to restore it.",
  damaged: "This backup is damaged or was edited, so it can’t be trusted. Try another one.",
};

/** Shows the backup file that the user picked. Of the screens that render it, only the focused one does. */
export function RestoreSheet() {
  const { backup } = useServices();
  const { clock } = useAdapters();
  const state = useStore(backup.store);
  const { isReading, pickBackup } = usePickBackup();
  const isFocused = useIsFocused();
  const closePreview = () => backup.closePreview();
  if (!isFocused || state.phase === "idle") return null;

  if (state.phase === "refused") {
    return (
      <Sheet
        isOpen
        onClose={closePreview}
        title="Can’t restore this file"
        message="Nothing in your log has changed."
      >
        <Banner tone="error" title={state.fileName} message={PROBLEM_MESSAGES[state.problem]} />
        <Button label="Choose another file" isLoading={isReading} onPress={pickBackup} />
      </Sheet>
    );
  }
  if (state.fraction !== null) {
    return (
      <Sheet
        isOpen
        hasUnsavedInput
        onClose={closePreview}
        title="Restoring…"
        message="Keep the app open until this finishes."
      >
        <ProgressBar label="Restoring the backup" fraction={state.fraction} />
      </Sheet>
    );
  }
  const { date, minuteOfDay } = getLocalTime(state.preview.backup.exportedAt, clock);
  return (
    <Sheet
      isOpen
      onClose={closePreview}
      title="Restore this backup?"
      message={`Made ${formatDate(date)} at ${formatTime(minuteOfDay)}. It merges into your log, and anything newer stays.`}
    >
      <RestorePreview preview={state.preview} />
    </Sheet>
  );
}
