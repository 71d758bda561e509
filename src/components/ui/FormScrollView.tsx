import { useImperativeHandle, type ReactNode, type Ref } from "react";
import { ScrollView, View } from "react-native";

import { ScrollControllerContext, useScrollController } from "./useScrollController";

interface FormScrollViewProps {
  ref?: Ref<ScrollView | null>;
  bottomPadding: number;
  contentClassName: string;
  children: ReactNode;
}

/** A screen's scroll view, which keeps the focused field above the keyboard. */
export function FormScrollView({
  ref,
  bottomPadding,
  contentClassName,
  children,
}: FormScrollViewProps) {
  const { scrollViewRef, contentRef, scrollHandlers, controller } =
    useScrollController<ScrollView>();
  useImperativeHandle<ScrollView | null, ScrollView | null>(ref, () => scrollViewRef.current, [
    scrollViewRef,
  ]);

  return (
    <ScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="interactive"
      contentContainerStyle={{ flexGrow: 1, paddingBottom: bottomPadding }}
      scrollEventThrottle={100}
      {...scrollHandlers}
    >
      <View ref={contentRef} collapsable={false} className={contentClassName}>
        <ScrollControllerContext value={controller}>{children}</ScrollControllerContext>
      </View>
    </ScrollView>
  );
}
