import { View } from "react-native";

import { Button } from "./Button";
import { Sheet, type SheetProps } from "./Sheet";

interface ConfirmSheetProps extends SheetProps {
  confirmLabel: string;
  cancelLabel?: string;
  /** The sheet stays open until the caller clears `isOpen`. */
  onConfirm: () => void;
  isDestructive?: boolean;
  isLoading?: boolean;
  isConfirmDisabled?: boolean;
}

export function ConfirmSheet({
  confirmLabel,
  cancelLabel = "Cancel",
  onConfirm,
  isDestructive = false,
  isLoading,
  isConfirmDisabled,
  children,
  ...props
}: ConfirmSheetProps) {
  return (
    <Sheet {...props}>
      {children}
      <View className="gap-2 pt-1">
        <Button
          label={confirmLabel}
          variant={isDestructive ? "destructive" : "primary"}
          isLoading={isLoading}
          isDisabled={isConfirmDisabled}
          onPress={() => onConfirm()}
        />
        <Button label={cancelLabel} variant="secondary" onPress={() => props.onClose()} />
      </View>
    </Sheet>
  );
}
