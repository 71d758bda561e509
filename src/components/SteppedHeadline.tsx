import ChevronLeft from "lucide-react-native/icons/chevron-left";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import { useWindowDimensions, View } from "react-native";

import { formatDollars } from "../domain/format";
import type { PeriodUnit } from "../domain/periods";
import { SCREEN_MARGIN } from "../theme/metrics";
import { Badge, IconButton, Text } from "./ui";

const DISPLAY_CHARACTER_WIDTH = 25;
/** The two buttons with their gaps. */
const STEPPER_WIDTH = 104;

interface SteppedHeadlineProps {
  label: string;
  /** Undefined while it loads. */
  amountCents: number | undefined;
  isEstimate: boolean | undefined;
  stepper?: {
    unit: PeriodUnit;
    hasPrevious: boolean;
    hasNext: boolean;
    onStep: (offset: number) => void;
  };
}

/** A period's deduction, between the buttons that change the period. */
export function SteppedHeadline({ label, amountCents, isEstimate, stepper }: SteppedHeadlineProps) {
  const amount = amountCents === undefined ? "…" : formatDollars(amountCents);
  const { width } = useWindowDimensions();
  const availableWidth = width - 2 * SCREEN_MARGIN - (stepper ? STEPPER_WIDTH : 0);
  const fitsDisplaySize = amount.length * DISPLAY_CHARACTER_WIDTH <= availableWidth;
  return (
    <View className="flex-row items-center gap-2 py-1">
      {stepper && (
        <IconButton
          icon={ChevronLeft}
          label={`Previous ${stepper.unit}`}
          isDisabled={!stepper.hasPrevious}
          onPress={() => stepper.onStep(-1)}
        />
      )}
      <View
        accessible
        role="group"
        aria-label={`${label} ${amount}${isEstimate ? " estimate" : ""}`}
        className="flex-1 items-center"
      >
        <Text variant="eyebrow" className="text-center">
          {label}
        </Text>
        <Text
          variant={fitsDisplaySize ? "display" : "title"}
          tone={amountCents === undefined ? "tertiary" : "primary"}
          numberOfLines={1}
          adjustsFontSizeToFit
        >
          {amount}
        </Text>
        {isEstimate && <Badge label="Estimate" tone="warning" />}
      </View>
      {stepper && (
        <IconButton
          icon={ChevronRight}
          label={`Next ${stepper.unit}`}
          isDisabled={!stepper.hasNext}
          onPress={() => stepper.onStep(1)}
        />
      )}
    </View>
  );
}
