import { createContext, useMemo, useRef } from "react";
import type { ScrollView, ScrollViewProps, View } from "react-native";

import { SCREEN_MARGIN } from "../../theme/metrics";

interface ScrollController {
  /** Scrolls by the least distance that shows `view`. */
  scrollIntoView(view: View | null, options?: { animated: boolean }): void;
  /** Takes a field's outer view when it gains the focus, and null when it loses it. */
  setFocusedField(field: View | null): void;
}

export const ScrollControllerContext = createContext<ScrollController>({
  scrollIntoView() {},
  setFocusedField() {},
});

/**
 * Keeps the focused field, with its label and error, in view when the keyboard reduces a scroll
 * view's height. `controller` is the value for `ScrollControllerContext`.
 */
export function useScrollController<Scrollable extends Pick<ScrollView, "scrollTo">>() {
  const scrollViewRef = useRef<Scrollable>(null);
  const contentRef = useRef<View>(null);
  const focusedFieldRef = useRef<View>(null);
  const viewportRef = useRef({ offset: 0, height: Infinity });

  const controller = useMemo<ScrollController>(() => {
    function scrollIntoView(view: View | null, options?: { animated: boolean }) {
      if (!view || !contentRef.current) return;
      view.measureLayout(contentRef.current, (_left, top, _width, height) => {
        const viewport = viewportRef.current;
        const minOffset = top + height + SCREEN_MARGIN - viewport.height;
        const offset = Math.min(top, Math.max(minOffset, viewport.offset));
        if (offset !== viewport.offset) scrollViewRef.current?.scrollTo({ y: offset, ...options });
      });
    }
    return {
      scrollIntoView,
      setFocusedField(field) {
        focusedFieldRef.current = field;
        scrollIntoView(field);
      },
    };
  }, []);

  const scrollHandlers: Pick<ScrollViewProps, "onScroll" | "onLayout"> = {
    onScroll({ nativeEvent }) {
      viewportRef.current.offset = nativeEvent.contentOffset.y;
    },
    onLayout({ nativeEvent }) {
      const hasShrunk = nativeEvent.layout.height < viewportRef.current.height;
      viewportRef.current.height = nativeEvent.layout.height;
      if (hasShrunk) controller.scrollIntoView(focusedFieldRef.current);
    },
  };

  return { scrollViewRef, contentRef, scrollHandlers, controller };
}
