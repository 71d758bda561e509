import { View } from "react-native";

import { useAdapters } from "../platform/AdaptersContext";
import { useThemeColors } from "../theme/useThemeColors";
import { Text } from "./ui";

function formatPickerTime(minuteOfDay: number): string {
  return [Math.floor(minuteOfDay / 60), minuteOfDay % 60]
    .map((part) => String(part).padStart(2, "0"))
    .join(":");
}

function parsePickerTime(time: string): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3, 5));
}

interface ArrivalTimeRowProps {
  minuteOfDay: number;
  isApproximate: boolean;
  onChange: (minuteOfDay: number) => void;
}

/** A row for a `RowGroup`. */
export function ArrivalTimeRow({ minuteOfDay, isApproximate, onChange }: ArrivalTimeRowProps) {
  const { DateTimePicker } = useAdapters();
  return (
    <View className="min-h-[54px] flex-row flex-wrap content-center items-center justify-between gap-x-3 py-1">
      <Text>{isApproximate ? "Arrived about" : "Arrived"}</Text>
      <DateTimePicker
        mode="time"
        display="compact"
        accessibilityLabel="Arrival time"
        accentColor={useThemeColors().accent}
        value={formatPickerTime(minuteOfDay)}
        onChange={(time) => onChange(parsePickerTime(time))}
      />
    </View>
  );
}
