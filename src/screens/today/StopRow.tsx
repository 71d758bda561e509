import Trash from "lucide-react-native/icons/trash";
import { memo, useRef } from "react";
import { Pressable, View } from "react-native";
import Swipeable, { type SwipeableMethods } from "react-native-gesture-handler/ReanimatedSwipeable";

import { Badge, Icon, Text } from "../../components/ui";
import { getArrivalMinute } from "../../domain/day";
import { formatTime } from "../../domain/format";
import { getAddressLine } from "../../domain/locationSearch";
import type { Stop } from "../../domain/records/month";

const DELETE_THRESHOLD = 72;
const ACCESSIBILITY_ACTIONS = [{ name: "delete", label: "Delete stop" }];

function getAddressFlag({ addressStatus, isLocationApproximate }: Stop): string | null {
  if (addressStatus === "unconfirmed") return "Check address";
  if (addressStatus === "notFound") return "Address not found";
  return isLocationApproximate ? "Approximate" : null;
}

function renderDeleteAction() {
  return (
    <View
      aria-hidden
      className="my-0.5 ml-2 w-20 items-center justify-center rounded-control bg-error"
    >
      <Icon icon={Trash} tone="on-error" />
    </View>
  );
}

interface StopRowProps {
  stop: Stop;
  isLast: boolean;
  isEditable: boolean;
  onEdit: (stopId: string) => void;
  /** Resolves to whether the stop was deleted. */
  onDelete: (stop: Stop) => Promise<boolean>;
}

export const StopRow = memo(function StopRow({
  stop,
  isLast,
  isEditable,
  onEdit,
  onDelete,
}: StopRowProps) {
  const swipeableRef = useRef<SwipeableMethods>(null);
  const isSwipingRef = useRef(false);
  const time = formatTime(getArrivalMinute(stop));
  const addressLine = getAddressLine(stop);
  const addressFlag = getAddressFlag(stop);
  const spokenTime = stop.isTimeApproximate ? `about ${time}` : time;

  async function deleteStop() {
    if (!(await onDelete(stop))) swipeableRef.current?.close();
  }

  return (
    <View className="flex-row items-center gap-3">
      <StopMarker isLast={isLast} />
      <Swipeable
        ref={swipeableRef}
        enabled={isEditable}
        containerStyle={{ flex: 1 }}
        rightThreshold={DELETE_THRESHOLD}
        renderRightActions={renderDeleteAction}
        onSwipeableOpenStartDrag={() => (isSwipingRef.current = true)}
        onSwipeableClose={() => (isSwipingRef.current = false)}
        onSwipeableWillOpen={deleteStop}
      >
        <Pressable
          role="button"
          aria-label={[stop.label, addressFlag, addressLine, spokenTime].filter(Boolean).join(", ")}
          accessibilityHint={isEditable ? "Edits this stop" : undefined}
          accessibilityActions={isEditable ? ACCESSIBILITY_ACTIONS : undefined}
          onAccessibilityAction={({ nativeEvent }) =>
            nativeEvent.actionName === "delete" && deleteStop()
          }
          disabled={!isEditable}
          onPress={() => !isSwipingRef.current && onEdit(stop.id)}
          className="min-h-12 flex-row items-center gap-3 bg-canvas py-1 active:bg-card"
        >
          <View className="flex-1">
            <View className="flex-row flex-wrap items-center gap-x-2 gap-y-0.5">
              <Text variant="headline" className="shrink" numberOfLines={2}>
                {stop.label}
              </Text>
              {addressFlag && <Badge label={addressFlag} tone="warning" />}
            </View>
            {addressLine !== "" && (
              <Text variant="caption" tone="secondary" numberOfLines={2}>
                {addressLine}
              </Text>
            )}
          </View>
          <Text variant="caption" tone="secondary" isTabular maxFontSizeMultiplier={1.5}>
            {stop.isTimeApproximate ? `~${time}` : time}
          </Text>
        </Pressable>
      </Swipeable>
    </View>
  );
});

function StopMarker({ isLast }: { isLast: boolean }) {
  return isLast ? (
    <View className="-mx-1 h-[22px] w-[22px] items-center justify-center rounded-full bg-accent-tint">
      <View className="h-3.5 w-3.5 rounded-full bg-accent" />
    </View>
  ) : (
    <View className="h-3.5 w-3.5 rounded-full border-[3px] border-primary" />
  );
}
