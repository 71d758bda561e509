import { useCallback, useState } from "react";
import { View } from "react-native";
import Animated, { FadeIn } from "react-native-reanimated";

import { showToast } from "../../components/ui";
import { useSaveAction } from "../../components/useSaveAction";
import type { DayKey } from "../../domain/day";
import type { Stop } from "../../domain/records/month";
import { useAdapters } from "../../platform/AdaptersContext";
import { useDay } from "../../store/ledgerHooks";
import { useServices } from "../../store/ServicesContext";
import { LegRow } from "./LegRow";
import { StopRow } from "./StopRow";
import { StopSheet } from "./StopSheet";

const ENTERING_ANIMATION = FadeIn.duration(240);

/** Returns a function that deletes a stop, offers Undo, and resolves to whether it succeeded. */
function useDeleteStop(): (stop: Stop) => Promise<boolean> {
  const { stops } = useServices();
  const { haptics } = useAdapters();
  const runSaveAction = useSaveAction();
  return useCallback(
    (stop) =>
      runSaveAction(async () => {
        const deletion = await stops.delete(stop);
        haptics.playFeedback("impact");
        showToast({
          message: `Deleted ${stop.label}`,
          action: {
            label: "Undo",
            onPress: () => void runSaveAction(() => stops.restore(deletion)),
          },
        });
      }),
    [stops, haptics, runSaveAction],
  );
}

export function StopChain({ dayKey, isEditable }: { dayKey: DayKey; isEditable: boolean }) {
  const { day } = useDay(dayKey);
  const deleteStop = useDeleteStop();
  const [editedStopId, setEditedStopId] = useState<string | null>(null);
  if (!day) return null;

  const editedStop = day.stops.find(({ id }) => id === editedStopId);
  return (
    <View className="-mt-1">
      {day.stops.map((stop, index) => {
        const arrivingLeg = day.legs[index - 1];
        return (
          <Animated.View key={stop.id} entering={ENTERING_ANIMATION}>
            {arrivingLeg && <LegRow leg={arrivingLeg} isEditable={isEditable} />}
            <StopRow
              stop={stop}
              isLast={index === day.stops.length - 1}
              isEditable={isEditable}
              onEdit={setEditedStopId}
              onDelete={deleteStop}
            />
          </Animated.View>
        );
      })}

      {editedStop && (
        <StopSheet stop={editedStop} onClose={() => setEditedStopId(null)} onDelete={deleteStop} />
      )}
    </View>
  );
}
