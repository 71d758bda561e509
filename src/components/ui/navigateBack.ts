import { router } from "expo-router";

/** Pops the current screen, or opens Today when a link opened the screen directly. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace("/");
}
