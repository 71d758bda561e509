import { Fragment, useEffect } from "react";
import { useStore } from "zustand";

import { RecoveryActions } from "../../components/sync/RecoveryActions";
import { formatDocumentName } from "../../components/sync/syncText";
import { Banner } from "../../components/ui";
import { groupBy } from "../../domain/groupBy";
import type { DocumentProblem } from "../../domain/LedgerError";
import { useServices } from "../../store/ServicesContext";

const PROBLEM_TEXTS: Record<DocumentProblem, { title: string; advice: string }> = {
  damaged: {
    title: "Part of your log is damaged",
    advice: "It has been kept as it is. The rest of your log is fine.",
  },
  newerVersion: {
    title: "Part of your log needs an update",
    advice: "A newer Mileage Ledger saved it. Update the app to open it.",
  },
  unreadable: {
    title: "Part of your log couldn’t be opened",
    advice: "Nothing has been changed. Restart your iPhone if this continues.",
  },
};

/** Renders nothing while every document is usable. */
export function DamageSection() {
  const { recovery } = useServices();
  const documents = useStore(recovery.store, (state) => state.unusableDocuments);
  // A failure to list the keys is reported by whichever action needs them.
  useEffect(() => void recovery.scanDocuments().catch(() => {}), [recovery]);

  return [...groupBy(documents, ({ problem }) => problem)].map(([problem, group]) => {
    const { title, advice } = PROBLEM_TEXTS[problem];
    const names = group.map(({ key }) => formatDocumentName(key)).join(", ");
    return (
      <Fragment key={problem}>
        <Banner tone="warning" title={title} message={`${names}. ${advice}`} />
        {problem === "damaged" && <RecoveryActions />}
      </Fragment>
    );
  });
}
