import ChartColumn from "lucide-react-native/icons/chart-column";
import { View } from "react-native";

import { MissingMonthsBanner } from "../../components/MissingMonthsBanner";
import { RateBreakdown } from "../../components/RateBreakdown";
import { Banner, EmptyState, StatCard } from "../../components/ui";
import { formatCount, formatMiles } from "../../domain/format";
import type { Report } from "../../domain/report";
import { MilesChart } from "./MilesChart";

export function ReportSummary({ report }: { report: Report }) {
  return (
    <>
      <MissingMonthsBanner title="This report is incomplete" months={report.missingMonths} />
      {report.days.length === 0 && report.missingMonths.length === 0 && (
        <EmptyState
          icon={ChartColumn}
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
      {report.unresolvedLegCount > 0 && (
        <Banner
          tone="warning"
          title={`${formatCount(report.unresolvedLegCount, "leg has", "legs have")} no miles yet`}
          message="A leg counts as 0 until it has a route or you enter its miles."
        />
      )}
    </>
  );
}
