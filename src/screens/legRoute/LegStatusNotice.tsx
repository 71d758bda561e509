import CloudOff from "lucide-react-native/icons/cloud-off";
import History from "lucide-react-native/icons/history";
import { useStore } from "zustand";

import { Banner, ListRow, Spinner } from "../../components/ui";
import { formatDate, formatMiles } from "../../domain/format";
import { getLocationKey } from "../../domain/location";
import { useServices } from "../../store/ServicesContext";
import { useEarlierLeg } from "../../store/useEarlierLeg";
import type { LegSectionProps } from "./legSectionProps";

/** Says why a leg has no routes, and offers the ways to get its miles. */
export function LegStatusNotice(props: LegSectionProps) {
  const { leg } = props;
  if (leg.status !== "ready") {
    return (
      <>
        <UnresolvedBanner {...props} />
        {props.isEditable && <EarlierLegRow {...props} />}
      </>
    );
  }
  if (leg.routeSource === "manual" || getLocationKey(leg.from) !== getLocationKey(leg.to)) {
    return null;
  }
  return (
    <Banner
      title="Both stops are at the same place"
      message="If you drove a round trip, enter its miles below."
    />
  );
}

function UnresolvedBanner({ leg, form, isEditable }: LegSectionProps) {
  const { isOnline, deferredLegIds } = useStore(useServices().legResolver.store);
  const retryAction = isEditable ? { label: "Retry", onPress: form.retry } : undefined;

  if (leg.status === "failed") {
    const unknownStop = [leg.from, leg.to].find((stop) => stop.addressStatus === "notFound");
    const message = unknownStop
      ? `“${unknownStop.address}” wasn’t found. Edit that stop, or enter the miles yourself.`
      : "This leg counts as 0 until it has a route or you enter the miles.";
    return (
      <Banner tone="error" title="Couldn’t get a route" message={message} action={retryAction} />
    );
  }
  if (!isOnline) {
    const message = "Counts as 0 until you’re back online or enter the miles.";
    return <Banner tone="warning" icon={CloudOff} title="Pending" message={message} />;
  }
  if (deferredLegIds.has(leg.id)) {
    const message = "Routes aren’t available right now. This leg counts as 0 until they are.";
    return <Banner tone="warning" title="Pending" message={message} action={retryAction} />;
  }
  return <ListRow title="Finding routes…" leading={<Spinner label="Loading" />} />;
}

function EarlierLegRow({ leg, form }: LegSectionProps) {
  const earlierLeg = useEarlierLeg(leg);
  if (!earlierLeg) return null;
  return (
    <ListRow
      icon={History}
      title={`Use last time’s ${formatMiles(earlierLeg.distanceTenths)} mi`}
      subtitle={`From ${formatDate(earlierLeg.to.date)}`}
      accessory={null}
      onPress={() => form.reuseRoute(earlierLeg)}
    />
  );
}
