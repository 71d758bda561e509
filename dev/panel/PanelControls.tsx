import { type ReactNode, useState } from "react";
import { Pressable, Switch, Text, View } from "react-native";

export function PanelSection({ title, children }: { title: string; children: ReactNode }) {
  return (
    <View className="gap-2">
      <Text role="heading" className="text-[12px] font-semibold uppercase text-tertiary">
        {title}
      </Text>
      {children}
    </View>
  );
}

export function PanelText({ children }: { children: ReactNode }) {
  return <Text className="text-[14px] text-secondary">{children}</Text>;
}

/** Wraps its buttons into rows. */
export function PanelRow({ children }: { children: ReactNode }) {
  return <View className="flex-row flex-wrap gap-2">{children}</View>;
}

interface PanelButtonProps {
  label: string;
  isSelected?: boolean;
  onPress: () => void;
}

export function PanelButton({ label, isSelected = false, onPress }: PanelButtonProps) {
  return (
    <Pressable
      role="button"
      accessibilityState={{ selected: isSelected }}
      onPress={onPress}
      className={`min-h-11 justify-center rounded-xl px-3 active:opacity-60 ${isSelected ? "bg-accent" : "bg-raised"}`}
    >
      <Text className={`text-[14px] font-medium ${isSelected ? "text-on-accent" : "text-primary"}`}>
        {label}
      </Text>
    </Pressable>
  );
}

/** The panel mounts each time that it opens, so `initialValue` is the fake's current state. */
interface FieldProps<Value> {
  initialValue: Value;
  onChange: (value: Value) => void;
}

function useField<Value>({ initialValue, onChange }: FieldProps<Value>) {
  const [value, setValue] = useState(initialValue);
  const changeValue = (nextValue: Value) => {
    setValue(nextValue);
    onChange(nextValue);
  };
  return [value, changeValue] as const;
}

export function PanelSwitch({ label, ...field }: FieldProps<boolean> & { label: string }) {
  const [value, changeValue] = useField(field);
  return (
    <View className="min-h-11 flex-row items-center justify-between">
      <Text className="text-[16px] text-primary">{label}</Text>
      <Switch aria-label={label} value={value} onValueChange={changeValue} />
    </View>
  );
}

export function PanelChoice<Value extends string>({
  options,
  ...field
}: FieldProps<Value> & { options: readonly Value[] }) {
  const [value, changeValue] = useField(field);
  return (
    <PanelRow>
      {options.map((option) => (
        <PanelButton
          key={option}
          label={option}
          isSelected={option === value}
          onPress={() => changeValue(option)}
        />
      ))}
    </PanelRow>
  );
}
