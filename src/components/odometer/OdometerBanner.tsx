import Gauge from "lucide-react-native/icons/gauge";
import { useEffect, useState } from "react";

import { isVehicleEditable } from "../../domain/profile";
import {
  getAdjacentKey,
  getPromptYear,
  getReadingTenths,
  type ReadingEdit,
} from "../../domain/taxYear/odometer";
import { useProfile, useRecentDays, useToday } from "../../store/ledgerHooks";
import { useServices } from "../../store/ServicesContext";
import { useAllowances } from "../../store/useAllowances";
import { Banner } from "../ui";
import { useSaveAction } from "../useSaveAction";
import { OdometerSheet, type OdometerField } from "./OdometerSheet";

/** Around New Year, asks once for the odometer of each vehicle in recent use. */
export function OdometerBanner() {
  const year = getPromptYear(useToday());
  return year === null ? null : <OdometerPrompt key={year} year={year} />;
}

function useMissingReadings(year: number): OdometerField[] {
  const profile = useProfile();
  const allowances = useAllowances();
  const today = useToday();
  const recentDays = useRecentDays();
  return profile.vehicles
    .filter((vehicle) => !vehicle.archived && isVehicleEditable(vehicle, allowances))
    .filter(({ id }) => recentDays.some((day) => day.vehicleId === id && day.date < today))
    .map(({ id, name }): OdometerField => ({
      label: name,
      key: { vehicleId: id, year, boundary: "end" },
    }))
    .filter(({ key }) =>
      [key, getAdjacentKey(key)].every((other) => getReadingTenths(profile, other) === null),
    );
}

function OdometerPrompt({ year }: { year: number }) {
  const { odometer } = useServices();
  const runSaveAction = useSaveAction();
  const fields = useMissingReadings(year);
  const [isDismissed, setIsDismissed] = useState(true);
  const [openFields, setOpenFields] = useState<OdometerField[] | null>(null);

  useEffect(() => {
    odometer.isPromptDismissed(year).then(setIsDismissed, () => {
      // The read failed, so the banner stays hidden until the next launch.
    });
  }, [odometer, year]);

  async function dismissPrompt() {
    await odometer.dismissPrompt(year);
    setIsDismissed(true);
  }

  async function saveReadings(readings: ReadingEdit[]) {
    if (readings.length === 0) return;
    await odometer.setReadings(
      readings.flatMap((reading) => [reading, { ...reading, ...getAdjacentKey(reading) }]),
    );
    await dismissPrompt();
  }

  return (
    <>
      {!isDismissed && fields.length > 0 && (
        <Banner
          tone="accent"
          icon={Gauge}
          title="What does your odometer say?"
          message={`Your tax return asks for all the miles you drove in ${year}.`}
          action={{ label: "Enter the reading", onPress: () => setOpenFields(fields) }}
          onDismiss={() => void runSaveAction(dismissPrompt)}
        />
      )}
      {openFields && (
        <OdometerSheet
          title="Odometer at New Year"
          message={`This reading ends ${year} and starts ${year + 1}. You can correct it in the tax summary.`}
          fields={openFields}
          onSave={saveReadings}
          onClose={() => setOpenFields(null)}
        />
      )}
    </>
  );
}
