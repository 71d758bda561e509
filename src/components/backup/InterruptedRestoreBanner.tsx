import { useStore } from "zustand";

import { useServices } from "../../store/ServicesContext";
import { useSync } from "../../store/useSync";
import { Banner } from "../ui";
import { useSaveAction } from "../useSaveAction";
import { usePickBackup } from "./usePickBackup";

export function InterruptedRestoreBanner() {
  const { backup } = useServices();
  const { state } = useSync();
  const isIdle = useStore(backup.store, ({ phase }) => phase === "idle");
  const runSaveAction = useSaveAction();
  const { pickBackup } = usePickBackup();
  if (!state.isRestoringBackup || !isIdle) return null;
  return (
    <Banner
      tone="warning"
      title="Your restore didn’t finish"
      message="Some days may be missing. Choose the same backup file to finish."
      action={{ label: "Choose the file", onPress: pickBackup }}
      onDismiss={() => void runSaveAction(() => backup.setRestoring(false))}
    />
  );
}
