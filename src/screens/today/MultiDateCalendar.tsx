import { eachDayOfInterval } from "date-fns/eachDayOfInterval";
import { endOfMonth } from "date-fns/endOfMonth";
import { getDay } from "date-fns/getDay";
import ChevronLeft from "lucide-react-native/icons/chevron-left";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import { useState } from "react";
import { Pressable, View } from "react-native";

import { Card, IconButton, mergeClassNames, Text } from "../../components/ui";
import {
  getMonthKey,
  shiftMonth,
  toCalendarDate,
  toIsoDate,
  type IsoDate,
} from "../../domain/dates";
import { formatDate, formatMonth } from "../../domain/format";
import { getEarliestDate } from "../../domain/rates";
import { useLedger, useToday } from "../../store/ledgerHooks";

const WEEKDAY_INITIALS = ["S", "M", "T", "W", "T", "F", "S"];
const CELL_CLASS_NAME = "w-[14.28%] items-center justify-center";

interface MultiDateCalendarProps {
  /** Outlined, and not selectable. Its month is shown first. */
  sourceDate: IsoDate;
  /** In date order. */
  dates: IsoDate[];
  onChange: (dates: IsoDate[]) => void;
}

/** Selects several dates up to today. The system's picker selects only one. */
export function MultiDateCalendar({ sourceDate, dates, onChange }: MultiDateCalendarProps) {
  const today = useToday();
  const earliestDate = useLedger((state) => getEarliestDate(state.irsRates));
  const [month, setMonth] = useState(getMonthKey(sourceDate));
  const firstDay = toCalendarDate(`${month}-01`);
  const monthDates = eachDayOfInterval({ start: firstDay, end: endOfMonth(firstDay) }).map(
    toIsoDate,
  );

  function toggleDate(date: IsoDate) {
    onChange(
      dates.includes(date) ? dates.filter((other) => other !== date) : [...dates, date].sort(),
    );
  }

  return (
    <Card className="p-1">
      <View className="flex-row items-center">
        <IconButton
          variant="plain"
          icon={ChevronLeft}
          label="Previous month"
          isDisabled={month <= getMonthKey(earliestDate)}
          onPress={() => setMonth(shiftMonth(month, -1))}
        />
        <Text variant="headline" className="flex-1 text-center">
          {formatMonth(month)}
        </Text>
        <IconButton
          variant="plain"
          icon={ChevronRight}
          label="Next month"
          isDisabled={month >= getMonthKey(today)}
          onPress={() => setMonth(shiftMonth(month, 1))}
        />
      </View>
      <View aria-hidden className="flex-row py-1">
        {WEEKDAY_INITIALS.map((initial, index) => (
          <View key={index} className={CELL_CLASS_NAME}>
            <Text variant="eyebrow" maxFontSizeMultiplier={1.4}>
              {initial}
            </Text>
          </View>
        ))}
      </View>
      <View className="flex-row flex-wrap">
        {WEEKDAY_INITIALS.slice(0, getDay(firstDay)).map((_, index) => (
          <View key={index} className={CELL_CLASS_NAME} />
        ))}
        {monthDates.map((date) => {
          const isSelected = dates.includes(date);
          const isDisabled = date === sourceDate || date > today;
          return (
            <Pressable
              key={date}
              role="checkbox"
              aria-label={formatDate(date, "EEEE, MMMM d")}
              aria-checked={isSelected}
              disabled={isDisabled}
              onPress={() => toggleDate(date)}
              className={mergeClassNames(
                CELL_CLASS_NAME,
                "h-11 active:opacity-60",
                isDisabled && "opacity-40",
              )}
            >
              <View
                className={mergeClassNames(
                  "h-9 w-9 items-center justify-center rounded-full",
                  isSelected && "bg-accent",
                  date === sourceDate && "border border-primary",
                )}
              >
                <Text
                  tone={isSelected ? "on-accent" : "primary"}
                  isTabular
                  maxFontSizeMultiplier={1.4}
                >
                  {formatDate(date, "d")}
                </Text>
              </View>
            </Pressable>
          );
        })}
      </View>
    </Card>
  );
}
