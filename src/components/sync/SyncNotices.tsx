import { router, useIsFocused } from "expo-router";
import CloudAlert from "lucide-react-native/icons/cloud-alert";
import { useState } from "react";

import { useSync } from "../../store/useSync";
import { InterruptedRestoreBanner } from "../backup/InterruptedRestoreBanner";
import { RestoreSheet } from "../backup/RestoreSheet";
import { Banner } from "../ui";
import { SyncQuestionSheet } from "./SyncQuestionSheet";
import { FAILURE_TEXTS } from "./syncText";
import { VehicleQuestionSheet } from "./VehicleQuestionSheet";

/** What Today must say about sync: its questions, and failures that do not pass by themselves. */
export function SyncNotices() {
  const { lastFailureCause, state, vehicleQuestion, question, isQuestionDismissed } = useSync();
  const isFocused = useIsFocused();
  const [isVehicleSheetOpen, setIsVehicleSheetOpen] = useState(true);
  const needsAction = lastFailureCause === "quotaExceeded" || lastFailureCause === "newerVersion";

  return (
    <>
      {needsAction && (
        <Banner
          tone="warning"
          icon={CloudAlert}
          title={FAILURE_TEXTS[lastFailureCause].title}
          action={{ label: "See what to do", onPress: () => router.push("/settings") }}
        />
      )}
      {vehicleQuestion && !isVehicleSheetOpen && (
        <Banner
          tone="warning"
          icon={CloudAlert}
          title="Check your vehicles"
          message="Two logs were combined. Sync is paused until you do."
          action={{ label: "Check vehicles", onPress: () => setIsVehicleSheetOpen(true) }}
        />
      )}
      <InterruptedRestoreBanner />
      <RestoreSheet />
      {isFocused && question && !isQuestionDismissed && <SyncQuestionSheet question={question} />}
      {isFocused && vehicleQuestion && isVehicleSheetOpen && !state.isRestoringBackup && (
        <VehicleQuestionSheet
          question={vehicleQuestion}
          onClose={() => setIsVehicleSheetOpen(false)}
        />
      )}
    </>
  );
}
