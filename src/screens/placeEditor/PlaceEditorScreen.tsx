import { useLocalSearchParams } from "expo-router";
import MapPinOff from "lucide-react-native/icons/map-pin-off";
import { useState } from "react";

import { EmptyState, navigateBack, Screen } from "../../components/ui";
import { useProfile } from "../../store/ledgerHooks";
import { PlaceForm } from "./PlaceForm";

/** Edits the place named by `placeId`, or adds one without it. */
export function PlaceEditorScreen() {
  const { placeId } = useLocalSearchParams<{ placeId?: string }>();
  const { places } = useProfile();
  // The form keeps the place as it opened, so that a sync cannot replace what the user is typing.
  const [place] = useState(() => places.find(({ id }) => id === placeId));

  if (placeId !== undefined && !place) {
    return (
      <Screen title="Edit place" backButton="close">
        <EmptyState
          icon={MapPinOff}
          tone="secondary"
          title="This place was deleted"
          message="Days that used it still have their stops."
          action={{ label: "Go back", onPress: navigateBack }}
        />
      </Screen>
    );
  }
  return <PlaceForm place={place} />;
}
