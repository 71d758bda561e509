import Pencil from "lucide-react-native/icons/pencil";

import { Card, Icon, ListRow, TextField } from "../../components/ui";
import type { LegSectionProps } from "./legSectionProps";

export function ManualMilesField({ form, isEditable }: LegSectionProps) {
  if (!form.isManualOpen) {
    return (
      <ListRow
        title="Enter miles myself"
        leading={<Icon icon={Pencil} size={20} tone="secondary" />}
        accessory={null}
        onPress={form.openManual}
      />
    );
  }
  return (
    <Card isSelected={form.isManual} className="p-3">
      <TextField
        label="Miles driven"
        icon={Pencil}
        suffix="mi"
        placeholder="0.0"
        inputMode="decimal"
        autoFocus={form.isManualRequested}
        selectTextOnFocus
        editable={isEditable}
        {...form.getFieldProps("miles")}
      />
    </Card>
  );
}
