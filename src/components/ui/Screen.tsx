import { useFocusEffect } from "expo-router";
import ChevronLeft from "lucide-react-native/icons/chevron-left";
import X from "lucide-react-native/icons/x";
import { useCallback, useState, type ReactNode, type Ref } from "react";
import { KeyboardAvoidingView, View, type ScrollView } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { SCREEN_MARGIN } from "../../theme/metrics";
import { FormScrollView } from "./FormScrollView";
import { IconButton } from "./IconButton";
import { mergeClassNames } from "./mergeClassNames";
import { navigateBack } from "./navigateBack";
import { Text } from "./Text";
import { useToastStore } from "./toastStore";

const FOOTER_PADDING = 12;

interface ScreenProps {
  /** Centered between the header buttons. */
  title?: string;
  /** Beside the back button, or above the content if the header is taken. `titleAccessory` trails it. */
  largeTitle?: string;
  titleAccessory?: ReactNode;
  backButton?: "back" | "close";
  onBack?: () => void;
  /** Replaces the back button; `null` leaves its space empty. */
  headerLeading?: ReactNode;
  /** Replaces `title`, for example with a `FilterPill`. */
  headerCenter?: ReactNode;
  headerTrailing?: ReactNode;
  /** Pinned below the content and above the keyboard. */
  footer?: ReactNode;
  /** Set it to false when the content is a virtualized list, which then adds its own margins. */
  isScrollable?: boolean;
  scrollViewRef?: Ref<ScrollView>;
  contentClassName?: string;
  children?: ReactNode;
}

export function Screen({
  title,
  largeTitle,
  titleAccessory,
  backButton = "back",
  onBack = navigateBack,
  headerLeading = (
    <IconButton
      icon={backButton === "back" ? ChevronLeft : X}
      label={backButton === "back" ? "Back" : "Close"}
      onPress={() => onBack()}
    />
  ),
  headerCenter,
  headerTrailing,
  footer,
  isScrollable = true,
  scrollViewRef,
  contentClassName,
  children,
}: ScreenProps) {
  const insets = useSafeAreaInsets();
  const isLargeTitleInHeader = !!largeTitle && !title && !headerCenter;
  const titleRow = !!largeTitle && (
    <View
      className={mergeClassNames(
        "flex-row flex-wrap items-center justify-between gap-x-3",
        !isScrollable && !isLargeTitleInHeader && "px-4 pb-1",
      )}
    >
      <Text role="heading" variant="title" maxFontSizeMultiplier={1.25} className="shrink">
        {largeTitle}
      </Text>
      {titleAccessory}
    </View>
  );

  return (
    <View className="flex-1 bg-canvas" style={{ paddingTop: insets.top }}>
      {/* The keyboard covers the home indicator, so the footer's inset is not needed above it. */}
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={footer ? Math.min(FOOTER_PADDING - insets.bottom, 0) : 0}
        style={{ flex: 1 }}
      >
        <View className="flex-row items-center gap-2.5 px-4 pb-3 pt-2">
          <View className="min-h-11 min-w-11">{headerLeading}</View>
          <View className="flex-1">
            {isLargeTitleInHeader && titleRow}
            {headerCenter ??
              (!!title && (
                <Text
                  role="heading"
                  variant="heading"
                  numberOfLines={2}
                  maxFontSizeMultiplier={1.4}
                  className="text-center"
                >
                  {title}
                </Text>
              ))}
          </View>
          {(!isLargeTitleInHeader || !!headerTrailing) && (
            <View className="min-w-11 flex-row justify-end gap-2">{headerTrailing}</View>
          )}
        </View>
        {isScrollable ? (
          <FormScrollView
            ref={scrollViewRef}
            bottomPadding={SCREEN_MARGIN + (footer ? 0 : insets.bottom)}
            contentClassName={mergeClassNames("grow gap-2 px-4", contentClassName)}
          >
            {!isLargeTitleInHeader && titleRow}
            {children}
          </FormScrollView>
        ) : (
          <View className={mergeClassNames("flex-1", contentClassName)}>
            {!isLargeTitleInHeader && titleRow}
            {children}
          </View>
        )}
        {!!footer && <ScreenFooter>{footer}</ScreenFooter>}
      </KeyboardAvoidingView>
    </View>
  );
}

function ScreenFooter({ children }: { children: ReactNode }) {
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  useFocusEffect(
    useCallback(() => {
      useToastStore.setState({ footerHeight });
      return () => useToastStore.setState({ footerHeight: 0 });
    }, [footerHeight]),
  );
  return (
    <View
      className="gap-2.5 border-t border-line bg-canvas px-4 pt-3"
      style={{ paddingBottom: Math.max(insets.bottom, FOOTER_PADDING) }}
      onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
    >
      {children}
    </View>
  );
}
