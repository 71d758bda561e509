import { useLocalSearchParams } from "expo-router";
import RouteOff from "lucide-react-native/icons/route-off";
import { z } from "zod";

import { EmptyState, LoadingState, navigateBack, Screen } from "../../components/ui";
import { getMonthKey } from "../../domain/dates";
import { findDayOfStop, findLeg } from "../../domain/day";
import { useDays } from "../../store/ledgerHooks";
import { LegEditor } from "./LegEditor";

const searchParamsSchema = z.object({
  date: z.iso.date(),
  legId: z.string(),
  manual: z.string().optional(),
});

/** `/leg?date&legId`. With `manual=1`, the miles field opens focused. */
export function LegRouteScreen() {
  const params = searchParamsSchema.safeParse(useLocalSearchParams()).data;
  const { days, isLoading } = useDays(params ? [getMonthKey(params.date)] : []);
  const leg = params && findLeg(days, params.legId);
  const day = leg && findDayOfStop(days, leg.to.id);

  if (leg && day) {
    return <LegEditor key={leg.id} day={day} leg={leg} startsManual={params.manual === "1"} />;
  }
  return (
    <Screen title="Route">
      {isLoading ? (
        <LoadingState />
      ) : (
        <EmptyState
          icon={RouteOff}
          tone="secondary"
          title="Couldn’t find this leg"
          message="One of its stops may have been moved or deleted."
          action={{ label: "Go back", onPress: navigateBack }}
        />
      )}
    </Screen>
  );
}
