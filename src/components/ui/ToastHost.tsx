import CircleAlert from "lucide-react-native/icons/circle-alert";
import CircleCheck from "lucide-react-native/icons/circle-check";
import X from "lucide-react-native/icons/x";
import { useEffect } from "react";
import { AccessibilityInfo, KeyboardAvoidingView, StyleSheet, View } from "react-native";
import Animated, { FadeInDown } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { SCREEN_MARGIN } from "../../theme/metrics";
import { Button } from "./Button";
import { Icon } from "./Icon";
import { IconButton } from "./IconButton";
import { Text } from "./Text";
import { hideToast, useToastStore, type ToastOptions } from "./toastStore";

const MESSAGE_TIMEOUT_MS = 4000;
const ACTION_TIMEOUT_MS = 10_000;
const TONE_ICONS = {
  success: { icon: CircleCheck, tone: "accent" },
  error: { icon: CircleAlert, tone: "error" },
} as const;

/** Mounted once, by the root layout. */
export function ToastHost() {
  const { toast, footerHeight, openSheetCount } = useToastStore();
  const insets = useSafeAreaInsets();
  useEffect(() => hideToast, []);

  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[
        StyleSheet.absoluteFill,
        styles.overlay,
        { justifyContent: openSheetCount > 0 ? "flex-start" : "flex-end" },
      ]}
    >
      {toast && (
        <Animated.View
          entering={FadeInDown.duration(180)}
          style={{
            marginHorizontal: SCREEN_MARGIN,
            marginTop: insets.top + 8,
            marginBottom: Math.max(footerHeight, insets.bottom) + 8,
          }}
        >
          <Toast toast={toast} />
        </Animated.View>
      )}
    </KeyboardAvoidingView>
  );
}

function Toast({ toast }: { toast: ToastOptions }) {
  const { message, action, tone } = toast;
  const isPersistent = tone === "error" && action !== undefined;

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(toast.message);
    if (isPersistent) return;
    const timer = setTimeout(hideToast, toast.action ? ACTION_TIMEOUT_MS : MESSAGE_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [toast, isPersistent]);

  return (
    <View
      className="min-h-[52px] flex-row items-center rounded-card border border-line-strong bg-selected py-1 pl-1.5 pr-1"
      style={styles.toast}
    >
      {(tone === "success" || tone === "error") && (
        <View className="pl-2">
          <Icon {...TONE_ICONS[tone]} size={18} />
        </View>
      )}
      <Text role="status" variant="label" className="flex-1 p-2">
        {message}
      </Text>
      {action && (
        <Button
          variant="ghost"
          size="medium"
          className={isPersistent ? "px-1" : undefined}
          label={action.label}
          onPress={() => {
            hideToast();
            action.onPress();
          }}
        />
      )}
      {isPersistent && (
        <IconButton icon={X} label="Dismiss" variant="plain" tone="secondary" onPress={hideToast} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { pointerEvents: "box-none" },
  // Without a shadow, a toast over the content looks like a secondary button.
  toast: { boxShadow: "0 4px 20px rgba(0, 0, 0, 0.25)" },
});
