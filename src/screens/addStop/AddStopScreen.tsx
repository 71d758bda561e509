import Lock from "lucide-react-native/icons/lock";

import { EmptyState, Screen } from "../../components/ui";
import { useDayKeyParams } from "../../components/useDayKeyParams";
import { isVehicleEditable } from "../../domain/profile";
import { useProfile } from "../../store/ledgerHooks";
import { useAllowances } from "../../store/useAllowances";
import { NotFoundScreen } from "../notFound/NotFoundScreen";
import { AddStopForm } from "./AddStopForm";

export function AddStopScreen() {
  const dayKey = useDayKeyParams();
  const allowances = useAllowances();
  const vehicle = useProfile().vehicles.find(({ id }) => id === dayKey?.vehicleId);
  if (!dayKey || !vehicle) return <NotFoundScreen />;
  if (isVehicleEditable(vehicle, allowances)) return <AddStopForm dayKey={dayKey} />;
  return (
    <Screen title="Add stop" backButton="close">
      <EmptyState
        icon={Lock}
        tone="secondary"
        title={`${vehicle.name} is read-only`}
        message="Without a subscription, only your default vehicle can be changed."
      />
    </Screen>
  );
}
