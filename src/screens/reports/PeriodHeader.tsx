import { SteppedHeadline } from "../../components/SteppedHeadline";
import { ListRow, RowGroup, SegmentedControl, type SegmentOption } from "../../components/ui";
import { getMonthKey, getYear } from "../../domain/dates";
import { formatDateRange, formatMonth } from "../../domain/format";
import type { Report } from "../../domain/report";
import { useAdapters } from "../../platform/AdaptersContext";
import { useThemeColors } from "../../theme/useThemeColors";
import type { PeriodKind, PeriodSelection } from "./usePeriodSelection";

const KIND_OPTIONS: SegmentOption<PeriodKind>[] = [
  { value: "week", label: "Week" },
  { value: "month", label: "Month" },
  { value: "year", label: "Year" },
  { value: "custom", label: "Custom" },
];

function formatHeadlineLabel({ kind, period }: PeriodSelection): string {
  if (kind === "year") return `${getYear(period.startDate)} deduction`;
  if (kind === "month") return `${formatMonth(getMonthKey(period.startDate))} deduction`;
  return kind === "week" ? formatDateRange(period.startDate, period.endDate) : "Deduction";
}

/** The period's controls around its deduction. */
export function PeriodHeader({
  selection,
  report,
}: {
  selection: PeriodSelection;
  report: Report | undefined;
}) {
  const { kind, hasPrevious, hasNext, stepPeriod } = selection;

  return (
    <>
      <SegmentedControl
        label="Period"
        options={KIND_OPTIONS}
        value={kind}
        onChange={selection.selectKind}
      />
      {kind === "custom" && <CustomRange selection={selection} />}
      <SteppedHeadline
        label={formatHeadlineLabel(selection)}
        amountCents={report?.deductionCents}
        isEstimate={report?.isEstimate}
        stepper={
          kind === "custom" ? undefined : { unit: kind, hasPrevious, hasNext, onStep: stepPeriod }
        }
      />
    </>
  );
}

function CustomRange({ selection }: { selection: PeriodSelection }) {
  const { DateTimePicker } = useAdapters();
  const { accent } = useThemeColors();
  const fields = [
    { label: "From", value: selection.period.startDate, onChange: selection.setStartDate },
    { label: "To", value: selection.period.endDate, onChange: selection.setEndDate },
  ];
  return (
    <RowGroup>
      {fields.map(({ label, ...field }) => (
        <ListRow
          key={label}
          variant="plain"
          title={label}
          className="py-1"
          accessory={
            <DateTimePicker
              mode="date"
              display="compact"
              accessibilityLabel={label}
              accentColor={accent}
              minimumValue={selection.earliestDate}
              maximumValue={selection.today}
              {...field}
            />
          }
        />
      ))}
    </RowGroup>
  );
}
