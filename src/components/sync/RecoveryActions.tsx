import { useState } from "react";
import { View } from "react-native";

import { SyncError } from "../../platform/sync";
import { useServices } from "../../store/ServicesContext";
import { useSync } from "../../store/useSync";
import { usePickBackup } from "../backup/usePickBackup";
import { Button, ConfirmSheet, showToast } from "../ui";
import { useSaveAction } from "../useSaveAction";

/** The ways out of a damaged document. The screen must also render `RestoreSheet`. */
export function RecoveryActions() {
  const { recovery } = useServices();
  const { state } = useSync();
  const runSaveAction = useSaveAction();
  const { isReading, pickBackup } = usePickBackup();
  const [isRecovering, setIsRecovering] = useState(false);
  const [isConfirming, setIsConfirming] = useState(false);

  async function recoverFromICloud() {
    setIsRecovering(true);
    try {
      showToast(
        (await recovery.recoverFromICloud()) > 0
          ? { tone: "success", message: "Recovered from iCloud. Check your latest entries." }
          : { tone: "error", message: "iCloud has no copy of this. Try a backup file." },
      );
    } catch (error) {
      if (!(error instanceof SyncError)) throw error;
      showToast({ tone: "error", message: "Couldn’t get your log from iCloud. Try again later." });
    } finally {
      setIsRecovering(false);
    }
  }

  return (
    <View className="gap-2 self-stretch pt-2">
      {state.link && (
        <Button
          label="Recover from iCloud"
          isLoading={isRecovering}
          onPress={() => void runSaveAction(recoverFromICloud)}
        />
      )}
      <Button
        label="Recover from a backup file"
        variant="secondary"
        isLoading={isReading}
        onPress={pickBackup}
      />
      <Button label="Continue without it" variant="ghost" onPress={() => setIsConfirming(true)} />
      <ConfirmSheet
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        title="Continue without it?"
        message="The damaged part starts over, and reports stop warning that it’s missing. A copy of it stays on this iPhone, and you can still restore a backup later."
        confirmLabel="Start that part over"
        isDestructive
        onConfirm={() => {
          setIsConfirming(false);
          void runSaveAction(() => recovery.resetDamagedDocuments());
        }}
      />
    </View>
  );
}
