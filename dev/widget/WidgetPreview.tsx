import type { WidgetFamily } from "expo-widgets";
import CarFront from "lucide-react-native/icons/car-front";
import { createElement, type ReactNode } from "react";
import { Text, type TextStyle, View, type ViewStyle } from "react-native";

import type { WidgetValues } from "../../src/platform/widget";
import { type ColorScheme, themeColors } from "../../src/theme/colors";
import { TodayWidget } from "../../src/widgets/TodayWidget";

/** WidgetKit's sizes on a 390-point iPhone. */
const WIDGET_HEIGHT = 158;
const WIDGET_WIDTHS = { systemSmall: 158, systemMedium: 338 };
const FONT_WEIGHTS = { medium: "500", semibold: "600", bold: "700" } as const;

type Style = ViewStyle & TextStyle;

interface NodeProps {
  children?: ReactNode;
  modifiers?: Style[];
  spacing?: number;
  alignment?: "leading" | "firstTextBaseline";
}

function createStack(flexDirection: "row" | "column") {
  return function Stack({ children, modifiers, spacing, alignment }: NodeProps) {
    const alignItems = alignment === "firstTextBaseline" ? "baseline" : "stretch";
    const isFlexible = flexDirection === "column" && alignment === undefined;
    const style: Style = {
      flexDirection,
      alignItems,
      gap: spacing,
      flex: isFlexible ? 1 : undefined,
    };
    return createElement(View, { style: [style, modifiers] }, ...[children].flat());
  };
}

/** React Native equivalents of the widget runtime's globals. Each modifier returns a style. */
const runtimeGlobals = {
  _jsx: createElement,
  _jsxs: createElement,
  _jsxDEV: (type: string, props: object) => createElement(type, props),
  _jsxFileName: "TodayWidget.tsx",
  HStack: createStack("row"),
  VStack: createStack("column"),
  Spacer: ({ minLength }: { minLength: number }) => (
    <View style={{ flex: 1, minWidth: minLength }} />
  ),
  Image: ({ size, color }: { size: number; color: string }) => (
    <CarFront size={size + 2} color={color} />
  ),
  Text: ({ children, modifiers }: NodeProps) => (
    <Text style={modifiers} numberOfLines={1} adjustsFontSizeToFit allowFontScaling={false}>
      {children}
    </Text>
  ),
  font: ({ size, weight }: { size: number; weight: keyof typeof FONT_WEIGHTS }): Style => ({
    fontSize: size,
    fontWeight: FONT_WEIGHTS[weight],
  }),
  monospacedDigit: (): Style => ({ fontVariant: ["tabular-nums"] }),
  kerning: (letterSpacing: number): Style => ({ letterSpacing }),
  foregroundStyle: (color: string): Style => ({ color }),
  background: (backgroundColor: string): Style => ({ backgroundColor }),
  containerBackground: (backgroundColor: string): Style => ({
    backgroundColor,
    flex: 1,
    padding: 16,
  }),
  padding: ({ horizontal }: { horizontal: number }): Style => ({ paddingHorizontal: horizontal }),
  frame: (): Style => ({ flex: 1, justifyContent: "center" }),
  clipShape: (_shape: string, borderRadius: number): Style => ({ borderRadius }),
  accessibilityElement: () => ({}),
  accessibilityLabel: () => ({}),
  lineLimit: () => ({}),
  minimumScaleFactor: () => ({}),
};

/** At run time `TodayWidget` is its own source text, which is evaluated here as the extension does. */
function evaluateLayout(): (props: object, environment: object) => ReactNode {
  return new Function(...Object.keys(runtimeGlobals), `return ${String(TodayWidget)}`)(
    ...Object.values(runtimeGlobals),
  );
}

interface WidgetPreviewProps {
  values: WidgetValues | undefined;
  widgetFamily: Extract<WidgetFamily, keyof typeof WIDGET_WIDTHS>;
  colorScheme: ColorScheme;
}

/** Draws the real widget layout with React Native views. */
export function WidgetPreview({ values, widgetFamily, colorScheme }: WidgetPreviewProps) {
  return (
    <View
      style={{
        width: WIDGET_WIDTHS[widgetFamily],
        maxWidth: "100%",
        height: WIDGET_HEIGHT,
        borderRadius: 22,
        borderWidth: 1,
        borderColor: themeColors[colorScheme]["line-strong"],
        overflow: "hidden",
      }}
    >
      {evaluateLayout()({ values, themeColors }, { widgetFamily, colorScheme })}
    </View>
  );
}
