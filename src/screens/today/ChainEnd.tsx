import { useContext, useRef, type ReactNode } from "react";
import { AccessibilityInfo, View } from "react-native";

import { ScrollControllerContext } from "../../components/ui";
import type { Stop } from "../../domain/records/month";

interface ChainEndProps {
  stops: Stop[];
  scrollsOnMount: boolean;
  children: ReactNode;
}

/** Scrolls `children`, which follow the last stop, into view whenever a stop is appended. */
export function ChainEnd({ stops, scrollsOnMount, children }: ChainEndProps) {
  const { scrollIntoView } = useContext(ScrollControllerContext);
  const viewRef = useRef<View>(null);
  const previousStopsRef = useRef<Stop[]>(null);
  const lastStopId = stops.at(-1)?.id;

  async function handleLayout() {
    const previousStops = previousStopsRef.current;
    previousStopsRef.current = stops;
    const shouldScroll = previousStops?.every(({ id }) => id !== lastStopId) ?? scrollsOnMount;
    if (!lastStopId || !shouldScroll) return;
    const animated = previousStops !== null && !(await AccessibilityInfo.isReduceMotionEnabled());
    // The scroll view has received its own layout event by the next frame.
    requestAnimationFrame(() => scrollIntoView(viewRef.current, { animated }));
  }

  // The key causes a layout event for each new last stop.
  return (
    <View key={lastStopId} ref={viewRef} collapsable={false} onLayout={handleLayout}>
      {children}
    </View>
  );
}
