import CloudAlert from "lucide-react-native/icons/cloud-alert";
import CloudDownload from "lucide-react-native/icons/cloud-download";
import { useState, type ReactNode } from "react";

import { RestoreSheet } from "../../components/backup/RestoreSheet";
import { SyncQuestionSheet } from "../../components/sync/SyncQuestionSheet";
import { FAILURE_TEXTS } from "../../components/sync/syncText";
import { Button, EmptyState, Screen, Spinner, Text } from "../../components/ui";
import { formatCount } from "../../domain/format";
import { useServices } from "../../store/ServicesContext";
import { useSync } from "../../store/useSync";

/** Offers the log that iCloud holds, and replaces `children` while it is being restored. */
export function ExistingLogGate({ children }: { children: ReactNode }) {
  const { status, state, question, isQuestionDismissed } = useSync();
  const [isSkipped, setIsSkipped] = useState(false);
  const isRestoring =
    state.link?.isDownloadComplete === false && status.phase !== "signedOut" && !question;
  if (isRestoring && !isSkipped) return <RestoreProgress onSkip={() => setIsSkipped(true)} />;
  return (
    <>
      {children}
      {question && !isQuestionDismissed && <SyncQuestionSheet question={question} />}
      <RestoreSheet />
    </>
  );
}

function RestoreProgress({ onSkip }: { onSkip: () => void }) {
  const { sync } = useServices();
  const { status } = useSync();
  if (status.phase === "failed") {
    return (
      <Screen
        title="Mileage Ledger"
        headerLeading={null}
        footer={
          <>
            <Button label="Try again" onPress={() => void sync.synchronize()} />
            <Button label="Start logging in the meantime" variant="ghost" onPress={onSkip} />
          </>
        }
      >
        <EmptyState
          icon={CloudAlert}
          tone="warning"
          title={FAILURE_TEXTS[status.cause].title}
          message="Your log is safe in iCloud. The restore will resume where it stopped."
        />
      </Screen>
    );
  }
  const stopCount = status.phase === "downloading" ? status.stopCount : 0;
  return (
    <Screen title="Mileage Ledger" headerLeading={null}>
      <EmptyState
        icon={CloudDownload}
        title="Restoring your log"
        message="Keep the app open. A long log can take a few minutes."
      >
        <Text variant="headline" tone="accent" isTabular aria-live="polite" className="py-2">
          {stopCount > 0 ? `${formatCount(stopCount, "stop")} so far` : "Starting…"}
        </Text>
        <Spinner label="Restoring" />
      </EmptyState>
    </Screen>
  );
}
