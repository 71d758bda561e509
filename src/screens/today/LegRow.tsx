import { memo } from "react";
import { View } from "react-native";
import Svg, { Line } from "react-native-svg";

import { UnresolvedLegCard } from "../../components/UnresolvedLegCard";
import type { Leg } from "../../domain/leg";
import type { ColorName } from "../../theme/colors";
import { useThemeColors } from "../../theme/useThemeColors";
import { ReadyLegCard } from "./ReadyLegCard";

/** The line is clipped to its row: iOS resolves a percentage once, not when the row grows. */
const MAX_LINE_LENGTH = 1000;

function getLineColor({ status, tag }: Leg): ColorName {
  if (status === "pending") return "warning";
  if (status === "failed") return "error";
  return tag === "business" ? "accent" : "personal";
}

export const LegRow = memo(function LegRow({ leg, isEditable }: { leg: Leg; isEditable: boolean }) {
  const colors = useThemeColors();
  const LegCard = leg.status === "ready" ? ReadyLegCard : UnresolvedLegCard;

  return (
    <View className="py-0.5 pl-[26px]">
      <View aria-hidden className="absolute -bottom-2.5 -top-2.5 left-0 w-3.5">
        <Svg width="100%" height="100%">
          <Line
            x1={7}
            x2={7}
            y1={0}
            y2={MAX_LINE_LENGTH}
            stroke={colors[getLineColor(leg)]}
            strokeWidth={2}
            strokeDasharray={leg.status === "ready" ? undefined : "6 4"}
          />
        </Svg>
      </View>
      <LegCard leg={leg} isEditable={isEditable} />
    </View>
  );
});
