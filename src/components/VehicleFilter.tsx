import { router } from "expo-router";
import Car from "lucide-react-native/icons/car";
import { useState } from "react";
import { View } from "react-native";

import type { Vehicle } from "../domain/profile";
import { Badge, Button, FilterPill, RadioRow, Sheet } from "./ui";

const ALL_VEHICLES_LABEL = "All vehicles";

interface VehicleFilterProps {
  vehicles: Vehicle[];
  /** Null selects all vehicles. */
  vehicleId: string | null;
  onChange: (vehicleId: string | null) => void;
  /** Without the option, `onChange` never receives null. */
  hasAllOption?: boolean;
}

/** A header pill that opens a sheet of `vehicles`. */
export function VehicleFilter({
  vehicles,
  vehicleId,
  onChange,
  hasAllOption = true,
}: VehicleFilterProps) {
  const [isOpen, setIsOpen] = useState(false);

  function selectVehicle(selectedId: string | null) {
    setIsOpen(false);
    onChange(selectedId);
  }

  function openVehicles() {
    setIsOpen(false);
    router.push("/vehicles");
  }

  return (
    <>
      <FilterPill
        icon={Car}
        label={vehicles.find(({ id }) => id === vehicleId)?.name ?? ALL_VEHICLES_LABEL}
        accessibilityHint="Changes the vehicle"
        onPress={() => setIsOpen(true)}
      />
      <Sheet isOpen={isOpen} onClose={() => setIsOpen(false)} title="Vehicle">
        <View role="radiogroup" className="gap-2">
          {hasAllOption && (
            <RadioRow
              title={ALL_VEHICLES_LABEL}
              isChecked={vehicleId === null}
              onPress={() => selectVehicle(null)}
            />
          )}
          {vehicles.map((vehicle) => (
            <RadioRow
              key={vehicle.id}
              title={vehicle.name}
              subtitle={vehicle.plateNote}
              badge={vehicle.archived && <Badge label="Archived" />}
              isChecked={vehicle.id === vehicleId}
              onPress={() => selectVehicle(vehicle.id)}
            />
          ))}
        </View>
        <Button variant="ghost" size="medium" label="Manage vehicles" onPress={openVehicles} />
      </Sheet>
    </>
  );
}
