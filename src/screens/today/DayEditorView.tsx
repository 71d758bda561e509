import ArrowUpDown from "lucide-react-native/icons/arrow-up-down";
import Route from "lucide-react-native/icons/route";
import { memo, useRef, useState, type ReactNode } from "react";
import { View } from "react-native";

import { AdBanner } from "../../components/AdBanner";
import { ReadOnlyNotice } from "../../components/ReadOnlyNotice";
import { EmptyState, IconButton, LoadingState, Screen, Text } from "../../components/ui";
import { VehicleFilter } from "../../components/VehicleFilter";
import type { DayKey } from "../../domain/day";
import { isVehicleEditable } from "../../domain/profile";
import type { Stop } from "../../domain/records/month";
import { useDay, useProfile } from "../../store/ledgerHooks";
import { useAllowances } from "../../store/useAllowances";
import { ChainEnd } from "./ChainEnd";
import { DayActions } from "./DayActions";
import { DayFooter } from "./DayFooter";
import { MergeNotice, MonthProblemNotice } from "./DayNotices";
import { NextStops } from "./NextStops";
import { ReorderSheet } from "./ReorderSheet";
import { StopChain } from "./StopChain";

const NO_STOPS: Stop[] = [];

interface DayEditorViewProps {
  /** Must keep its identity between renders. */
  dayKey: DayKey;
  /** True on Today, false on a day that was opened from another screen. */
  isHomeScreen: boolean;
  title: string;
  subtitle: string;
  headerLeading?: ReactNode;
  notices?: ReactNode;
  onVehicleChange: (vehicleId: string) => void;
}

/** Passes on only the stops, so that an edit to a leg renders just the parts that read the legs. */
export function DayEditorView(props: DayEditorViewProps) {
  const { status, day } = useDay(props.dayKey);
  return <DayLayout {...props} status={status} stops={day?.stops ?? NO_STOPS} />;
}

const DayLayout = memo(function DayLayout({
  dayKey,
  isHomeScreen,
  title,
  subtitle,
  headerLeading,
  notices,
  onVehicleChange,
  status,
  stops,
}: DayEditorViewProps & { status: ReturnType<typeof useDay>["status"]; stops: Stop[] }) {
  const allowances = useAllowances();
  const vehicles = useProfile().vehicles.filter(
    ({ id, archived }) => !archived || id === dayKey.vehicleId,
  );
  const vehicle = vehicles.find(({ id }) => id === dayKey.vehicleId);
  const isReadOnly = !vehicle || !isVehicleEditable(vehicle, allowances);
  const isEditable = status === "ready" && !isReadOnly;
  const hasNoticeRef = useRef(false);
  const [isReordering, setIsReordering] = useState(false);

  return (
    <Screen
      title={vehicle?.name}
      largeTitle={title}
      titleAccessory={<Text tone="secondary">{subtitle}</Text>}
      headerLeading={headerLeading}
      headerCenter={
        allowances.isSubscriber || vehicles.length > 1 ? (
          <VehicleFilter
            vehicles={vehicles}
            vehicleId={dayKey.vehicleId}
            hasAllOption={false}
            onChange={(vehicleId) => vehicleId && onVehicleChange(vehicleId)}
          />
        ) : undefined
      }
      headerTrailing={
        isEditable &&
        stops.length > 1 && (
          <IconButton
            icon={ArrowUpDown}
            label="Reorder stops"
            onPress={() => setIsReordering(true)}
          />
        )
      }
      footer={<DayFooter dayKey={dayKey} isHomeScreen={isHomeScreen} isReadOnly={isReadOnly} />}
    >
      {/* The empty last child restores the gap that the margin removes, but only after a notice. */}
      <View
        className="-mb-2 gap-2"
        onLayout={({ nativeEvent }) => (hasNoticeRef.current = nativeEvent.layout.height > 0)}
      >
        {notices}
        {isReadOnly && <ReadOnlyNotice />}
        <MergeNotice dayKey={dayKey} />
        <View />
      </View>
      {status === "loading" && <LoadingState />}
      {status !== "loading" && status !== "ready" && (
        <MonthProblemNotice problem={status} date={dayKey.date} />
      )}
      {status === "ready" && stops.length === 0 && (
        <EmptyState
          icon={Route}
          title={isReadOnly ? "No stops on this day" : "Add your first stop of the day."}
          message={
            isReadOnly ? undefined : "Start where you set out. Each later stop adds your miles."
          }
        />
      )}
      <StopChain key={dayKey.vehicleId} dayKey={dayKey} isEditable={isEditable} />
      {isEditable && (
        <ChainEnd
          key={`end ${dayKey.vehicleId}`}
          stops={stops}
          shouldScrollOnMount={() => isHomeScreen && !hasNoticeRef.current}
        >
          <NextStops key={stops.at(-1)?.id} dayKey={dayKey} dayStops={stops} />
        </ChainEnd>
      )}
      {isEditable && stops.length > 0 && (
        <DayActions dayKey={dayKey} canRepeat={stops.length > 1} onMoved={onVehicleChange} />
      )}
      {isHomeScreen && <AdBanner placement="today" />}
      <ReorderSheet isOpen={isReordering} stops={stops} onClose={() => setIsReordering(false)} />
    </Screen>
  );
});
