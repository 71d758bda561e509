import { useMemo, useState } from "react";
import { View } from "react-native";
import Svg, { G, Rect } from "react-native-svg";

import { Card, Text } from "../../components/ui";
import { listChartBars } from "../../domain/chart";
import { formatMiles } from "../../domain/format";
import type { Report } from "../../domain/report";
import { useThemeColors } from "../../theme/useThemeColors";

const PLOT_HEIGHT = 88;
const LABEL_WIDTH = 32;
const MAX_BAR_WIDTH = 22;
const MIN_BAR_HEIGHT = 3;
const SEGMENT_GAP = 2;

/** Business miles under personal miles. The table below it has the same figures as text. */
export function MilesChart({ report }: { report: Report }) {
  const colors = useThemeColors();
  const [width, setWidth] = useState(0);
  const bars = useMemo(() => listChartBars(report), [report]);
  const maxTenths = Math.max(1, ...bars.map((bar) => bar.businessTenths + bar.personalTenths));
  const slotWidth = width / bars.length;
  const barWidth = Math.min(slotWidth * 0.6, MAX_BAR_WIDTH);

  function getHeight(distanceTenths: number): number {
    const usableHeight = PLOT_HEIGHT - SEGMENT_GAP - MIN_BAR_HEIGHT;
    return distanceTenths === 0
      ? 0
      : Math.max((distanceTenths / maxTenths) * usableHeight, MIN_BAR_HEIGHT);
  }

  return (
    <Card
      accessible
      role="img"
      aria-label={`Chart of miles. The tallest bar is ${formatMiles(maxTenths)} miles.`}
      className="pb-2.5"
    >
      <View
        aria-hidden
        className="gap-1"
        onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      >
        <Svg width={width} height={PLOT_HEIGHT}>
          {bars.map(({ key, businessTenths, personalTenths }, index) => {
            const centerX = slotWidth * (index + 0.5);
            const shape = {
              x: centerX - barWidth / 2,
              width: barWidth,
              rx: Math.min(barWidth / 2, 5),
            };
            const businessHeight = getHeight(businessTenths);
            const personalHeight = getHeight(personalTenths);
            const personalBottom =
              PLOT_HEIGHT - businessHeight - (businessHeight > 0 ? SEGMENT_GAP : 0);
            return (
              <G key={key}>
                {businessTenths + personalTenths === 0 && (
                  <Rect
                    {...shape}
                    y={PLOT_HEIGHT - MIN_BAR_HEIGHT}
                    height={MIN_BAR_HEIGHT}
                    fill={colors["line-strong"]}
                  />
                )}
                <Rect
                  {...shape}
                  y={PLOT_HEIGHT - businessHeight}
                  height={businessHeight}
                  fill={colors.accent}
                />
                <Rect
                  {...shape}
                  y={personalBottom - personalHeight}
                  height={personalHeight}
                  fill={colors.personal}
                />
              </G>
            );
          })}
        </Svg>
        <View className="flex-row">
          {bars.map(({ key, label }) => (
            <View key={key} className="flex-1 items-center">
              <Text
                variant="eyebrow"
                tone="secondary"
                maxFontSizeMultiplier={1.3}
                className="text-center font-normal"
                style={{ width: LABEL_WIDTH }}
              >
                {label}
              </Text>
            </View>
          ))}
        </View>
      </View>
    </Card>
  );
}
