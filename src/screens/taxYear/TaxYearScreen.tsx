import { useMemo } from "react";
import { View } from "react-native";

import { MissingMonthsBanner } from "../../components/MissingMonthsBanner";
import { BreakdownLine, RateBreakdown } from "../../components/RateBreakdown";
import { ReadOnlyNotice } from "../../components/ReadOnlyNotice";
import { ReviewRow } from "../../components/ReviewRow";
import { SteppedHeadline } from "../../components/SteppedHeadline";
import { Divider, LoadingState, Screen, SectionHeader, StatCard, Text } from "../../components/ui";
import { VehicleFilter } from "../../components/VehicleFilter";
import { formatDollars, formatMiles } from "../../domain/format";
import { getYearPeriod } from "../../domain/periods";
import { isVehicleEditable } from "../../domain/profile";
import type { Report } from "../../domain/report";
import {
  buildTaxYearSummary,
  formatPercent,
  type TaxYearSummary,
} from "../../domain/taxYear/summary";
import { useLedger, useProfile, useReport } from "../../store/ledgerHooks";
import { useAllowances } from "../../store/useAllowances";
import { OdometerSection } from "./OdometerSection";
import { ScheduleCSection } from "./ScheduleCSection";
import { SharePdfButton } from "./SharePdfButton";
import { useTaxYearSelection } from "./useTaxYearSelection";

export function TaxYearScreen() {
  const profile = useProfile();
  const irsRates = useLedger((state) => state.irsRates);
  const { year, vehicle, ...selection } = useTaxYearSelection();
  const vehicleId = vehicle?.id ?? null;
  const period = getYearPeriod(year);
  const report = useReport(period, vehicleId);
  const combinedReport = useReport(period, null);
  const summary = useMemo(
    () => report && vehicle && buildTaxYearSummary(report, vehicle, { profile, irsRates }),
    [report, vehicle, profile, irsRates],
  );

  return (
    <Screen
      largeTitle="Tax summary"
      headerCenter={
        <VehicleFilter
          vehicles={profile.vehicles}
          vehicleId={vehicleId}
          hasAllOption={false}
          onChange={selection.selectVehicle}
        />
      }
      footer={<SharePdfButton summary={summary} />}
    >
      <SteppedHeadline
        label={selection.isCurrentYear ? `Tax year ${year} so far` : `Tax year ${year}`}
        amountCents={summary?.expenseCents}
        isEstimate={report?.isEstimate}
        stepper={{
          unit: "year",
          hasPrevious: selection.hasPrevious,
          hasNext: !selection.isCurrentYear,
          onStep: (offset) => selection.selectYear(year + offset),
        }}
      />
      {summary && combinedReport ? (
        <SummaryContent summary={summary} combinedReport={combinedReport} />
      ) : (
        <LoadingState label="Adding up your year…" />
      )}
    </Screen>
  );
}

interface SummaryContentProps {
  summary: TaxYearSummary;
  /** The same year for all vehicles. */
  combinedReport: Report;
}

function SummaryContent({ summary, combinedReport }: SummaryContentProps) {
  const { report, vehicle, businessFraction } = summary;
  const isEditable = isVehicleEditable(vehicle, useAllowances());
  const combinedCents = combinedReport.deductionCents + combinedReport.tollsCents;

  return (
    <>
      <MissingMonthsBanner title="This summary is incomplete" months={report.missingMonths} />
      {!isEditable && <ReadOnlyNotice />}
      <View className="flex-row gap-2">
        <StatCard
          label="Business"
          dotTone="accent"
          value={formatMiles(report.businessTenths)}
          unit="mi"
          className="flex-1"
        />
        <StatCard
          label="Business use"
          value={businessFraction === null ? "–" : formatPercent(businessFraction)}
          unit={businessFraction === null ? "no odometer" : undefined}
          className="flex-1"
        />
      </View>
      <ReviewRow report={report} />
      <ScheduleCSection summary={summary} isEditable={isEditable} />
      <OdometerSection summary={summary} isEditable={isEditable} />
      <SectionHeader title="How line 9 adds up" />
      <RateBreakdown report={report}>
        {report.rateLines.length > 0 && <Divider />}
        <BreakdownLine label="Mileage total" amount={formatDollars(report.deductionCents)} />
        <BreakdownLine label="Parking and tolls" amount={formatDollars(report.tollsCents)} />
        <Divider />
        <BreakdownLine isTotal label="Line 9" amount={formatDollars(summary.expenseCents)} />
      </RateBreakdown>
      {combinedCents !== summary.expenseCents && (
        <Text variant="caption" tone="secondary">
          With your other vehicles, line 9 comes to {formatDollars(combinedCents)}. Lines 43 and 44
          are per vehicle.
        </Text>
      )}
      <Text variant="caption" tone="tertiary">
        These figures come from your own log and aren’t tax advice.
      </Text>
    </>
  );
}
