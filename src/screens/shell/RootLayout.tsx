import "../../theme/global.css";

import { PortalProvider } from "@gorhom/portal";
import { DarkTheme, DefaultTheme, Stack, ThemeProvider } from "expo-router";
import { StatusBar } from "expo-status-bar";
import { GestureHandlerRootView } from "react-native-gesture-handler";

import { ToastHost } from "../../components/ui/ToastHost";
import { useThemeColors, useThemeScheme } from "../../theme/useThemeColors";
import { LaunchGate } from "./LaunchGate";
import { OnboardingGate } from "./OnboardingGate";

/** These slide up but remain stack cards: a native modal would cover the sheets and toasts. */
const SLIDE_UP_ROUTE_NAMES = ["add-stop", "place", "subscription"];

export function RootLayout() {
  const colors = useThemeColors();
  const baseTheme = useThemeScheme() === "dark" ? DarkTheme : DefaultTheme;
  const navigationTheme = {
    ...baseTheme,
    colors: { ...baseTheme.colors, background: colors.canvas, card: colors.canvas },
  };

  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: colors.canvas }}>
      <ThemeProvider value={navigationTheme}>
        <StatusBar style="auto" />
        <PortalProvider>
          <LaunchGate>
            <Stack
              screenLayout={({ route, children }) => (
                <OnboardingGate routeName={route.name}>{children}</OnboardingGate>
              )}
              screenOptions={({ route }) => ({
                headerShown: false,
                animation: SLIDE_UP_ROUTE_NAMES.includes(route.name)
                  ? "slide_from_bottom"
                  : "default",
                animationDuration: 280,
                gestureEnabled: route.name !== "onboarding",
                // From iOS 26 a swipe anywhere goes back, which would take over the map's panning.
                fullScreenGestureEnabled: route.name === "leg" ? false : undefined,
              })}
            />
          </LaunchGate>
        </PortalProvider>
        <ToastHost />
      </ThemeProvider>
    </GestureHandlerRootView>
  );
}
