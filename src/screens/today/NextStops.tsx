import MoonStar from "lucide-react-native/icons/moon-star";
import { useMemo, useState } from "react";
import { View } from "react-native";

import { useLocationIcon } from "../../components/addressSearch/LocationRow";
import { Chip, ChipRow, SectionHeader } from "../../components/ui";
import { useSaveAction } from "../../components/useSaveAction";
import type { DayKey } from "../../domain/day";
import type { StopLocation } from "../../domain/location";
import type { Stop } from "../../domain/records/month";
import { canStartFrom, findPreviousStop, rankNextStops } from "../../domain/suggestions";
import { useAdapters } from "../../platform/AdaptersContext";
import { useProfile } from "../../store/ledgerHooks";
import { useServices } from "../../store/ServicesContext";
import { useRecentDaysSnapshot } from "./useRecentDaysSnapshot";

const MAX_CHIP_COUNT = 8;

/** Give it a new `key` whenever the last of `dayStops` changes: one instance appends at most one stop. */
export function NextStops({ dayKey, dayStops }: { dayKey: DayKey; dayStops: Stop[] }) {
  const { stops } = useServices();
  const { clock, createId, haptics } = useAdapters();
  const runSaveAction = useSaveAction();
  const { places } = useProfile();
  const getRecentDays = useRecentDaysSnapshot();
  const [stopId] = useState(createId);
  const lastStop = dayStops.at(-1);

  const locations = useMemo(
    () => rankNextStops(getRecentDays(), places, lastStop).slice(0, MAX_CHIP_COUNT),
    [getRecentDays, places, lastStop],
  );
  const previousStop = findPreviousStop(getRecentDays(), dayKey, clock.getTimestamp());
  const offersPreviousStop = previousStop !== undefined && canStartFrom(previousStop, dayStops);
  if (locations.length === 0 && !offersPreviousStop) return null;

  function chainStop(addStop: () => Promise<void>) {
    void runSaveAction(async () => {
      await addStop();
      haptics.playFeedback("success");
    });
  }

  return (
    <View className="gap-2">
      <SectionHeader title={lastStop ? "Next stop" : "Start from"} className="pt-1" />
      <ChipRow>
        {offersPreviousStop && (
          <Chip
            icon={MoonStar}
            accessibilityHint="Adds this stop"
            label={`${lastStop ? "Came" : "Continue"} from ${previousStop.label}`}
            onPress={() => chainStop(() => stops.startFromPreviousStop(dayKey, previousStop))}
          />
        )}
        {locations.map((location) => (
          <LocationChip
            key={location.placeId ?? `${location.lat},${location.lon}`}
            location={location}
            onPress={() => chainStop(() => stops.add({ ...dayKey, id: stopId, location }))}
          />
        ))}
      </ChipRow>
    </View>
  );
}

function LocationChip({ location, onPress }: { location: StopLocation; onPress: () => void }) {
  return (
    <Chip
      icon={useLocationIcon(location)}
      label={location.label}
      accessibilityHint="Adds this stop"
      onPress={onPress}
    />
  );
}
