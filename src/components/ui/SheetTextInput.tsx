import { BottomSheetTextInput } from "@gorhom/bottom-sheet";
import { startTransition, useState, type ComponentProps } from "react";

/**
 * A sheet's content is in a portal, which delivers a new `value` one render after the keystroke.
 * `pendingText` covers that render; without it iOS restores the old text and moves the caret.
 */
export function SheetTextInput({
  value,
  onChangeText,
  ...props
}: ComponentProps<typeof BottomSheetTextInput>) {
  const [pendingText, setPendingText] = useState<string | null>(null);

  function handleChangeText(text: string) {
    setPendingText(text);
    onChangeText?.(text);
    startTransition(() => setPendingText(null));
  }

  return (
    <BottomSheetTextInput value={pendingText ?? value} onChangeText={handleChangeText} {...props} />
  );
}
