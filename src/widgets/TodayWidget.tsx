import type * as SwiftUI from "@expo/ui/swift-ui";
import type * as Modifiers from "@expo/ui/swift-ui/modifiers";
import type { WidgetEnvironment } from "expo-widgets";

import type { WidgetValues } from "../platform/widget";
import type { ColorScheme, ThemeColors } from "../theme/colors";

// The widget runtime provides these as globals, so the app's bundle does not need their modules.
declare const { HStack, Image, Spacer, Text, VStack }: typeof SwiftUI;
declare const {
  accessibilityElement,
  accessibilityLabel,
  background,
  clipShape,
  containerBackground,
  font,
  foregroundStyle,
  frame,
  kerning,
  lineLimit,
  minimumScaleFactor,
  monospacedDigit,
  padding,
  widgetURL,
}: typeof Modifiers;

/** WidgetKit renders its placeholder with no props. */
interface TodayWidgetProps {
  values?: WidgetValues;
  themeColors?: Record<ColorScheme, ThemeColors>;
  url?: string;
}

/**
 * Babel replaces this function with its source text, which the widget extension evaluates. It can
 * use only its parameters and the runtime's globals: no import, closure or Babel helper.
 */
export function TodayWidget(props: TodayWidgetProps, environment: WidgetEnvironment) {
  "widget";

  const colorScheme = environment.colorScheme ?? "light";
  const colors = props.themeColors?.[colorScheme] ?? {
    canvas: colorScheme === "dark" ? "black" : "white",
    raised: "clear",
    primary: "primary",
    secondary: "secondary",
    accent: "primary",
    warning: "primary",
  };
  const { businessMiles, totalMiles, stopCount, unresolvedLegCount } = props.values ?? {
    businessMiles: "0.0",
    totalMiles: "0.0",
    stopCount: 0,
    unresolvedLegCount: 0,
  };
  const isMedium = environment.widgetFamily === "systemMedium";
  // A tinted home screen draws every view in one colour, so a filled card would hide its text.
  const isTinted = (environment.widgetRenderingMode ?? "fullColor") !== "fullColor";
  const stopUnit = stopCount === 1 ? "stop" : "stops";
  const warning =
    unresolvedLegCount > 0
      ? `${unresolvedLegCount} ${unresolvedLegCount === 1 ? "leg" : "legs"} not counted`
      : "";

  const renderText = (text: string, size: number, color: string, isBold = false) => (
    <Text
      modifiers={[
        font({ size, weight: isBold ? "bold" : "medium" }),
        monospacedDigit(),
        foregroundStyle(color),
        lineLimit(1),
        minimumScaleFactor(0.5),
      ]}
    >
      {text}
    </Text>
  );

  const renderEyebrow = (text: string) => (
    <Text
      modifiers={[
        font({ size: 11, weight: "semibold" }),
        kerning(0.6),
        foregroundStyle(colors.secondary),
        lineLimit(1),
      ]}
    >
      {text}
    </Text>
  );

  const renderFigure = (value: string, unit: string, size: number) => (
    <HStack alignment="firstTextBaseline" spacing={3}>
      {renderText(value, size, colors.primary, true)}
      {renderText(unit, 12, colors.secondary)}
    </HStack>
  );

  const renderCard = (label: string, value: string, unit: string) => (
    <VStack
      alignment="leading"
      spacing={2}
      modifiers={[
        padding({ horizontal: 12 }),
        frame({ maxWidth: Infinity, maxHeight: Infinity, alignment: "leading" }),
        background(isTinted ? "clear" : colors.raised),
        clipShape("roundedRectangle", 12),
      ]}
    >
      {renderEyebrow(label)}
      {renderFigure(value, unit, 20)}
    </VStack>
  );

  return (
    <HStack
      spacing={12}
      modifiers={[
        accessibilityElement("ignore"),
        accessibilityLabel(
          `Today: ${businessMiles} business miles, ${totalMiles} total miles, ${stopCount} ${stopUnit}. ${warning}`.trim(),
        ),
        containerBackground(colors.canvas, "widget"),
      ].concat(props.url ? [widgetURL(props.url)] : [])}
    >
      <VStack
        alignment="leading"
        spacing={0}
        modifiers={[frame({ maxWidth: Infinity, maxHeight: Infinity, alignment: "leading" })]}
      >
        <HStack spacing={6}>
          <Image systemName="car.fill" size={13} color={colors.accent} />
          {renderEyebrow("TODAY")}
        </HStack>
        <Spacer minLength={0} />
        {renderText(
          businessMiles,
          isMedium && businessMiles.length <= 4 ? 48 : 36,
          colors.accent,
          true,
        )}
        {renderText("business miles", 13, colors.secondary)}
        {warning !== "" && renderText(warning, 11, colors.warning)}
        {!isMedium && <Spacer minLength={0} />}
        {!isMedium && (
          <HStack spacing={0}>
            {renderFigure(totalMiles, "total", 13)}
            <Spacer minLength={6} />
            {renderFigure(String(stopCount), stopUnit, 13)}
          </HStack>
        )}
      </VStack>
      {isMedium && (
        <VStack spacing={8}>
          {renderCard("TOTAL", totalMiles, "mi")}
          {renderCard("STOPS", String(stopCount), "logged")}
        </VStack>
      )}
    </HStack>
  );
}
