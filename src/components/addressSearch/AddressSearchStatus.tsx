import CloudOff from "lucide-react-native/icons/cloud-off";
import MapPinOff from "lucide-react-native/icons/map-pin-off";
import { View } from "react-native";

import { Banner, Spinner, Text, type Action } from "../ui";
import type { AddressSearch } from "./useAddressSearch";

interface AddressSearchStatusProps {
  search: AddressSearch;
  onRetry: () => void;
  /** What the user can do while no lookup is possible. */
  unavailableMessage?: string;
  notFoundMessage?: string;
  notFoundAction?: Action;
}

/** Explains every state of `search` that has no matches. */
export function AddressSearchStatus({
  search,
  onRetry,
  unavailableMessage = "Looking up an address needs a connection.",
  notFoundMessage = "Check the number and street, and add the city or ZIP code.",
  notFoundAction,
}: AddressSearchStatusProps) {
  switch (search.status) {
    case "idle":
    case "found":
      return null;
    case "searching":
      return (
        <View className="min-h-11 flex-row items-center gap-2.5 px-1">
          <Spinner label="Looking up the address" />
          <Text aria-hidden variant="caption" tone="secondary">
            Looking it up…
          </Text>
        </View>
      );
    case "refused":
      return <Banner tone="warning" icon={MapPinOff} title={search.message} />;
    case "notFound":
      return (
        <Banner
          tone="error"
          icon={MapPinOff}
          title="Address not found — edit and retry."
          message={notFoundMessage}
          action={notFoundAction}
        />
      );
    case "slow":
      return (
        <Banner tone="warning" icon={CloudOff} title="Still looking" message={unavailableMessage} />
      );
    case "offline":
      return (
        <Banner
          tone="warning"
          icon={CloudOff}
          title="You’re offline"
          message={unavailableMessage}
        />
      );
    case "unavailable":
      return (
        <Banner
          tone="warning"
          icon={CloudOff}
          title="Couldn’t look that up right now"
          message={unavailableMessage}
          action={{ label: "Try again", onPress: onRetry }}
        />
      );
  }
}
