import { useState } from "react";

import { Banner, Button, RowGroup, SectionHeader, Sheet } from "../../components/ui";
import { useSaveAction } from "../../components/useSaveAction";
import type { IsoDate } from "../../domain/dates";
import { formatDate } from "../../domain/format";
import { listScheduleCLines, type TaxYearSummary } from "../../domain/taxYear/summary";
import { listScheduleCWarnings } from "../../domain/taxYear/warnings";
import { useAdapters } from "../../platform/AdaptersContext";
import { useToday } from "../../store/ledgerHooks";
import { useServices } from "../../store/ServicesContext";
import { useThemeColors } from "../../theme/useThemeColors";
import { FigureRow } from "./FigureRow";

export interface SummarySectionProps {
  summary: TaxYearSummary;
  isEditable: boolean;
}

export function ScheduleCSection({ summary, isEditable }: SummarySectionProps) {
  const [isDateOpen, setIsDateOpen] = useState(false);
  return (
    <>
      <SectionHeader title="Schedule C" />
      {listScheduleCWarnings(summary).map((warning) => (
        <Banner key={warning.title} tone="warning" {...warning} />
      ))}
      <RowGroup>
        {listScheduleCLines(summary).map((line) => (
          <FigureRow
            key={line.lineNumber}
            {...line}
            onPress={line.lineNumber === "43" && isEditable ? () => setIsDateOpen(true) : undefined}
          />
        ))}
      </RowGroup>
      {isDateOpen && <ServiceDateSheet summary={summary} onClose={() => setIsDateOpen(false)} />}
    </>
  );
}

function ServiceDateSheet({ summary, onClose }: { summary: TaxYearSummary; onClose: () => void }) {
  const { vehicle, firstBusinessDate } = summary;
  const { DateTimePicker } = useAdapters();
  const { vehicles } = useServices();
  const { accent } = useThemeColors();
  const runSaveAction = useSaveAction();
  const today = useToday();
  const [date, setDate] = useState(vehicle.placedInServiceDate ?? firstBusinessDate ?? today);

  function saveDate(placedInServiceDate: IsoDate) {
    void runSaveAction(async () => {
      await vehicles.edit(vehicle.id, { placedInServiceDate });
      onClose();
    });
  }

  return (
    <Sheet
      isOpen
      title="Date placed in service"
      message="When did you first use this vehicle for business? It can be before your log began."
      onClose={onClose}
    >
      <DateTimePicker
        mode="date"
        display="inline"
        accessibilityLabel="Date"
        accentColor={accent}
        value={date}
        maximumValue={today}
        onChange={setDate}
      />
      <Button label={`Save ${formatDate(date)}`} onPress={() => saveDate(date)} />
    </Sheet>
  );
}
