import { useEffect, useRef } from "react";
import { Keyboard, type LayoutChangeEvent, type ScrollView } from "react-native";

import type { FieldName } from "./legDraft";

const TOP_MARGIN = 8;

/** Scrolls the focused field to the top once the keyboard has reduced the scroll view's height. */
export function useFieldScrolling() {
  const scrollViewRef = useRef<ScrollView>(null);
  const offsets = useRef<Partial<Record<FieldName, number>>>({});
  const focusedField = useRef<FieldName>(undefined);

  function scrollToField(name: FieldName | undefined) {
    const offset = name && offsets.current[name];
    if (offset !== undefined) scrollViewRef.current?.scrollTo({ y: offset - TOP_MARGIN });
  }

  useEffect(() => {
    const subscription = Keyboard.addListener("keyboardDidShow", () =>
      scrollToField(focusedField.current),
    );
    return () => subscription.remove();
  }, []);

  return {
    scrollViewRef,
    scrollToField,
    /** For the view around a field, which must be a direct child of the screen. */
    getSectionProps: (name: FieldName) => ({
      onLayout: (event: LayoutChangeEvent) => {
        offsets.current[name] = event.nativeEvent.layout.y;
      },
      onFocus: () => {
        focusedField.current = name;
      },
    }),
  };
}
