import { Switch as NativeSwitch } from "react-native";

import { useThemeColors } from "../../theme/useThemeColors";
import { ListRow, type ListRowProps } from "./ListRow";

interface SwitchProps {
  /** The accessible name. */
  label: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
  isDisabled?: boolean;
}

export function Switch({ label, isOn, onChange, isDisabled }: SwitchProps) {
  const colors = useThemeColors();
  return (
    <NativeSwitch
      aria-label={label}
      value={isOn}
      onValueChange={onChange}
      disabled={isDisabled}
      trackColor={{ true: colors.accent, false: colors["line-strong"] }}
      thumbColor={colors.thumb}
    />
  );
}

type SwitchRowProps = Omit<ListRowProps, "accessory" | "onPress"> & Omit<SwitchProps, "label">;

export function SwitchRow({ isOn, onChange, isDisabled, ...props }: SwitchRowProps) {
  return (
    <ListRow
      {...props}
      accessory={
        <Switch label={props.title} isOn={isOn} onChange={onChange} isDisabled={isDisabled} />
      }
    />
  );
}
