import { Pressable, View } from "react-native";
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated";

import { ListRow, type ListRowProps } from "./ListRow";
import { mergeClassNames } from "./mergeClassNames";

interface SwitchProps {
  /** The accessible name. */
  label: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
  isDisabled?: boolean;
}

const THUMB_TRAVEL = 20;

/** The system switch's dimensions, in a 44-point touch target. */
export function Switch({ label, isOn, onChange, isDisabled = false }: SwitchProps) {
  const thumbStyle = useAnimatedStyle(
    () => ({ transform: [{ translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: 160 }) }] }),
    [isOn],
  );
  return (
    <Pressable
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      disabled={isDisabled}
      onPress={() => onChange(!isOn)}
      className={mergeClassNames(
        "min-h-11 justify-center active:opacity-70",
        isDisabled && "opacity-40",
      )}
    >
      <View
        className={mergeClassNames(
          "w-[51px] items-start rounded-full p-0.5",
          isOn ? "bg-accent" : "bg-line-strong",
        )}
      >
        <Animated.View style={thumbStyle}>
          <View className="h-[27px] w-[27px] rounded-full bg-thumb" />
        </Animated.View>
      </View>
    </Pressable>
  );
}

type SwitchRowProps = Omit<ListRowProps, "accessory" | "onPress"> & Omit<SwitchProps, "label">;

export function SwitchRow({ isOn, onChange, isDisabled, ...props }: SwitchRowProps) {
  return (
    <ListRow
      {...props}
      accessory={
        <View className="-my-2">
          <Switch label={props.title} isOn={isOn} onChange={onChange} isDisabled={isDisabled} />
        </View>
      }
    />
  );
}
