import { useState } from "react";
import { View } from "react-native";

import type { VehicleQuestion } from "../../domain/edits/logMergeEdits";
import type { Vehicle } from "../../domain/profile";
import { useProfile } from "../../store/ledgerHooks";
import { useServices } from "../../store/ServicesContext";
import { Button, RadioRow, Sheet, showToast } from "../ui";
import { useSaveAction } from "../useSaveAction";

interface VehicleQuestionSheetProps {
  question: VehicleQuestion;
  onClose: () => void;
}

/** Asks about one vehicle at a time, until `question` has none left. */
export function VehicleQuestionSheet({ question, onClose }: VehicleQuestionSheetProps) {
  const { records, vehicles } = useProfile();
  // An interrupted merge may already have deleted the source.
  const source = records.vehicles.find(({ id }) => id === question.sourceIds[0]);
  if (!source) return null;
  return (
    <Sheet
      isOpen
      onClose={onClose}
      title={`Which vehicle is “${source.name}”?`}
      message="Two logs that were started separately are now one. If both have this vehicle, merge them to keep its miles together."
    >
      <VehicleChoice
        key={source.id}
        source={source}
        targets={vehicles.filter(({ id }) => question.targetIds.includes(id))}
      />
    </Sheet>
  );
}

interface VehicleChoiceProps {
  source: Pick<Vehicle, "id" | "name">;
  targets: Vehicle[];
}

function VehicleChoice({ source, targets }: VehicleChoiceProps) {
  const { vehicleMerge } = useServices();
  const runSaveAction = useSaveAction();
  const [isSaving, setIsSaving] = useState(false);
  const [targetId, setTargetId] = useState(() => {
    const sameNameTarget = targets.find(
      ({ name }) => name.toLowerCase() === source.name.toLowerCase(),
    );
    return (sameNameTarget ?? targets[0])?.id ?? null;
  });

  async function saveAnswer() {
    setIsSaving(true);
    await runSaveAction(async () => {
      await vehicleMerge.answer(source.id, targetId);
      showToast({ tone: "success", message: targetId ? "Vehicles merged" : "Both vehicles kept" });
    });
    setIsSaving(false);
  }

  return (
    <>
      <View role="radiogroup" className="gap-2">
        {targets.map(({ id, name, plateNote }) => (
          <RadioRow
            key={id}
            title={`Same as ${name}`}
            subtitle={plateNote}
            isChecked={id === targetId}
            onPress={() => setTargetId(id)}
          />
        ))}
        <RadioRow
          title="A different vehicle"
          isChecked={targetId === null}
          onPress={() => setTargetId(null)}
        />
      </View>
      <Button
        label={targetId ? "Merge vehicles" : "Keep both"}
        isLoading={isSaving}
        onPress={() => void saveAnswer()}
      />
    </>
  );
}
