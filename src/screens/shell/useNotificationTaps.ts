import { router } from "expo-router";
import { useEffect } from "react";

import { useSaveAction } from "../../components/useSaveAction";
import { getToday } from "../../domain/dates";
import { notificationDataSchema, type ArrivalData } from "../../services/notificationData";
import { useServices } from "../../store/ServicesContext";

/** Acts on a tapped notification, including the one that launched the app. */
export function useNotificationTaps(): void {
  const { adapters, arrivals } = useServices();
  const runSaveAction = useSaveAction();

  useEffect(() => {
    async function addArrival(arrival: ArrivalData) {
      const dayKey = await arrivals.addStop(arrival);
      adapters.haptics.playFeedback("success");
      router.dismissTo("/");
      if (dayKey.date !== getToday(adapters.clock)) {
        router.navigate({ pathname: "/day", params: { ...dayKey } });
      }
    }

    return adapters.notifications.subscribeToTaps((data) => {
      const tap = notificationDataSchema.safeParse(data).data;
      if (tap?.type === "overdueReport") router.navigate("/schedule");
      if (tap?.type === "arrival") void runSaveAction(() => addArrival(tap));
    });
  }, [adapters, arrivals, runSaveAction]);
}
