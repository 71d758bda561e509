import { useWindowDimensions } from "react-native";

const MIN_REGULAR_WIDTH = 360;

/** True on the narrowest phones, and on any phone at a large Dynamic Type size. */
export function useIsCompactWidth(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_REGULAR_WIDTH;
}
