import ChevronRight from "lucide-react-native/icons/chevron-right";
import { View } from "react-native";

import { Icon, ListRow, Text } from "../../components/ui";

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
    <ListRow
      accessible
      role={onPress ? "button" : "group"}
      aria-label={[lineNumber && `Line ${lineNumber}`, label, detail, valueText]
        .filter(Boolean)
        .join(", ")}
      variant="plain"
      className="gap-2.5"
      title={label}
      subtitle={detail}
      leading={
        lineNumber && (
          <View className="min-w-9 items-center rounded-lg bg-raised px-1 py-1.5">
            <Text variant="caption" tone="secondary" className="font-semibold">
              {lineNumber}
            </Text>
          </View>
        )
      }
      accessory={
        <View className="max-w-[50%] flex-row items-center gap-0.5">
          <Text
            variant="headline"
            tone={value === null ? emptyTone : "primary"}
            isTabular
            numberOfLines={1}
            adjustsFontSizeToFit
            className="shrink"
          >
            {valueText}
          </Text>
          {onPress && <Icon icon={ChevronRight} tone="secondary" size={16} />}
        </View>
      }
      onPress={onPress}
    />
  );
}
