import MapPin from "lucide-react-native/icons/map-pin";
import Merge from "lucide-react-native/icons/merge";
import { View } from "react-native";

import { AddressPicker } from "../../components/addressSearch/AddressPicker";
import { formatLegName } from "../../components/legCard";
import { openDay } from "../../components/openDay";
import { Sheet, Text } from "../../components/ui";
import { UnresolvedLegCard } from "../../components/UnresolvedLegCard";
import { useSaveAction } from "../../components/useSaveAction";
import type { Day } from "../../domain/day";
import { formatDate } from "../../domain/format";
import type { Leg } from "../../domain/leg";
import type { Stop } from "../../domain/records/month";
import { useServices } from "../../store/ServicesContext";
import { ReviewCard } from "./ReviewCard";

export function UnresolvedLegItem({ leg }: { leg: Leg }) {
  return (
    <View className="gap-1.5 pt-3">
      <Text variant="label">
        {formatDate(leg.to.date)} · {formatLegName(leg)}
      </Text>
      <UnresolvedLegCard leg={leg} isEditable />
    </View>
  );
}

export function MergedDayCard({ day }: { day: Day }) {
  const { days } = useServices();
  const runSaveAction = useSaveAction();
  return (
    <ReviewCard
      icon={Merge}
      title={formatDate(day.date, "EEE, MMM d, yyyy")}
      subtitle={day.stops.map((stop) => stop.label).join(" → ")}
      actions={[
        { label: "Looks right", onPress: () => void runSaveAction(() => days.confirmMerge(day)) },
        { label: "Edit the day", onPress: () => openDay(day) },
      ]}
    />
  );
}

export function UnconfirmedStopCard({ stop, onChange }: { stop: Stop; onChange: () => void }) {
  const { stops } = useServices();
  const runSaveAction = useSaveAction();
  return (
    <ReviewCard
      icon={MapPin}
      title={stop.address}
      subtitle={`${formatDate(stop.date)} · Best match for “${stop.pastedText ?? stop.label}”`}
      actions={[
        { label: "Confirm", onPress: () => void runSaveAction(() => stops.confirmAddress(stop)) },
        { label: "Change", onPress: onChange },
      ]}
    />
  );
}

export function AddressSheet({ stop, onClose }: { stop: Stop; onClose: () => void }) {
  const { stops } = useServices();
  const runSaveAction = useSaveAction();
  return (
    <Sheet isOpen title="Change address" hasUnsavedInput onClose={onClose}>
      <AddressPicker
        initialText={stop.pastedText ?? stop.address}
        onSelect={(location) =>
          runSaveAction(async () => {
            await stops.setLocation(stop, location);
            onClose();
          })
        }
      />
    </Sheet>
  );
}
