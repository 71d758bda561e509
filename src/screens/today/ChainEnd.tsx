import { useContext, useRef, type ReactNode } from "react";
import { AccessibilityInfo, View } from "react-native";

import { ScrollControllerContext } from "../../components/ui";
import type { Stop } from "../../domain/records/month";

interface ChainEndProps {
  stops: Stop[];
  /** Called once the screen has been laid out. */
  shouldScrollOnMount: () => boolean;
  children: ReactNode;
}

/** Scrolls `children`, which follow the last stop, into view whenever a stop is appended. */
export function ChainEnd({ stops, shouldScrollOnMount, children }: ChainEndProps) {
  const { scrollIntoView } = useContext(ScrollControllerContext);
  const viewRef = useRef<View>(null);
  const previousStopsRef = useRef<Stop[]>(null);
  const lastStopId = stops.at(-1)?.id;

  async function handleLayout() {
    const previousStops = previousStopsRef.current;
    previousStopsRef.current = stops;
    if (!lastStopId || previousStops?.some(({ id }) => id === lastStopId)) return;
    const animated = previousStops !== null && !(await AccessibilityInfo.isReduceMotionEnabled());
    // The scroll view has received its own layout event by the next frame.
    requestAnimationFrame(() => {
      if (previousStops || shouldScrollOnMount()) scrollIntoView(viewRef.current, { animated });
    });
  }

  // The key causes a layout event for each new last stop.
  return (
    <View key={lastStopId} ref={viewRef} collapsable={false} onLayout={handleLayout}>
      {children}
    </View>
  );
}
