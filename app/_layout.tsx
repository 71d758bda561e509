export { CrashScreen as ErrorBoundary } from "../src/screens/shell/CrashScreen";
export { RootLayout as default } from "../src/screens/shell/RootLayout";

/** Keeps Today under a screen that a link opens directly. */
export const unstable_settings = { anchor: "(drawer)" };
