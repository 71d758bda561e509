import { hide as hideSplashScreen } from "expo-splash-screen";
import DatabaseZap from "lucide-react-native/icons/database-zap";
import { useEffect, type ReactNode } from "react";

import { RestoreSheet } from "../../components/backup/RestoreSheet";
import { RecoveryActions } from "../../components/sync/RecoveryActions";
import { EmptyState, LoadingState, Screen } from "../../components/ui";
import type { DocumentProblem } from "../../domain/LedgerError";
import { loadServices } from "../../services/createServices";
import { useLedger } from "../../store/ledgerHooks";
import { useServices } from "../../store/ServicesContext";

const PROBLEM_TEXTS: Record<DocumentProblem, { title: string; message: string }> = {
  unreadable: {
    title: "Couldn’t open your log",
    message: "Nothing has been changed or erased. Try again, or restart your iPhone.",
  },
  damaged: {
    title: "Part of your log is damaged",
    message:
      "Your vehicles and places couldn’t be read. Your days are still on this iPhone, so don’t delete the app.",
  },
  newerVersion: {
    title: "Update Mileage Ledger",
    message: "A newer version saved your log. Update from the App Store to open it.",
  },
};

/** Renders `children` once the profile has been read. A failed read never leads to onboarding. */
export function LaunchGate({ children }: { children: ReactNode }) {
  const services = useServices();
  const status = useLedger((state) => state.status);
  useEffect(() => {
    if (status !== "loading") hideSplashScreen();
  }, [status]);
  if (status === "ready") return children;
  const retryAction = { label: "Try again", onPress: () => void loadServices(services) };
  return (
    <Screen headerLeading={null}>
      {status === "loading" ? (
        <LoadingState label="Opening your log…" />
      ) : (
        <EmptyState
          icon={DatabaseZap}
          tone="warning"
          {...PROBLEM_TEXTS[status]}
          action={status === "damaged" ? undefined : retryAction}
        >
          {status === "damaged" && <RecoveryActions />}
        </EmptyState>
      )}
      <RestoreSheet />
    </Screen>
  );
}
