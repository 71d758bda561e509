import CircleAlert from "lucide-react-native/icons/circle-alert";
import CloudOff from "lucide-react-native/icons/cloud-off";
import { Pressable, View } from "react-native";
import { useStore } from "zustand";

import { Button, Card, Icon, mergeClassNames, Spinner, Text, useIsCompactWidth } from "./ui";
import { useSaveAction } from "./useSaveAction";
import { formatMiles } from "../domain/format";
import type { Leg } from "../domain/leg";
import { useServices } from "../store/ServicesContext";
import { useEarlierLeg } from "../store/useEarlierLeg";
import { formatLegName, openLegRoute, type LegCardProps } from "./legCard";

const STATE_CONTENTS = {
  loading: { title: "Pending", message: "Finding the route…", tone: "secondary", icon: null },
  offline: {
    title: "Pending",
    message: "Counts as 0 until you’re back online",
    tone: "warning",
    icon: CloudOff,
  },
  deferred: {
    title: "Pending",
    message: "Counts as 0 until the route comes through",
    tone: "warning",
    icon: CloudOff,
  },
  failed: {
    title: "Couldn’t get a route",
    message: "Counts as 0 until it has miles",
    tone: "error",
    icon: CircleAlert,
  },
} as const;

function useLegState(leg: Leg): keyof typeof STATE_CONTENTS {
  return useStore(useServices().legResolver.store, ({ isOnline, deferredLegIds }) => {
    if (leg.status === "failed") return "failed";
    if (!isOnline) return "offline";
    return deferredLegIds.has(leg.id) ? "deferred" : "loading";
  });
}

export function UnresolvedLegCard({ leg, isEditable }: LegCardProps) {
  const { legs } = useServices();
  const runSaveAction = useSaveAction();
  const state = useLegState(leg);
  const { title, message, tone, icon } = STATE_CONTENTS[state];
  const readyHeightClassName = useIsCompactWidth() ? "min-h-[109px]" : "min-h-[77px]";

  return (
    <Card className="p-0">
      <Pressable
        role="button"
        aria-label={`${formatLegName(leg)}, ${title}, ${message}`}
        onPress={() => openLegRoute(leg)}
        // While it loads, the card has the height that it will have when ready, so nothing moves.
        className={mergeClassNames(
          "flex-row items-center gap-2.5 p-3 active:opacity-60",
          state === "loading" && readyHeightClassName,
        )}
      >
        {icon ? <Icon icon={icon} tone={tone} /> : <Spinner label={message} />}
        <View className="flex-1 gap-0.5">
          <Text variant="headline" tone={tone}>
            {title}
          </Text>
          <Text variant="caption" tone="secondary">
            {message}
          </Text>
        </View>
      </Pressable>
      {isEditable && state !== "loading" && <EarlierMilesButton leg={leg} />}
      {isEditable && (state === "failed" || state === "deferred") && (
        <View className="flex-row flex-wrap gap-2 px-3 pb-3">
          <Button
            variant="secondary"
            size="medium"
            className="grow basis-20"
            label="Retry"
            onPress={() => runSaveAction(() => legs.retry(leg))}
          />
          <Button
            variant="secondary"
            size="medium"
            className="grow basis-32"
            label="Enter manually"
            onPress={() => openLegRoute(leg, { manual: "1" })}
          />
        </View>
      )}
    </Card>
  );
}

/** Offers the miles of the last drive between the same two locations, if there was one. */
function EarlierMilesButton({ leg }: { leg: Leg }) {
  const { legs } = useServices();
  const runSaveAction = useSaveAction();
  const earlierLeg = useEarlierLeg(leg);
  if (!earlierLeg) return null;
  return (
    <Button
      variant="secondary"
      size="medium"
      className="mx-3 mb-3"
      label={`Use last time’s ${formatMiles(earlierLeg.distanceTenths)} mi`}
      onPress={() => runSaveAction(() => legs.reuseRoute(leg, earlierLeg))}
    />
  );
}
