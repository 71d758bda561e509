import { router } from "expo-router";
import CalendarDays from "lucide-react-native/icons/calendar-days";
import ChartColumn from "lucide-react-native/icons/chart-column";
import Lock from "lucide-react-native/icons/lock";
import Plus from "lucide-react-native/icons/plus";
import { useWindowDimensions, View } from "react-native";

import { Dock, Stat, Text } from "../../components/ui";
import type { DayKey } from "../../domain/day";
import { formatDollars, formatMiles, formatRate } from "../../domain/format";
import { useDay } from "../../store/ledgerHooks";

/** Estimates for the row of totals: its mean digit width, and its margins, gaps and units. */
const CHARACTER_WIDTH = 14;
const RESERVED_WIDTH = 104;

interface DayFooterProps {
  dayKey: DayKey;
  isHomeScreen: boolean;
  isReadOnly: boolean;
}

export function DayFooter({ dayKey, isHomeScreen, isReadOnly }: DayFooterProps) {
  const openScreen = (href: string) =>
    isHomeScreen ? router.navigate(href) : router.dismissTo(href);

  function openAddStop() {
    if (isReadOnly) return router.navigate("/subscription");
    // Without a date, Add Stop follows the clock across midnight.
    const params = isHomeScreen ? { vehicleId: dayKey.vehicleId } : { ...dayKey };
    router.navigate({ pathname: "/add-stop", params });
  }

  return (
    <>
      <DayTotals dayKey={dayKey} />
      <Dock
        leading={{ label: "Days", icon: CalendarDays, onPress: () => openScreen("/days") }}
        primary={{ label: "Add stop", icon: isReadOnly ? Lock : Plus, onPress: openAddStop }}
        trailing={{ label: "Reports", icon: ChartColumn, onPress: () => openScreen("/reports") }}
      />
    </>
  );
}

function DayTotals({ dayKey }: { dayKey: DayKey }) {
  const { status, day } = useDay(dayKey);
  // A month that could not be read has unknown totals, not zero.
  const formatTotal = (format: (amount: number) => string, amount = 0) =>
    status === "ready" ? format(amount) : "–";
  const business = formatTotal(formatMiles, day?.businessTenths);
  const personal = formatTotal(formatMiles, day?.personalTenths);
  const deduction = formatTotal(formatDollars, day?.deductionCents);
  const { width } = useWindowDimensions();
  const fitsFullSize =
    (business + personal + deduction).length * CHARACTER_WIDTH <= width - RESERVED_WIDTH;
  const milesVariant = fitsFullSize ? "figure" : "headline";
  return (
    <View className="px-1.5">
      <View className="flex-row justify-between gap-3">
        <Stat
          className="shrink"
          label="Business"
          value={business}
          variant={milesVariant}
          unit="mi"
        />
        <Stat
          className="shrink"
          label="Personal"
          value={personal}
          variant={milesVariant}
          unit="mi"
        />
        <Stat
          className="items-end gap-0"
          label="Deduction"
          value={deduction}
          variant={fitsFullSize ? "total" : "heading"}
          tone="accent"
        />
      </View>
      {day?.rateSource === "estimate" && (
        <Text variant="caption" tone="secondary" maxFontSizeMultiplier={1.5} className="text-right">
          Estimate at {formatRate(day.rateMills)} a mile
        </Text>
      )}
    </View>
  );
}
