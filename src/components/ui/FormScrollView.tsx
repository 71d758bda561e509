import {
  createContext,
  useCallback,
  useImperativeHandle,
  useRef,
  type ReactNode,
  type Ref,
} from "react";
import { ScrollView, View } from "react-native";

import { SCREEN_MARGIN } from "../../theme/metrics";

/** Called with a field's outer view when it takes the focus, and with null when it loses it. */
export const FocusedFieldContext = createContext<(field: View | null) => void>(() => {});

interface FormScrollViewProps {
  ref?: Ref<ScrollView | null>;
  bottomPadding: number;
  contentClassName: string;
  children: ReactNode;
}

/** Keeps the focused field, with its label and error, in view when the keyboard reduces its height. */
export function FormScrollView({
  ref,
  bottomPadding,
  contentClassName,
  children,
}: FormScrollViewProps) {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const focusedFieldRef = useRef<View>(null);
  const viewportRef = useRef({ offset: 0, height: Infinity });
  useImperativeHandle<ScrollView | null, ScrollView | null>(ref, () => scrollViewRef.current, []);

  const scrollToField = useCallback((field: View | null) => {
    focusedFieldRef.current = field;
    if (!field || !contentRef.current) return;
    field.measureLayout(contentRef.current, (_left, top, _width, height) => {
      const viewport = viewportRef.current;
      const minOffset = Math.min(top, top + height + SCREEN_MARGIN - viewport.height);
      if (minOffset > viewport.offset) scrollViewRef.current?.scrollTo({ y: minOffset });
    });
  }, []);

  return (
    <ScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="interactive"
      contentContainerStyle={{ flexGrow: 1, paddingBottom: bottomPadding }}
      scrollEventThrottle={100}
      onScroll={({ nativeEvent }) => (viewportRef.current.offset = nativeEvent.contentOffset.y)}
      onLayout={({ nativeEvent }) => {
        const hasShrunk = nativeEvent.layout.height < viewportRef.current.height;
        viewportRef.current.height = nativeEvent.layout.height;
        if (hasShrunk) scrollToField(focusedFieldRef.current);
      }}
    >
      <View ref={contentRef} collapsable={false} className={contentClassName}>
        <FocusedFieldContext value={scrollToField}>{children}</FocusedFieldContext>
      </View>
    </ScrollView>
  );
}
