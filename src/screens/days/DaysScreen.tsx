import CalendarDays from "lucide-react-native/icons/calendar-days";
import Plus from "lucide-react-native/icons/plus";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { useState } from "react";
import { SectionList } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { MissingMonthsBanner } from "../../components/MissingMonthsBanner";
import { Button, EmptyState, LoadingState, Screen, SectionHeader } from "../../components/ui";
import { VehicleFilter } from "../../components/VehicleFilter";
import { formatDollars, formatMiles, formatMonth } from "../../domain/format";
import { findDefaultVehicle } from "../../domain/profile";
import { useProfile } from "../../store/ledgerHooks";
import { SCREEN_MARGIN } from "../../theme/metrics";
import { AddPastDaySheet } from "./AddPastDaySheet";
import { DayCard } from "./DayCard";
import { useDayPages } from "./useDayPages";

export function DaysScreen() {
  const insets = useSafeAreaInsets();
  const profile = useProfile();
  const [vehicleId, setVehicleId] = useState<string | null>(null);
  const [isAdding, setIsAdding] = useState(false);
  const pages = useDayPages(vehicleId);
  const newDayVehicleId = vehicleId ?? findDefaultVehicle(profile)?.id;
  // The default vehicle goes without saying, which keeps most rows to one line.
  const getVehicleName = (dayVehicleId: string) =>
    vehicleId === null
      ? profile.vehicles.find(({ id, isDefault }) => id === dayVehicleId && !isDefault)?.name
      : undefined;

  return (
    <Screen
      isScrollable={false}
      headerCenter={
        <VehicleFilter vehicles={profile.vehicles} vehicleId={vehicleId} onChange={setVehicleId} />
      }
      largeTitle="Days"
      titleAccessory={
        <Button label="Add past day" icon={Plus} size="pill" onPress={() => setIsAdding(true)} />
      }
    >
      <SectionList
        sections={pages.sections}
        keyExtractor={(day) => day.id}
        stickySectionHeadersEnabled={false}
        onEndReached={pages.loadMore}
        contentContainerStyle={{
          flexGrow: 1,
          paddingHorizontal: SCREEN_MARGIN,
          paddingBottom: insets.bottom + SCREEN_MARGIN,
        }}
        ListHeaderComponent={
          <MissingMonthsBanner title="Some days can’t be shown" months={pages.missingMonths} />
        }
        ListEmptyComponent={<EmptyList pages={pages} />}
        renderSectionHeader={({ section: { key, data, totals } }) => (
          <SectionHeader
            title={formatMonth(key)}
            detail={`${formatMiles(totals.businessTenths)} mi · ${formatDollars(totals.deductionCents)}${data.some((day) => day.rateSource === "estimate") ? " est." : ""}`}
          />
        )}
        renderItem={({ item: day }) => (
          <DayCard day={day} vehicleName={getVehicleName(day.vehicleId)} />
        )}
      />
      {newDayVehicleId && (
        <AddPastDaySheet
          isOpen={isAdding}
          onClose={() => setIsAdding(false)}
          vehicleId={newDayVehicleId}
        />
      )}
    </Screen>
  );
}

function EmptyList({ pages }: { pages: ReturnType<typeof useDayPages> }) {
  if (pages.isUnreadable) {
    return (
      <EmptyState
        icon={TriangleAlert}
        tone="error"
        title="Couldn’t open your days"
        message="Nothing has been lost."
        action={{ label: "Try again", onPress: pages.retry }}
      />
    );
  }
  if (!pages.isComplete) return <LoadingState />;
  if (pages.missingMonths.length > 0) return null;
  return (
    <EmptyState
      icon={CalendarDays}
      title="No days yet"
      message="Each day you log appears here. Drove earlier? Add a past day."
    />
  );
}
