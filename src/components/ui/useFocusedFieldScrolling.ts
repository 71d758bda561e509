import { createContext, useCallback, useRef } from "react";
import type { ScrollView, ScrollViewProps, View } from "react-native";

import { SCREEN_MARGIN } from "../../theme/metrics";

/** Called with a field's outer view when it takes the focus, and with null when it loses it. */
export const FocusedFieldContext = createContext<(field: View | null) => void>(() => {});

/**
 * Keeps the focused field, with its label and error, in view when the keyboard reduces a scroll
 * view's height. `scrollToField` is the value for `FocusedFieldContext`.
 */
export function useFocusedFieldScrolling<Scrollable extends Pick<ScrollView, "scrollTo">>() {
  const scrollViewRef = useRef<Scrollable>(null);
  const contentRef = useRef<View>(null);
  const focusedFieldRef = useRef<View>(null);
  const viewportRef = useRef({ offset: 0, height: Infinity });

  const scrollToField = useCallback((field: View | null) => {
    focusedFieldRef.current = field;
    if (!field || !contentRef.current) return;
    field.measureLayout(contentRef.current, (_left, top, _width, height) => {
      const viewport = viewportRef.current;
      const minOffset = Math.min(top, top + height + SCREEN_MARGIN - viewport.height);
      if (minOffset > viewport.offset) scrollViewRef.current?.scrollTo({ y: minOffset });
    });
  }, []);

  const scrollHandlers: Pick<ScrollViewProps, "onScroll" | "onLayout"> = {
    onScroll({ nativeEvent }) {
      viewportRef.current.offset = nativeEvent.contentOffset.y;
    },
    onLayout({ nativeEvent }) {
      const hasShrunk = nativeEvent.layout.height < viewportRef.current.height;
      viewportRef.current.height = nativeEvent.layout.height;
      if (hasShrunk) scrollToField(focusedFieldRef.current);
    },
  };

  return { scrollViewRef, contentRef, scrollHandlers, scrollToField };
}
