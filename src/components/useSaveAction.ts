import { useCallback } from "react";

import { LedgerError, type LedgerErrorCode } from "../domain/LedgerError";
import { useAdapters } from "../platform/AdaptersContext";
import { showToast } from "./ui";

const MESSAGES: Record<LedgerErrorCode, string> = {
  writeFailed: "Couldn’t save that. Your iPhone may be out of storage.",
  unreadable: "Couldn’t open your log, so nothing was changed.",
  damaged: "This part of your log is damaged, so it can’t be changed. See Settings.",
  newerVersion: "Update Mileage Ledger to change this part of your log.",
  notFound: "That’s no longer in your log.",
  readOnly: "This vehicle is read-only without a subscription.",
  limitReached: "You’ve reached the limit of the free plan.",
};
const RETRYABLE_CODES: LedgerErrorCode[] = ["writeFailed", "unreadable"];

/**
 * Returns a function that runs `action` and resolves to whether it succeeded. A failure shows its
 * cause, with a retry that runs `action` again, so put what follows a save inside `action`.
 */
export function useSaveAction(): (action: () => Promise<unknown>) => Promise<boolean> {
  const { haptics } = useAdapters();
  return useCallback(
    async function runSaveAction(action): Promise<boolean> {
      try {
        await action();
        return true;
      } catch (error) {
        const code = error instanceof LedgerError ? error.code : undefined;
        const canRetry = code === undefined || RETRYABLE_CODES.includes(code);
        haptics.playFeedback("error");
        showToast({
          tone: "error",
          message: code ? MESSAGES[code] : "That didn’t work. Please try again.",
          action: canRetry
            ? { label: "Retry", onPress: () => void runSaveAction(action) }
            : undefined,
        });
        return false;
      }
    },
    [haptics],
  );
}
