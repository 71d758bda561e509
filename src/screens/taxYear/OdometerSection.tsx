import { useState } from "react";

import { OdometerSheet, type OdometerField } from "../../components/odometer/OdometerSheet";
import { Banner, Button, RowGroup, SectionHeader } from "../../components/ui";
import { useSaveAction } from "../../components/useSaveAction";
import { formatOdometer, type ReadingKey } from "../../domain/taxYear/odometer";
import { listOdometerWarnings } from "../../domain/taxYear/warnings";
import { useServices } from "../../store/ServicesContext";
import { FigureRow } from "./FigureRow";
import type { SummarySectionProps } from "./ScheduleCSection";

export function OdometerSection({ summary, isEditable }: SummarySectionProps) {
  const { year, vehicle } = summary;
  const { startTenths, endTenths, previousEndTenths, totalTenths } = summary.odometer;
  const { odometer } = useServices();
  const runSaveAction = useSaveAction();
  const [isOpen, setIsOpen] = useState(false);
  const startKey: ReadingKey = { vehicleId: vehicle.id, year, boundary: "start" };
  const fields: (OdometerField & { readingTenths: number | null })[] = [
    { label: `Start of ${year}`, key: startKey, readingTenths: startTenths },
    { label: `End of ${year}`, key: { ...startKey, boundary: "end" }, readingTenths: endTenths },
  ];

  return (
    <>
      <SectionHeader title="Odometer" />
      {listOdometerWarnings(summary).map((warning) => (
        <Banner key={warning.title} tone="warning" {...warning} />
      ))}
      <RowGroup>
        {fields.map(({ label, readingTenths }) => (
          <FigureRow
            key={label}
            label={label}
            value={readingTenths === null ? null : formatOdometer(readingTenths)}
            onPress={isEditable ? () => setIsOpen(true) : undefined}
          />
        ))}
        {totalTenths !== null && (
          <FigureRow label="Total miles" value={formatOdometer(totalTenths)} />
        )}
      </RowGroup>
      {isEditable && startTenths === null && previousEndTenths !== null && (
        <Button
          variant="secondary"
          size="medium"
          label={`Start at ${formatOdometer(previousEndTenths)}, where ${year - 1} ended`}
          onPress={() =>
            runSaveAction(() =>
              odometer.setReadings([{ ...startKey, readingTenths: previousEndTenths }]),
            )
          }
        />
      )}
      {isOpen && (
        <OdometerSheet
          title="Odometer"
          message="If you bought or sold this vehicle during the year, use the reading on that day."
          fields={fields}
          onSave={(readings) => odometer.setReadings(readings)}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
