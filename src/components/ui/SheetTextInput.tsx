import { useBottomSheetInternal } from "@gorhom/bottom-sheet";
import { startTransition, useState } from "react";
import { TextInput, type FocusEvent, type TextInputProps } from "react-native";

export function SheetTextInput({ value, onChangeText, onFocus, ...props }: TextInputProps) {
  const { animatedKeyboardState } = useBottomSheetInternal();
  // The sheet's portal delivers a new `value` one render after the keystroke. `pendingText` covers
  // that render; without it iOS restores the old text and moves the caret.
  const [pendingText, setPendingText] = useState<string | null>(null);

  function handleChangeText(text: string) {
    setPendingText(text);
    onChangeText?.(text);
    startTransition(() => setPendingText(null));
  }

  /** The sheet rises with the keyboard only once it has a `target`. */
  function handleFocus(event: FocusEvent) {
    const { target } = event.nativeEvent;
    animatedKeyboardState.set((state) => ({ ...state, target }));
    onFocus?.(event);
  }

  return (
    <TextInput
      value={pendingText ?? value}
      onChangeText={handleChangeText}
      onFocus={handleFocus}
      {...props}
    />
  );
}
