import { useEffect, useMemo, useState } from "react";

import type { IsoDate } from "../../domain/dates";
import { formatDate } from "../../domain/format";
import { findDefaultVehicle, isVehicleEditable } from "../../domain/profile";
import { findVehicleInUse } from "../../domain/suggestions";
import { useProfile, useToday } from "../../store/ledgerHooks";
import { useServices } from "../../store/ServicesContext";
import { useAllowances } from "../../store/useAllowances";
import { DayEditorView } from "./DayEditorView";
import { MenuButton } from "./MenuButton";
import { TodayNotices } from "./TodayNotices";
import { useRecentDaysSnapshot } from "./useRecentDaysSnapshot";

export function TodayScreen() {
  const today = useToday();
  // The key resets the vehicle and closes any sheet at midnight.
  return <TodayEditor key={today} date={today} />;
}

function TodayEditor({ date }: { date: IsoDate }) {
  const { arrivals } = useServices();
  const profile = useProfile();
  const allowances = useAllowances();
  const getRecentDays = useRecentDaysSnapshot();
  const activeVehicles = profile.vehicles.filter((vehicle) => !vehicle.archived);
  const [selectedId, setSelectedId] = useState<string | undefined>(() => {
    const inUseId = findVehicleInUse(getRecentDays(), date);
    return activeVehicles.find(
      (vehicle) =>
        vehicle.id === inUseId && !vehicle.isDefault && isVehicleEditable(vehicle, allowances),
    )?.id;
  });
  // A tapped reminder can add its stop to another vehicle than the one on screen.
  useEffect(
    () =>
      arrivals.store.subscribe(({ lastDayKey }) => {
        if (lastDayKey?.date === date) setSelectedId(lastDayKey.vehicleId);
      }),
    [arrivals, date],
  );
  const vehicleId = (
    activeVehicles.find(({ id }) => id === selectedId) ?? findDefaultVehicle(profile)
  )?.id;
  const dayKey = useMemo(() => (vehicleId ? { date, vehicleId } : null), [date, vehicleId]);
  if (!dayKey) return null;

  return (
    <DayEditorView
      dayKey={dayKey}
      isHomeScreen
      title="Today"
      subtitle={formatDate(date, "EEEE, MMMM d")}
      headerLeading={<MenuButton />}
      notices={<TodayNotices />}
      onVehicleChange={setSelectedId}
    />
  );
}
