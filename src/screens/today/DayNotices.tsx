import { router } from "expo-router";
import DatabaseZap from "lucide-react-native/icons/database-zap";
import Merge from "lucide-react-native/icons/merge";

import { Banner, EmptyState } from "../../components/ui";
import { useSaveAction } from "../../components/useSaveAction";
import { getMonthKey, type IsoDate } from "../../domain/dates";
import type { DayKey } from "../../domain/day";
import { formatMonth } from "../../domain/format";
import type { DocumentProblem } from "../../domain/LedgerError";
import { useDay } from "../../store/ledgerHooks";
import { useServices } from "../../store/ServicesContext";

export function MergeNotice({ dayKey }: { dayKey: DayKey }) {
  const { days } = useServices();
  const runSaveAction = useSaveAction();
  const { day } = useDay(dayKey);
  if (!day?.needsMergeReview) return null;
  return (
    <Banner
      tone="warning"
      icon={Merge}
      title="Check this day"
      message="iCloud combined stops from two devices. Delete any that appear twice."
      action={{
        label: "Looks right",
        onPress: () => void runSaveAction(() => days.confirmMerge(day)),
      }}
    />
  );
}

const PROBLEM_MESSAGES: Record<DocumentProblem, string> = {
  unreadable: "Nothing has been changed or erased.",
  damaged:
    "This month’s data is damaged. It has been kept as it is, and your other months still work.",
  newerVersion: "A newer version of Mileage Ledger saved this month. Update the app to open it.",
};

export function MonthProblemNotice({ problem, date }: { problem: DocumentProblem; date: IsoDate }) {
  const { ledger } = useServices();
  const month = getMonthKey(date);
  const actions = {
    unreadable: { label: "Try again", onPress: () => void ledger.loadMonths([month]) },
    damaged: { label: "Open Settings", onPress: () => router.navigate("/settings") },
    newerVersion: undefined,
  };
  return (
    <EmptyState
      icon={DatabaseZap}
      tone="warning"
      title={`Couldn’t open ${formatMonth(month)}`}
      message={PROBLEM_MESSAGES[problem]}
      action={actions[problem]}
    />
  );
}
