import { useState } from "react";
import { View } from "react-native";

import { ConfirmSheet, RadioRow, SectionHeader, showToast } from "../../components/ui";
import { useSaveAction } from "../../components/useSaveAction";
import type { Day } from "../../domain/day";
import type { Vehicle } from "../../domain/profile";
import { useServices } from "../../store/ServicesContext";
import { DayPreviewCard } from "./DayPreviewCard";
import { useDayPreviews } from "./useDayPreviews";

interface MoveDaySheetProps {
  day: Day;
  /** The vehicles that `day` can move to. */
  vehicles: Vehicle[];
  onMoved: (vehicleId: string) => void;
  onClose: () => void;
}

export function MoveDaySheet({ day, vehicles, onMoved, onClose }: MoveDaySheetProps) {
  const { days } = useServices();
  const runSaveAction = useSaveAction();
  const [target, setTarget] = useState(vehicles[0]);
  const [isSaving, setIsSaving] = useState(false);
  const [preview] = useDayPreviews(day, target ? [{ date: day.date, vehicleId: target.id }] : []);
  if (!target || !preview) return null;

  async function moveDay({ id, name }: Vehicle) {
    setIsSaving(true);
    await runSaveAction(async () => {
      await days.move(day, id);
      onClose();
      onMoved(id);
      showToast({ tone: "success", message: `Moved to ${name}` });
    });
    setIsSaving(false);
  }

  return (
    <ConfirmSheet
      isOpen
      title="Move to another vehicle"
      confirmLabel="Move day"
      isConfirmDisabled={!preview.isSuccess}
      isLoading={isSaving}
      onConfirm={() => moveDay(target)}
      onClose={onClose}
    >
      <View role="radiogroup" aria-label="Vehicle" className="gap-2">
        {vehicles.map((vehicle) => (
          <RadioRow
            key={vehicle.id}
            title={vehicle.name}
            subtitle={vehicle.plateNote}
            isChecked={vehicle.id === target.id}
            onPress={() => setTarget(vehicle)}
          />
        ))}
      </View>
      <SectionHeader title="After the move" className="pt-1" />
      <DayPreviewCard title={target.name} preview={preview} />
    </ConfirmSheet>
  );
}
