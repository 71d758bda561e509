import Archive from "lucide-react-native/icons/archive";
import ArchiveRestore from "lucide-react-native/icons/archive-restore";
import Star from "lucide-react-native/icons/star";
import { useState } from "react";
import { View } from "react-native";

import { Button, Sheet, showToast, TextField } from "../../components/ui";
import { useSaveAction } from "../../components/useSaveAction";
import { parseName, parsePlateNote } from "../../domain/inputs";
import { findDefaultVehicle, isVehicleEditable, type Vehicle } from "../../domain/profile";
import { MAX_NAME_LENGTH } from "../../domain/records/profile";
import { useProfile } from "../../store/ledgerHooks";
import { useServices } from "../../store/ServicesContext";
import { useAllowances } from "../../store/useAllowances";
import { useSubscriptionGate } from "../../store/useSubscriptionGate";

interface VehicleSheetProps {
  /** Undefined adds a vehicle. */
  vehicle: Vehicle | undefined;
  onClose: () => void;
}

export function VehicleSheet({ vehicle, onClose }: VehicleSheetProps) {
  const { vehicles } = useServices();
  const profile = useProfile();
  const allowances = useAllowances();
  const runSaveAction = useSaveAction();
  const runWhenSubscribed = useSubscriptionGate();
  const [nameText, setNameText] = useState(vehicle?.name ?? "");
  const [plateText, setPlateText] = useState(vehicle?.plateNote ?? "");
  const [isSubmitted, setIsSubmitted] = useState(false);
  const [isSaving, setIsSaving] = useState(false);

  const isEditable = !vehicle || isVehicleEditable(vehicle, allowances);
  const hasChanges = nameText !== (vehicle?.name ?? "") || plateText !== (vehicle?.plateNote ?? "");
  const name = parseName(nameText);
  const plateNote = parsePlateNote(plateText);

  /** Every button stores the fields first, so that none of them discards typed text. */
  async function submitForm(action?: () => Promise<void>) {
    setIsSubmitted(true);
    if (!name.ok || !plateNote.ok || isSaving) return;
    setIsSaving(true);
    await runSaveAction(async () => {
      const fields = { name: name.value, plateNote: plateNote.value };
      if (!vehicle) await vehicles.add(fields.name, fields.plateNote);
      else if (hasChanges) await vehicles.edit(vehicle.id, fields);
      await action?.();
      onClose();
    });
    setIsSaving(false);
  }

  async function archiveVehicle({ id }: Vehicle) {
    await vehicles.archive(id);
    showToast({ message: "Archived. Its days stay in your reports." });
  }

  return (
    <Sheet
      isOpen
      title={vehicle?.name ?? "Add a vehicle"}
      message={
        isEditable
          ? undefined
          : `Without a subscription you can log with one vehicle. Making this one the default makes “${findDefaultVehicle(profile)?.name}” read-only instead.`
      }
      hasUnsavedInput={hasChanges}
      onClose={onClose}
    >
      {isEditable && (
        <>
          <TextField
            label="Name"
            placeholder="Make and model, or a nickname"
            autoCapitalize="words"
            autoFocus={!vehicle}
            returnKeyType="done"
            characterLimit={MAX_NAME_LENGTH}
            value={nameText}
            error={isSubmitted && !name.ok ? name.message : null}
            onChangeText={setNameText}
          />
          <TextField
            label="Plate note"
            placeholder="Optional"
            autoCapitalize="characters"
            autoCorrect={false}
            returnKeyType="done"
            value={plateText}
            error={plateNote.ok ? null : plateNote.message}
            onChangeText={setPlateText}
          />
          <Button label="Save" isLoading={isSaving} onPress={() => submitForm()} />
        </>
      )}
      {vehicle && !vehicle.isDefault && (
        <View className="flex-row flex-wrap gap-2">
          <Button
            label="Make default"
            icon={Star}
            variant="secondary"
            size="medium"
            className="grow"
            onPress={() => submitForm(() => vehicles.setDefault(vehicle.id))}
          />
          <Button
            label={vehicle.archived ? "Restore" : "Archive"}
            icon={vehicle.archived ? ArchiveRestore : Archive}
            variant="secondary"
            size="medium"
            className="grow"
            onPress={() =>
              vehicle.archived
                ? runWhenSubscribed("vehicles", () =>
                    submitForm(() => vehicles.restore(vehicle.id)),
                  )
                : submitForm(() => archiveVehicle(vehicle))
            }
          />
        </View>
      )}
    </Sheet>
  );
}
