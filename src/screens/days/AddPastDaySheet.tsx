import { useState } from "react";

import { openDay } from "../../components/openDay";
import { Button, Sheet } from "../../components/ui";
import { shiftDate } from "../../domain/dates";
import { formatDate } from "../../domain/format";
import { getEarliestDate } from "../../domain/rates";
import { useAdapters } from "../../platform/AdaptersContext";
import { useLedger, useToday } from "../../store/ledgerHooks";
import { useThemeColors } from "../../theme/useThemeColors";

interface AddPastDaySheetProps {
  isOpen: boolean;
  onClose: () => void;
  vehicleId: string;
}

export function AddPastDaySheet({ isOpen, onClose, vehicleId }: AddPastDaySheetProps) {
  const { DateTimePicker } = useAdapters();
  const { accent } = useThemeColors();
  const today = useToday();
  const earliestDate = useLedger((state) => getEarliestDate(state.irsRates));
  const [date, setDate] = useState(shiftDate(today, -1));

  function openSelectedDay() {
    onClose();
    openDay({ date, vehicleId });
  }

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title="Add past day">
      <DateTimePicker
        mode="date"
        display="inline"
        accessibilityLabel="Date"
        accentColor={accent}
        value={date}
        minimumValue={earliestDate}
        maximumValue={today}
        onChange={setDate}
      />
      <Button label={`Open ${formatDate(date, "EEE, MMM d, yyyy")}`} onPress={openSelectedDay} />
    </Sheet>
  );
}
