import ChevronLeft from "lucide-react-native/icons/chevron-left";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import { View } from "react-native";

import {
  Badge,
  IconButton,
  ListRow,
  RowGroup,
  SegmentedControl,
  Text,
  type SegmentOption,
} from "../../components/ui";
import { getMonthKey, getYear } from "../../domain/dates";
import { formatDateRange, formatDollars, formatMonth } from "../../domain/format";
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
  const { kind } = selection;
  const label = formatHeadlineLabel(selection);
  const amount = report ? formatDollars(report.deductionCents) : "…";

  return (
    <>
      <SegmentedControl
        label="Period"
        options={KIND_OPTIONS}
        value={kind}
        onChange={selection.selectKind}
      />
      {kind === "custom" && <CustomRange selection={selection} />}
      <View className="flex-row items-center gap-2 py-1">
        {kind !== "custom" && (
          <IconButton
            icon={ChevronLeft}
            label={`Previous ${kind}`}
            isDisabled={!selection.hasPrevious}
            onPress={() => selection.step(-1)}
          />
        )}
        <View
          accessible
          role="group"
          aria-label={`${label} ${amount}${report?.isEstimate ? " estimate" : ""}`}
          className="flex-1 items-center"
        >
          <Text variant="eyebrow" className="text-center">
            {label}
          </Text>
          <Text variant="display" numberOfLines={1} adjustsFontSizeToFit>
            {amount}
          </Text>
          {report?.isEstimate && <Badge label="Estimate" tone="warning" />}
        </View>
        {kind !== "custom" && (
          <IconButton
            icon={ChevronRight}
            label={`Next ${kind}`}
            isDisabled={!selection.hasNext}
            onPress={() => selection.step(1)}
          />
        )}
      </View>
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
