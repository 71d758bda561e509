import Circle from "lucide-react-native/icons/circle";
import CircleCheck from "lucide-react-native/icons/circle-check";
import Square from "lucide-react-native/icons/square";
import SquareCheck from "lucide-react-native/icons/square-check";

import { Icon } from "./Icon";
import { ListRow, type ListRowProps } from "./ListRow";

interface ChoiceRowProps extends Omit<ListRowProps, "icon" | "leading" | "onPress" | "isSelected"> {
  isChecked: boolean;
  onPress: () => void;
}

const INDICATOR_ICONS = {
  radio: { checked: CircleCheck, unchecked: Circle },
  checkbox: { checked: SquareCheck, unchecked: Square },
};

function ChoiceRow({ role, isChecked, ...props }: ChoiceRowProps & { role: "radio" | "checkbox" }) {
  const icon = INDICATOR_ICONS[role][isChecked ? "checked" : "unchecked"];
  return (
    <ListRow
      role={role}
      aria-checked={isChecked}
      isSelected={isChecked}
      leading={<Icon icon={icon} size={22} tone={isChecked ? "accent" : "tertiary"} />}
      accessory={null}
      {...props}
    />
  );
}

export function RadioRow(props: ChoiceRowProps) {
  return <ChoiceRow {...props} role="radio" />;
}

export function CheckboxRow(props: ChoiceRowProps) {
  return <ChoiceRow {...props} role="checkbox" />;
}
