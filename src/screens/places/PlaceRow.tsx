import { router } from "expo-router";

import { getPlaceIcon } from "../../components/getPlaceIcon";
import { Badge, ListRow, RowGroup } from "../../components/ui";
import type { Place } from "../../domain/profile";
import { ReminderToggle } from "./ReminderToggle";

/** One card per place. A control goes beside the row that opens the editor, never inside it. */
export function PlaceRow({ place }: { place: Place }) {
  return (
    <RowGroup className="px-3">
      <ListRow
        variant="plain"
        icon={getPlaceIcon(place)}
        title={place.name}
        subtitle={place.address}
        badge={place.defaultTag === "personal" && <Badge label="Personal" tone="personal" />}
        onPress={() => router.navigate({ pathname: "/place", params: { placeId: place.id } })}
      />
      <ReminderToggle place={place} />
    </RowGroup>
  );
}
