import { useState } from "react";

import type { EraseScope } from "../../services/EraseService";
import { useServices } from "../../store/ServicesContext";
import { useSync } from "../../store/useSync";
import { ConfirmSheet, showToast, TextField } from "../ui";
import { useSaveAction } from "../useSaveAction";

const CONFIRMATION_WORD = "DELETE";
const DEVICE_MESSAGE =
  "This deletes every day, place and vehicle on this iPhone, with your reminders, report schedule and exported files.";

/** Mount it to open it, so that each opening starts with an empty field. */
export function DeleteDataSheet({ scope, onClose }: { scope: EraseScope; onClose: () => void }) {
  const { erase } = useServices();
  const { status } = useSync();
  const runSaveAction = useSaveAction();
  const [text, setText] = useState("");
  const [isDeleting, setIsDeleting] = useState(false);

  const isICloudReachable = status.phase !== "signedOut" && status.phase !== "failed";
  const iCloudMessage = isICloudReachable
    ? "It also erases your log from iCloud."
    : "It also erases your log from iCloud, as soon as this iPhone can reach it.";
  const isEverywhere = scope === "everywhere";

  async function deleteData() {
    setIsDeleting(true);
    await runSaveAction(async () => {
      await erase.deleteAllData(scope);
      showToast({ message: "Your data has been deleted from this iPhone." });
      onClose();
    });
    setIsDeleting(false);
  }

  return (
    <ConfirmSheet
      isOpen
      onClose={onClose}
      title={isEverywhere ? "Delete all data?" : "Delete from this iPhone?"}
      message={`${DEVICE_MESSAGE} ${isEverywhere ? `${iCloudMessage} ` : ""}This can’t be undone.`}
      confirmLabel="Delete everything"
      isDestructive
      isLoading={isDeleting}
      isConfirmDisabled={text.trim().toUpperCase() !== CONFIRMATION_WORD}
      onConfirm={() => void deleteData()}
    >
      <TextField
        label={`Type ${CONFIRMATION_WORD} to confirm`}
        autoCapitalize="characters"
        autoCorrect={false}
        returnKeyType="done"
        value={text}
        onChangeText={setText}
      />
    </ConfirmSheet>
  );
}
