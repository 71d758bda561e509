import { useState } from "react";

import { useServices } from "../../store/ServicesContext";
import { useSaveAction } from "../useSaveAction";

/** `pickBackup` opens the file picker. `RestoreSheet` shows the result. */
export function usePickBackup(): { isReading: boolean; pickBackup: () => void } {
  const { backup } = useServices();
  const runSaveAction = useSaveAction();
  const [isReading, setIsReading] = useState(false);

  function pickBackup() {
    setIsReading(true);
    void runSaveAction(() => backup.pickBackup()).then(() => setIsReading(false));
  }

  return { isReading, pickBackup };
}
