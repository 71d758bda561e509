import Car from "lucide-react-native/icons/car";
import Repeat from "lucide-react-native/icons/repeat";
import { useState, type ReactNode } from "react";
import { View } from "react-native";

import { Button } from "../../components/ui";
import type { Day, DayKey } from "../../domain/day";
import { useDay, useProfile } from "../../store/ledgerHooks";
import { useAllowances } from "../../store/useAllowances";
import { MoveDaySheet } from "./MoveDaySheet";
import { RepeatDaySheet } from "./RepeatDaySheet";

interface DayActionsProps {
  dayKey: DayKey;
  canRepeat: boolean;
  onMoved: (vehicleId: string) => void;
}

export function DayActions({ dayKey, canRepeat, onMoved }: DayActionsProps) {
  const [openSheet, setOpenSheet] = useState<"repeat" | "move" | null>(null);
  const otherVehicles = useProfile().vehicles.filter(
    ({ id, archived }) => !archived && id !== dayKey.vehicleId,
  );
  const canMove = useAllowances().isSubscriber && otherVehicles.length > 0;
  const closeSheet = () => setOpenSheet(null);

  return (
    <View className="mt-auto flex-row flex-wrap justify-center pt-3">
      {canRepeat && (
        <Button
          variant="ghost"
          size="medium"
          className="px-2"
          icon={Repeat}
          label="Repeat this day"
          onPress={() => setOpenSheet("repeat")}
        />
      )}
      {canMove && (
        <Button
          variant="ghost"
          size="medium"
          className="px-2"
          icon={Car}
          label="Move to another vehicle"
          onPress={() => setOpenSheet("move")}
        />
      )}
      {openSheet && (
        <DayLoader dayKey={dayKey}>
          {(day) =>
            openSheet === "repeat" ? (
              <RepeatDaySheet day={day} onClose={closeSheet} />
            ) : (
              <MoveDaySheet
                day={day}
                vehicles={otherVehicles}
                onMoved={onMoved}
                onClose={closeSheet}
              />
            )
          }
        </DayLoader>
      )}
    </View>
  );
}

/** Subscribes to the day only while a sheet is open. */
function DayLoader({ dayKey, children }: { dayKey: DayKey; children: (day: Day) => ReactNode }) {
  const { day } = useDay(dayKey);
  return day ? children(day) : null;
}
