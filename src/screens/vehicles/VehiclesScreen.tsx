import Archive from "lucide-react-native/icons/archive";
import Car from "lucide-react-native/icons/car";
import Lock from "lucide-react-native/icons/lock";
import Plus from "lucide-react-native/icons/plus";
import { useState } from "react";

import { Badge, Banner, Button, ListRow, Screen, SectionHeader, Text } from "../../components/ui";
import { isVehicleEditable, type Vehicle } from "../../domain/profile";
import { useProfile } from "../../store/ledgerHooks";
import { useAllowances } from "../../store/useAllowances";
import { useSubscriptionGate } from "../../store/useSubscriptionGate";
import { VehicleSheet } from "./VehicleSheet";

export function VehiclesScreen() {
  const { vehicles } = useProfile();
  const allowances = useAllowances();
  const runWhenSubscribed = useSubscriptionGate();
  /** A null `vehicleId` adds a vehicle. */
  const [sheet, setSheet] = useState<{ vehicleId: string | null } | null>(null);
  const activeVehicles = vehicles.filter((vehicle) => !vehicle.archived);
  const archivedVehicles = vehicles.filter((vehicle) => vehicle.archived);
  const isOverLimit = activeVehicles.length > allowances.maxVehicleCount;

  function renderRow(vehicle: Vehicle) {
    const isReadOnly = !vehicle.archived && !isVehicleEditable(vehicle, allowances);
    return (
      <ListRow
        key={vehicle.id}
        icon={vehicle.archived ? Archive : Car}
        iconTone={vehicle.archived || isReadOnly ? "secondary" : "accent"}
        title={vehicle.name}
        subtitle={vehicle.plateNote}
        badge={
          <>
            {vehicle.isDefault && <Badge label="Default" tone="accent" />}
            {isReadOnly && <Badge label="Read-only" tone="warning" />}
          </>
        }
        onPress={() => setSheet({ vehicleId: vehicle.id })}
      />
    );
  }

  return (
    <Screen
      largeTitle="Vehicles"
      footer={
        <Button
          label="Add a vehicle"
          icon={allowances.isSubscriber ? Plus : Lock}
          onPress={() => runWhenSubscribed("vehicles", () => setSheet({ vehicleId: null }))}
        />
      }
    >
      <Text tone="secondary" className="pb-1">
        {allowances.isSubscriber
          ? "Each vehicle has its own log. Each day starts on the default one."
          : "The free plan covers one vehicle. A subscription covers them all."}
      </Text>
      {isOverLimit && (
        <Banner
          tone="warning"
          icon={Lock}
          title="Extra vehicles are read-only"
          message="Their days stay in your reports. You can log with the default vehicle, and change which one that is."
          action={{
            label: "Renew",
            onPress: () => runWhenSubscribed("vehicles", () => {}),
          }}
        />
      )}
      {activeVehicles.map(renderRow)}
      {archivedVehicles.length > 0 && (
        <SectionHeader title="Archived" detail="Still in your reports" />
      )}
      {archivedVehicles.map(renderRow)}
      {sheet && (
        <VehicleSheet
          vehicle={vehicles.find(({ id }) => id === sheet.vehicleId)}
          onClose={() => setSheet(null)}
        />
      )}
    </Screen>
  );
}
