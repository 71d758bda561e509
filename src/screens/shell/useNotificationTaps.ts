import { router } from "expo-router";
import { useEffect } from "react";

import { useSaveAction } from "../../components/useSaveAction";
import { getToday } from "../../domain/dates";
import { notificationDataSchema, type ArrivalData } from "../../services/notificationData";
import { useLedger } from "../../store/ledgerHooks";
import { useServices } from "../../store/ServicesContext";

/** Acts on a tapped notification, including the one that launched the app. */
export function useNotificationTaps(): void {
  const { adapters, arrivals } = useServices();
  const isLedgerReady = useLedger((state) => state.status === "ready");
  const runSaveAction = useSaveAction();

  useEffect(() => {
    if (!isLedgerReady) return;

    async function addArrival(arrival: ArrivalData) {
      const dayKey = await arrivals.addStop(arrival);
      adapters.haptics.playFeedback("success");
      if (router.canDismiss()) router.dismissAll();
      if (dayKey.date !== getToday(adapters.clock)) {
        router.navigate({ pathname: "/day", params: { ...dayKey } });
      }
    }

    return adapters.notifications.subscribeToTaps((data) => {
      const tap = notificationDataSchema.safeParse(data).data;
      if (tap?.type === "overdueReport") router.navigate("/schedule");
      if (tap?.type === "arrival") void runSaveAction(() => addArrival(tap));
    });
  }, [adapters, arrivals, isLedgerReady, runSaveAction]);
}
