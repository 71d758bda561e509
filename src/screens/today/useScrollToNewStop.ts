import { useEffect, useRef, type RefObject } from "react";
import { AccessibilityInfo, type ScrollView } from "react-native";

import type { DayKey } from "../../domain/day";
import type { Stop } from "../../domain/records/month";

/** Keeps the end of the chain, and the chips under it, in view. `stops` is undefined while it loads. */
export function useScrollToNewStop(
  scrollViewRef: RefObject<ScrollView | null>,
  dayKey: DayKey,
  stops: Stop[] | undefined,
): void {
  const previousRef = useRef({ dayKey, stops });

  useEffect(() => {
    const previous = previousRef.current;
    previousRef.current = { dayKey, stops };
    const lastStop = stops?.at(-1);
    if (!lastStop || previous.dayKey !== dayKey) return;
    if (previous.stops?.every(({ id }) => id !== lastStop.id)) {
      void AccessibilityInfo.isReduceMotionEnabled().then((isMotionReduced) =>
        // The new rows are laid out by the next frame.
        requestAnimationFrame(() =>
          scrollViewRef.current?.scrollToEnd({ animated: !isMotionReduced }),
        ),
      );
    }
  }, [scrollViewRef, dayKey, stops]);
}
