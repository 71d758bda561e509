import House from "lucide-react-native/icons/house";
import { View } from "react-native";

import { RowGroup, SegmentedControl, SwitchRow, Text } from "../../components/ui";
import type { YearAnswer } from "./useHomeOfficeAnswers";

const ANSWER_OPTIONS = [
  { value: "yes", label: "Yes", tone: "accent" },
  { value: "no", label: "No", tone: "personal" },
] as const;

interface HomeFieldsProps {
  isHome: boolean;
  /** The name of another place that is Home now. */
  otherHomeName?: string;
  /** Oldest first. */
  answers: YearAnswer[];
  error?: string;
  /** Called when the question appears, so that the form can scroll to it. */
  onQuestionLayout: () => void;
  onHomeChange: (isHome: boolean) => void;
  onAnswer: (year: number, isMainPlaceOfBusiness: boolean) => void;
}

function getSegmentValue(answer: boolean | null): "yes" | "no" | "unanswered" {
  if (answer === null) return "unanswered";
  return answer ? "yes" : "no";
}

export function HomeFields({
  isHome,
  otherHomeName,
  answers,
  error,
  onQuestionLayout,
  onHomeChange,
  onAnswer,
}: HomeFieldsProps) {
  return (
    <RowGroup>
      <SwitchRow
        variant="plain"
        icon={House}
        title="This is home"
        subtitle={otherHomeName ? `Instead of “${otherHomeName}”` : "Offered first each day"}
        isOn={isHome}
        onChange={onHomeChange}
      />
      {isHome && (
        <View className="gap-1 py-3" onLayout={onQuestionLayout}>
          <Text variant="headline">Is home your main place of business?</Text>
          <Text variant="caption" tone="secondary">
            If not, legs from and to home are commuting, which generally isn’t deductible. They
            start as Personal, and you can change any of them.
          </Text>
          {[...answers].reverse().map(({ year, answer }) => (
            <View key={year} className="flex-row items-center justify-between gap-3">
              <Text className="shrink">Tax year {year}</Text>
              <SegmentedControl
                label={`Main place of business in ${year}`}
                options={ANSWER_OPTIONS}
                value={getSegmentValue(answer)}
                onChange={(value) => onAnswer(year, value === "yes")}
                className="w-36"
              />
            </View>
          ))}
          {!!error && (
            <Text role="alert" variant="caption" tone="error">
              {error}
            </Text>
          )}
        </View>
      )}
    </RowGroup>
  );
}
