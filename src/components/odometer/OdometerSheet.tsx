import { Fragment, useState } from "react";

import {
  formatOdometer,
  getAdjacentKey,
  getReadingTenths,
  parseOdometerTenths,
  type ReadingEdit,
  type ReadingKey,
} from "../../domain/taxYear/odometer";
import { useProfile } from "../../store/ledgerHooks";
import { useServices } from "../../store/ServicesContext";
import { Button, Chip, Sheet, TextField } from "../ui";
import { useSaveAction } from "../useSaveAction";

export interface OdometerField {
  label: string;
  key: ReadingKey;
}

interface OdometerSheetProps {
  title: string;
  message: string;
  fields: OdometerField[];
  /** Stores the readings that the user changed. */
  onSave: (readings: ReadingEdit[]) => Promise<unknown>;
  onClose: () => void;
}

export function OdometerSheet({ title, message, fields, onSave, onClose }: OdometerSheetProps) {
  const { haptics } = useServices().adapters;
  const profile = useProfile();
  const runSaveAction = useSaveAction();
  const [editedTexts, setEditedTexts] = useState<Record<number, string>>({});
  const [wasSubmitted, setWasSubmitted] = useState(false);

  const entries = fields.map((field, index) => {
    const savedTenths = getReadingTenths(profile, field.key);
    const text = editedTexts[index] ?? (savedTenths === null ? "" : formatOdometer(savedTenths));
    const setText = (newText: string) => setEditedTexts({ ...editedTexts, [index]: newText });
    return { ...field, savedTenths, text, setText, result: parseOdometerTenths(text) };
  });

  function saveReadings() {
    setWasSubmitted(true);
    if (entries.some(({ result }) => !result.ok)) return;
    const readings = entries.flatMap(({ key, result, savedTenths }) =>
      result.ok && result.value !== savedTenths ? { ...key, readingTenths: result.value } : [],
    );
    void runSaveAction(async () => {
      await onSave(readings);
      haptics.playFeedback("success");
      onClose();
    });
  }

  return (
    <Sheet
      isOpen
      title={title}
      message={message}
      hasUnsavedInput={Object.keys(editedTexts).length > 0}
      onClose={onClose}
    >
      {entries.map(({ label, key, text, setText, result }) => {
        const adjacentKey = getAdjacentKey(key);
        const adjacentTenths = getReadingTenths(profile, adjacentKey);
        return (
          <Fragment key={`${key.vehicleId} ${key.boundary}`}>
            <TextField
              label={label}
              suffix="mi"
              keyboardType="decimal-pad"
              value={text}
              error={wasSubmitted && !result.ok ? result.message : null}
              onChangeText={setText}
            />
            {text === "" && adjacentTenths !== null && (
              <Chip
                label={`Use ${formatOdometer(adjacentTenths)}, the ${adjacentKey.boundary} of ${adjacentKey.year}`}
                className="self-start"
                onPress={() => setText(formatOdometer(adjacentTenths))}
              />
            )}
          </Fragment>
        );
      })}
      <Button label="Save" onPress={saveReadings} />
    </Sheet>
  );
}
