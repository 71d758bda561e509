import { useState } from "react";
import { View } from "react-native";

import type { SyncQuestion } from "../../services/sync/syncStatus";
import { useServices } from "../../store/ServicesContext";
import { Button, Sheet, showToast } from "../ui";
import { useSaveAction } from "../useSaveAction";
import { DeleteDataSheet } from "./DeleteDataSheet";
import { FAILURE_TEXTS, QUESTION_TEXTS } from "./syncText";

interface SyncQuestionSheetProps {
  question: SyncQuestion;
  onClose?: () => void;
}

/** Closing it without an answer leaves sync paused, and stops the app from asking by itself. */
export function SyncQuestionSheet({ question, onClose }: SyncQuestionSheetProps) {
  const { sync } = useServices();
  const runSaveAction = useSaveAction();
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);
  const { title, message, approveLabel } = QUESTION_TEXTS[question.kind];

  function runAndClose(action: () => Promise<void>) {
    onClose?.();
    void runSaveAction(action);
  }

  async function approveQuestion() {
    await sync.approve(question);
    const { status } = sync.store.getState();
    if (status.phase === "failed")
      showToast({ tone: "error", message: FAILURE_TEXTS[status.cause].title });
  }

  const dismissQuestion = () => runAndClose(() => sync.dismiss(question));

  if (isConfirmingDeletion)
    return <DeleteDataSheet scope="device" onClose={() => setIsConfirmingDeletion(false)} />;
  return (
    <Sheet isOpen onClose={dismissQuestion} title={title} message={message}>
      <View className="gap-2 pt-1">
        <Button
          label={approveLabel}
          variant={question.kind === "unseenLog" ? "destructive" : "primary"}
          onPress={() => runAndClose(approveQuestion)}
        />
        {question.kind === "unseenLog" ? (
          <Button
            label="Keep it"
            variant="secondary"
            onPress={() => runAndClose(() => sync.keepUnseenLog())}
          />
        ) : (
          <Button label="Not now" variant="secondary" onPress={dismissQuestion} />
        )}
        {question.kind === "logErased" && (
          <Button
            label="Delete from this iPhone too"
            variant="destructiveGhost"
            onPress={() => setIsConfirmingDeletion(true)}
          />
        )}
      </View>
    </Sheet>
  );
}
