import { addMonths } from "date-fns/addMonths";
import { eachDayOfInterval } from "date-fns/eachDayOfInterval";
import { endOfMonth } from "date-fns/endOfMonth";
import { format } from "date-fns/format";
import { parseISO } from "date-fns/parseISO";
import { startOfMonth } from "date-fns/startOfMonth";
import ChevronLeft from "lucide-react-native/icons/chevron-left";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import { useState } from "react";
import { Pressable, Text, View } from "react-native";

import type { DateTimePickerProps } from "../../src/platform/dateTimePicker";
import { useThemeColors } from "../../src/theme/useThemeColors";

const WEEKDAYS = ["SUN", "MON", "TUE", "WED", "THU", "FRI", "SAT"];
const COLUMN_PERCENT = 100 / WEEKDAYS.length;
const COLUMN_STYLE = { width: `${COLUMN_PERCENT}%` } as const;

const formatValue = (date: Date) => format(date, "yyyy-MM-dd");

/** A month grid laid out like UIKit's inline date picker. */
export function BrowserCalendar({
  value,
  minimumValue = "0001-01-01",
  maximumValue = "9999-12-31",
  accessibilityLabel,
  onChange,
}: DateTimePickerProps) {
  const colors = useThemeColors();
  const [month, setMonth] = useState(() => startOfMonth(parseISO(value)));
  const days = eachDayOfInterval({ start: month, end: endOfMonth(month) });
  const monthButtons = [
    {
      label: "Previous month",
      Icon: ChevronLeft,
      step: -1,
      isDisabled: formatValue(month) <= minimumValue,
    },
    {
      label: "Next month",
      Icon: ChevronRight,
      step: 1,
      isDisabled: formatValue(endOfMonth(month)) >= maximumValue,
    },
  ];

  return (
    <View role="group" aria-label={accessibilityLabel} className="w-full">
      <View className="flex-row items-center">
        <Text className="flex-1 pl-2 text-[17px] font-semibold text-primary">
          {format(month, "MMMM yyyy")}
        </Text>
        {monthButtons.map(({ label, Icon, step, isDisabled }) => (
          <Pressable
            key={label}
            role="button"
            aria-label={label}
            disabled={isDisabled}
            onPress={() => setMonth(addMonths(month, step))}
            className="h-11 w-11 items-center justify-center"
          >
            <Icon size={24} color={isDisabled ? colors["line-strong"] : colors.accent} />
          </Pressable>
        ))}
      </View>
      <View className="flex-row py-1">
        {WEEKDAYS.map((weekday) => (
          <Text
            key={weekday}
            style={COLUMN_STYLE}
            className="text-center text-[12px] font-semibold text-tertiary"
          >
            {weekday}
          </Text>
        ))}
      </View>
      <View className="flex-row flex-wrap">
        <View style={{ width: `${month.getDay() * COLUMN_PERCENT}%` }} />
        {days.map((day) => {
          const dayValue = formatValue(day);
          return (
            <DayButton
              key={dayValue}
              day={day}
              isSelected={dayValue === value}
              isDisabled={dayValue < minimumValue || dayValue > maximumValue}
              onPress={() => onChange(dayValue)}
            />
          );
        })}
      </View>
    </View>
  );
}

interface DayButtonProps {
  day: Date;
  isSelected: boolean;
  isDisabled: boolean;
  onPress: () => void;
}

function DayButton({ day, isSelected, isDisabled, onPress }: DayButtonProps) {
  return (
    <Pressable
      role="button"
      aria-label={format(day, "MMMM d, yyyy")}
      disabled={isDisabled}
      onPress={onPress}
      style={COLUMN_STYLE}
      className={`h-11 items-center justify-center ${isDisabled ? "opacity-30" : ""}`}
    >
      <View
        className={`h-10 w-10 items-center justify-center rounded-full ${isSelected ? "bg-accent" : ""}`}
      >
        <Text
          className={`text-[18px] ${isSelected ? "font-semibold text-on-accent" : "text-primary"}`}
        >
          {day.getDate()}
        </Text>
      </View>
    </Pressable>
  );
}
