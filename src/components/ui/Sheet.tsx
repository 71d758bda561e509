import BottomSheet, {
  BottomSheetBackdrop,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
  type BottomSheetScrollViewMethods,
} from "@gorhom/bottom-sheet";
import { Portal } from "@gorhom/portal";
import { useIsFocused } from "expo-router";
import X from "lucide-react-native/icons/x";
import { createContext, useEffect, type ReactNode } from "react";
import { Keyboard, StyleSheet, View } from "react-native";
import Animated, { FadeOut } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { radii, SCREEN_MARGIN } from "../../theme/metrics";
import { useThemeColors } from "../../theme/useThemeColors";
import { IconButton } from "./IconButton";
import { Text } from "./Text";
import { registerOpenSheet } from "./toastStore";
import { ScrollControllerContext, useScrollController } from "./useScrollController";

const PAN_THRESHOLD = 12;

export const IsInsideSheetContext = createContext(false);

export interface SheetProps {
  isOpen: boolean;
  /** Called for the Close button, a swipe down and a backdrop tap. It must clear `isOpen`. */
  onClose: () => void;
  title: string;
  message?: string;
  /** Leaves only the Close button, so that a stray gesture cannot discard typed text. */
  hasUnsavedInput?: boolean;
  children?: ReactNode;
}

/**
 * The content mounts on each opening, in a portal at the root layout. It can use the app's
 * providers, but not the route's: pass search params in as props.
 */
export function Sheet({ isOpen, ...props }: SheetProps) {
  return isOpen ? <SheetPortal {...props} /> : null;
}

function SheetPortal(props: Omit<SheetProps, "isOpen">) {
  // A sheet keeps its state, hidden, while another screen covers its own.
  const isFocused = useIsFocused();
  // The screen's keyboard would cover the sheet. This runs before the portal mounts its fields.
  useEffect(() => Keyboard.dismiss(), []);
  useEffect(() => (isFocused ? registerOpenSheet() : undefined), [isFocused]);
  return (
    <Portal>
      <Animated.View
        exiting={FadeOut.duration(140)}
        aria-hidden={!isFocused}
        accessibilityViewIsModal={isFocused}
        onAccessibilityEscape={props.onClose}
        style={[StyleSheet.absoluteFill, !isFocused && styles.hidden]}
      >
        <SheetSurface {...props} />
      </Animated.View>
    </Portal>
  );
}

function SheetSurface({
  onClose,
  title,
  message,
  hasUnsavedInput = false,
  children,
}: Omit<SheetProps, "isOpen">) {
  const insets = useSafeAreaInsets();
  const { scrollViewRef, contentRef, scrollHandlers, controller } =
    useScrollController<BottomSheetScrollViewMethods>();
  return (
    <BottomSheet
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={null}
      topInset={insets.top + 8}
      enablePanDownToClose={!hasUnsavedInput}
      // Leaves horizontal swipes to a calendar or a row of chips.
      activeOffsetY={[-PAN_THRESHOLD, PAN_THRESHOLD]}
      failOffsetX={[-PAN_THRESHOLD, PAN_THRESHOLD]}
      enableBlurKeyboardOnGesture
      keyboardBlurBehavior="restore"
      onClose={onClose}
      backdropComponent={hasUnsavedInput ? StaticBackdrop : ClosingBackdrop}
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}
    >
      <BottomSheetScrollView
        keyboardShouldPersistTaps="handled"
        ref={scrollViewRef}
        {...scrollHandlers}
      >
        <View
          ref={contentRef}
          collapsable={false}
          role="dialog"
          aria-label={title}
          className="gap-3"
          style={{ paddingHorizontal: SCREEN_MARGIN, paddingBottom: insets.bottom + SCREEN_MARGIN }}
        >
          <View className="flex-row items-center gap-3">
            <Text role="heading" variant="figure" isTabular={false} className="flex-1">
              {title}
            </Text>
            <IconButton icon={X} label="Close" onPress={onClose} />
          </View>
          {!!message && (
            <Text tone="secondary" className="-mt-1.5">
              {message}
            </Text>
          )}
          <IsInsideSheetContext value>
            <ScrollControllerContext value={controller}>{children}</ScrollControllerContext>
          </IsInsideSheetContext>
        </View>
      </BottomSheetScrollView>
    </BottomSheet>
  );
}

const BACKDROP_PROPS = {
  appearsOnIndex: 0,
  disappearsOnIndex: -1,
  opacity: 0.6,
  accessible: false,
  accessibilityRole: "none",
  accessibilityLabel: "",
} as const;

function ClosingBackdrop(props: BottomSheetBackdropProps) {
  return <BottomSheetBackdrop {...props} {...BACKDROP_PROPS} pressBehavior="close" />;
}

function StaticBackdrop(props: BottomSheetBackdropProps) {
  return <BottomSheetBackdrop {...props} {...BACKDROP_PROPS} pressBehavior="none" />;
}

function SheetBackground({ style }: BottomSheetBackgroundProps) {
  const colors = useThemeColors();
  return (
    <View
      style={[
        style,
        styles.background,
        { backgroundColor: colors.canvas, borderColor: colors["line-strong"] },
      ]}
    />
  );
}

function SheetHandle() {
  return (
    <View className="items-center py-2">
      <View className="h-1 w-9 rounded-full bg-line-strong" />
    </View>
  );
}

const styles = StyleSheet.create({
  hidden: { opacity: 0, pointerEvents: "none" },
  background: {
    marginHorizontal: -1,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    pointerEvents: "none",
  },
});
