import ChevronRight from "lucide-react-native/icons/chevron-right";
import { Pressable, View } from "react-native";

import { Icon, mergeClassNames, Text } from "../../components/ui";

interface FigureRowProps {
  /** The line of Schedule C. */
  lineNumber?: string;
  label: string;
  detail?: string;
  /** Null when the user has not entered it. */
  value: string | null;
  onPress?: () => void;
}

/** A row for a `RowGroup`. */
export function FigureRow({ lineNumber, label, detail, value, onPress }: FigureRowProps) {
  const valueText = value ?? (onPress ? "Add" : "Not entered");
  const emptyTone = onPress ? "accent" : "secondary";
  return (
    <Pressable
      role={onPress ? "button" : "group"}
      aria-label={[lineNumber && `Line ${lineNumber}`, label, valueText, detail]
        .filter(Boolean)
        .join(", ")}
      onPress={onPress}
      className={mergeClassNames(
        "min-h-[52px] flex-row items-center gap-2.5 py-2.5",
        onPress && "active:opacity-70",
      )}
    >
      {!!lineNumber && (
        <View className="min-w-9 items-center rounded-lg bg-raised px-1 py-1.5">
          <Text variant="caption" tone="secondary" className="font-semibold">
            {lineNumber}
          </Text>
        </View>
      )}
      <View className="flex-1 gap-0.5">
        <View className="flex-row items-center gap-0.5">
          <Text className="flex-1 pr-1.5 font-medium">{label}</Text>
          <Text
            variant="headline"
            tone={value === null ? emptyTone : "primary"}
            isTabular
            numberOfLines={1}
            adjustsFontSizeToFit
            className="max-w-[60%]"
          >
            {valueText}
          </Text>
          {onPress && <Icon icon={ChevronRight} tone="secondary" size={16} />}
        </View>
        {!!detail && (
          <Text variant="caption" tone="secondary">
            {detail}
          </Text>
        )}
      </View>
    </Pressable>
  );
}
