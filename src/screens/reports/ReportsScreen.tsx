import Landmark from "lucide-react-native/icons/landmark";
import { useMemo, useState } from "react";
import { FlatList, View } from "react-native";

import { AdBanner } from "../../components/AdBanner";
import { ListRow, LoadingState, Screen } from "../../components/ui";
import { VehicleFilter } from "../../components/VehicleFilter";
import { getYear } from "../../domain/dates";
import { getYearPeriod } from "../../domain/periods";
import { useProfile, useReport } from "../../store/ledgerHooks";
import { DayTableHeader, DayTableRow } from "./DayTable";
import { PeriodHeader } from "./PeriodHeader";
import { ReportActions } from "./ReportActions";
import { ReportSummary } from "./ReportSummary";
import { usePeriodSelection, type PeriodSelection } from "./usePeriodSelection";

/** Returns are due in April. */
const LAST_FILING_MONTH = "04";

export function ReportsScreen() {
  const { vehicles } = useProfile();
  const [vehicleId, setVehicleId] = useState<string | null>(null);
  const selection = usePeriodSelection();
  const { period } = selection;
  const report = useReport(period, vehicleId);
  const days = useMemo(() => [...(report?.days ?? [])].reverse(), [report]);
  const hasSeveralVehicles = days.some((day) => day.vehicleId !== days[0]?.vehicleId);

  return (
    <Screen
      isScrollable={false}
      headerCenter={
        <VehicleFilter vehicles={vehicles} vehicleId={vehicleId} onChange={setVehicleId} />
      }
      footer={<ReportActions period={period} vehicleId={vehicleId} />}
    >
      <FlatList
        aria-label="Report"
        data={days}
        keyExtractor={(day) => day.id}
        contentContainerClassName="px-4 pb-4"
        ListHeaderComponent={
          <View className="gap-2">
            <PeriodHeader selection={selection} report={report} />
            <PreviousYearRow selection={selection} />
            {report ? (
              <ReportSummary report={report} />
            ) : (
              <LoadingState label="Adding up your miles…" />
            )}
            <AdBanner placement="reports" />
            {days.length > 0 && <DayTableHeader />}
          </View>
        }
        renderItem={({ item: day }) => (
          <DayTableRow
            day={day}
            vehicleName={
              hasSeveralVehicles ? vehicles.find(({ id }) => id === day.vehicleId)?.name : undefined
            }
            hasYear={getYear(period.startDate) !== getYear(period.endDate)}
          />
        )}
      />
    </Screen>
  );
}

/** While returns are being filed, the year that they cover is one tap away. */
function PreviousYearRow({
  selection: { today, period, selectPeriodOf },
}: {
  selection: PeriodSelection;
}) {
  const year = getYear(today) - 1;
  if (today.slice(5, 7) > LAST_FILING_MONTH || getYear(period.endDate) <= year) return null;
  return (
    <ListRow
      icon={Landmark}
      title={`See ${year}`}
      subtitle="For your tax return"
      onPress={() => selectPeriodOf("year", getYearPeriod(year).startDate)}
    />
  );
}
