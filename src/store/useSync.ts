import { useStore } from "zustand";

import { useServices } from "./ServicesContext";

/** The current status, the stored sync state, and the question that sync is waiting on, if any. */
export function useSync() {
  const { status, state } = useStore(useServices().sync.store);
  const question = status.phase === "awaitingAnswer" ? status.question : null;
  return {
    status,
    state,
    question,
    isQuestionDismissed: question?.id === state.dismissedQuestionId,
  };
}
