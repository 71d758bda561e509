import { useState } from "react";

import { ConfirmSheet, showToast } from "../../components/ui";
import { useSaveAction } from "../../components/useSaveAction";
import type { IsoDate } from "../../domain/dates";
import type { Day } from "../../domain/day";
import { formatCount, formatDate } from "../../domain/format";
import { useServices } from "../../store/ServicesContext";
import { DayPreviewCard } from "./DayPreviewCard";
import { MultiDateCalendar } from "./MultiDateCalendar";
import { useDayPreviews } from "./useDayPreviews";

export function RepeatDaySheet({ day, onClose }: { day: Day; onClose: () => void }) {
  const { days } = useServices();
  const runSaveAction = useSaveAction();
  const [dates, setDates] = useState<IsoDate[]>([]);
  const [isSaving, setIsSaving] = useState(false);
  const previews = useDayPreviews(
    day,
    dates.map((date) => ({ date, vehicleId: day.vehicleId })),
  );

  async function repeatDay() {
    setIsSaving(true);
    await runSaveAction(async () => {
      await days.repeat(day, dates);
      onClose();
      showToast({ tone: "success", message: `Repeated on ${formatCount(dates.length, "day")}` });
    });
    setIsSaving(false);
  }

  return (
    <ConfirmSheet
      isOpen
      title="Repeat this day"
      message="Pick the dates you drove the same stops. Each uses its own rate, without parking or tolls."
      hasUnsavedInput={dates.length > 0}
      confirmLabel={dates.length === 0 ? "Repeat" : `Repeat on ${formatCount(dates.length, "day")}`}
      isConfirmDisabled={dates.length === 0 || !previews.every((preview) => preview.isSuccess)}
      isLoading={isSaving}
      onConfirm={repeatDay}
      onClose={onClose}
    >
      <MultiDateCalendar sourceDate={day.date} dates={dates} onChange={setDates} />
      {dates.map(
        (date, index) =>
          previews[index] && (
            <DayPreviewCard
              key={date}
              title={formatDate(date, "EEE, MMM d, yyyy")}
              preview={previews[index]}
            />
          ),
      )}
    </ConfirmSheet>
  );
}
