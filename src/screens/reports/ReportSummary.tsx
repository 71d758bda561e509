import { router } from "expo-router";
import ChartColumn from "lucide-react-native/icons/chart-column";
import FileText from "lucide-react-native/icons/file-text";
import { View } from "react-native";

import { MissingMonthsBanner } from "../../components/MissingMonthsBanner";
import { RateBreakdown } from "../../components/RateBreakdown";
import { ReviewRow } from "../../components/ReviewRow";
import { EmptyState, ListRow, StatCard } from "../../components/ui";
import { getYear } from "../../domain/dates";
import { formatMiles } from "../../domain/format";
import type { Report } from "../../domain/report";
import { useToday } from "../../store/ledgerHooks";
import { MilesChart } from "./MilesChart";

export function ReportSummary({ report }: { report: Report }) {
  return (
    <>
      <MissingMonthsBanner title="This report is incomplete" months={report.missingMonths} />
      {report.days.length === 0 && report.missingMonths.length === 0 && (
        <EmptyState
          icon={ChartColumn}
          className="py-10"
          title="No driving in this period"
          message="Choose another period, or add a past day from Days."
        />
      )}
      {report.days.length > 0 && (
        <>
          <MilesChart report={report} />
          <View className="flex-row gap-2">
            <StatCard
              label="Business"
              dotTone="accent"
              value={formatMiles(report.businessTenths)}
              unit="mi"
              className="flex-1"
            />
            <StatCard
              label="Personal"
              dotTone="personal"
              value={formatMiles(report.personalTenths)}
              unit="mi"
              className="flex-1"
            />
          </View>
          <RateBreakdown report={report} />
        </>
      )}
      <ReviewRow report={report} />
      <TaxYearRow report={report} />
    </>
  );
}

/** Opens the last year that `report` covers. */
function TaxYearRow({ report: { period, vehicleId } }: { report: Report }) {
  const year = Math.min(getYear(period.endDate), getYear(useToday()));
  return (
    <ListRow
      icon={FileText}
      title={`${year} tax summary`}
      subtitle="Schedule C and PDF log"
      onPress={() =>
        router.push({ pathname: "/tax-year", params: { year, ...(vehicleId && { vehicleId }) } })
      }
    />
  );
}
