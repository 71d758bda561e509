import { useStore } from "zustand";

import { isAnswerable } from "../domain/edits/logMergeEdits";
import { useLedger } from "./ledgerHooks";
import { useServices } from "./ServicesContext";

/** The current status, the stored sync state, and the questions that sync is waiting on. */
export function useSync() {
  const { status, lastFailureCause, state } = useStore(useServices().sync.store);
  const vehicles = useLedger(({ profile }) => profile.records.vehicles);
  const question = status.phase === "awaitingAnswer" ? status.question : null;
  return {
    status,
    lastFailureCause,
    state,
    vehicleQuestion: isAnswerable(state.vehicleQuestion, vehicles) ? state.vehicleQuestion : null,
    question,
    isQuestionDismissed: question?.id === state.dismissedQuestionId,
  };
}
