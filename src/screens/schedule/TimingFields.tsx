import { useState } from "react";
import { View } from "react-native";

import { Chip, ListRow, RowGroup, SegmentedControl, Sheet } from "../../components/ui";
import { formatDate, formatTime } from "../../domain/format";
import type { ReportSchedule } from "../../domain/records/profile";

export type Timing = Pick<ReportSchedule, "frequency" | "weekday" | "dayOfMonth" | "hour">;

const FREQUENCY_OPTIONS = [
  { value: "weekly", label: "Weekly" },
  { value: "monthly", label: "Monthly" },
  { value: "yearly", label: "Yearly" },
] as const;

const COVERAGE_TEXTS: Record<Timing["frequency"], string> = {
  weekly: "Covers the week before, Sunday to Saturday",
  monthly: "Covers the month before",
  yearly: "Covers the year before",
};

const WEEKDAY_NAMES = [
  "Sunday",
  "Monday",
  "Tuesday",
  "Wednesday",
  "Thursday",
  "Friday",
  "Saturday",
];
const DAY_OF_MONTH_LABELS = Array.from({ length: 28 }, (_, index) => String(index + 1));
const HOUR_LABELS = Array.from({ length: 24 }, (_, hour) =>
  formatTime(hour * 60).replace(":00", ""),
);

function formatSendDay({ frequency, weekday, dayOfMonth }: Timing): string | undefined {
  if (frequency === "weekly") return WEEKDAY_NAMES[weekday];
  const januaryDate = `2000-01-${String(dayOfMonth).padStart(2, "0")}`;
  return formatDate(januaryDate, frequency === "monthly" ? "'The' do" : "MMMM d");
}

interface TimingFieldsProps {
  timing: Timing;
  onChange: (edit: Partial<Timing>) => void;
}

export function TimingFields({ timing, onChange }: TimingFieldsProps) {
  const [openSheet, setOpenSheet] = useState<"day" | "hour" | null>(null);
  const closeSheet = () => setOpenSheet(null);

  function selectOption(edit: Partial<Timing>) {
    closeSheet();
    onChange(edit);
  }

  return (
    <>
      <SegmentedControl
        label="Frequency"
        options={FREQUENCY_OPTIONS}
        value={timing.frequency}
        onChange={(frequency) => onChange({ frequency })}
      />
      <RowGroup>
        <ListRow
          variant="plain"
          title="Send day"
          value={formatSendDay(timing)}
          onPress={() => setOpenSheet("day")}
        />
        <ListRow
          variant="plain"
          title="Send hour"
          value={formatTime(timing.hour * 60)}
          onPress={() => setOpenSheet("hour")}
        />
      </RowGroup>
      <Sheet
        isOpen={openSheet === "day"}
        onClose={closeSheet}
        title={timing.frequency === "yearly" ? "Send day in January" : "Send day"}
        message={`${COVERAGE_TEXTS[timing.frequency]}.`}
      >
        {timing.frequency === "weekly" ? (
          <OptionGrid
            labels={WEEKDAY_NAMES}
            cellClassName="min-w-[50%]"
            selectedIndex={timing.weekday}
            onSelect={(weekday) => selectOption({ weekday })}
          />
        ) : (
          <OptionGrid
            labels={DAY_OF_MONTH_LABELS}
            cellClassName="min-w-[20%]"
            selectedIndex={timing.dayOfMonth - 1}
            onSelect={(index) => selectOption({ dayOfMonth: index + 1 })}
          />
        )}
      </Sheet>
      <Sheet isOpen={openSheet === "hour"} onClose={closeSheet} title="Send hour">
        <OptionGrid
          labels={HOUR_LABELS}
          cellClassName="min-w-[25%]"
          selectedIndex={timing.hour}
          onSelect={(hour) => selectOption({ hour })}
        />
      </Sheet>
    </>
  );
}

interface OptionGridProps {
  labels: string[];
  /** Sets the column width. A cell grows past it for large text. */
  cellClassName: string;
  selectedIndex: number;
  onSelect: (index: number) => void;
}

function OptionGrid({ labels, cellClassName, selectedIndex, onSelect }: OptionGridProps) {
  return (
    <View className="-m-1 flex-row flex-wrap">
      {labels.map((label, index) => (
        <View key={label} className={`p-1 ${cellClassName}`}>
          <Chip
            label={label}
            isSelected={index === selectedIndex}
            className="px-2"
            onPress={() => onSelect(index)}
          />
        </View>
      ))}
    </View>
  );
}
