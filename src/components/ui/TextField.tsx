import { cva } from "class-variance-authority";
import type { LucideIcon } from "lucide-react-native";
import { useContext, useEffect, useRef, useState, type ReactNode, type Ref } from "react";
import { AccessibilityInfo, StyleSheet, TextInput, View, type TextInputProps } from "react-native";

import { MAX_FONT_SCALE, typeRamp } from "../../theme/metrics";
import { useThemeColors } from "../../theme/useThemeColors";
import { Icon } from "./Icon";
import { mergeClassNames } from "./mergeClassNames";
import { IsInsideSheetContext } from "./Sheet";
import { SheetTextInput } from "./SheetTextInput";
import { Text } from "./Text";
import { ScrollControllerContext } from "./useScrollController";

const fieldVariants = cva(
  "min-h-[50px] flex-row items-center gap-2.5 rounded-control border bg-card px-3.5",
  {
    variants: {
      state: {
        idle: "border-line-strong",
        readOnly: "border-transparent",
        focused: "border-accent",
        invalid: "border-error",
      },
    },
  },
);

export interface TextFieldProps extends Omit<TextInputProps, "style"> {
  ref?: Ref<TextInput>;
  /** Shown above the field, and its accessible name. */
  label: string;
  isLabelHidden?: boolean;
  error?: string | null;
  hint?: string;
  /** Shows "19/120". Unlike `maxLength`, it never truncates pasted text. */
  characterLimit?: number;
  icon?: LucideIcon;
  /** Text inside the field, before and after the value: "$", "mi". */
  prefix?: string;
  suffix?: string;
  /** A control at the trailing edge, such as a plain `IconButton`. */
  accessory?: ReactNode;
}

export function TextField({
  label,
  isLabelHidden = false,
  error,
  hint,
  characterLimit,
  icon,
  prefix,
  suffix,
  accessory,
  className,
  onFocus,
  onBlur,
  ...props
}: TextFieldProps) {
  const colors = useThemeColors();
  const Input = useContext(IsInsideSheetContext) ? SheetTextInput : TextInput;
  const [isFocused, setIsFocused] = useState(false);
  const characterCount = props.value?.length ?? 0;
  const isReadOnly = props.editable === false;
  const restingState = isReadOnly ? "readOnly" : "idle";
  const focusState = isFocused ? "focused" : restingState;
  const message = error || hint;

  // iOS does not announce the alert role.
  useEffect(() => {
    if (error) AccessibilityInfo.announceForAccessibility(error);
  }, [error]);

  const containerRef = useRef<View>(null);
  const { setFocusedField } = useContext(ScrollControllerContext);
  // It depends on `error`, whose text makes the field taller.
  useEffect(() => {
    if (!isFocused) return;
    setFocusedField(containerRef.current);
    return () => setFocusedField(null);
  }, [isFocused, error, setFocusedField]);

  return (
    <View ref={containerRef} collapsable={false} className={mergeClassNames("gap-1.5", className)}>
      {!isLabelHidden && (
        <Text variant="label" tone="secondary">
          {label}
        </Text>
      )}
      <View className={fieldVariants({ state: error ? "invalid" : focusState })}>
        {icon && <Icon icon={icon} tone="secondary" size={18} />}
        {!!prefix && <Text tone="secondary">{prefix}</Text>}
        <Input
          accessibilityLabel={label}
          accessibilityHint={message}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          placeholderTextColor={colors.tertiary}
          selectionColor={colors.accent}
          style={[styles.input, { color: isReadOnly ? colors.secondary : colors.primary }]}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          {...props}
        />
        {!!suffix && <Text tone="secondary">{suffix}</Text>}
        {characterLimit !== undefined && (
          <Text
            variant="caption"
            tone={characterCount > characterLimit ? "error" : "secondary"}
            isTabular
            className={props.multiline ? "mb-4 self-end" : undefined}
          >
            {characterCount}/{characterLimit}
          </Text>
        )}
        {accessory && <View className="-mr-3 flex-row items-center">{accessory}</View>}
      </View>
      {!!message && (
        <Text
          role={error ? "alert" : undefined}
          variant="caption"
          tone={error ? "error" : "secondary"}
        >
          {message}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // No lineHeight: iOS draws a single-line input's text off center when it is set.
  input: {
    flex: 1,
    minWidth: 0,
    paddingTop: 14,
    paddingBottom: 14,
    fontSize: typeRamp.headline.fontSize,
    outlineStyle: "solid",
    outlineWidth: 0,
  },
});
