import Plus from "lucide-react-native/icons/plus";
import { Fragment } from "react";

import { LocationRow } from "../../components/addressSearch/LocationRow";
import { Icon, SectionHeader, Text } from "../../components/ui";
import { formatCount } from "../../domain/format";
import { getLocationKey, type StopLocation } from "../../domain/location";

const MAX_SUGGESTION_COUNT = 3;
const MAX_RECENT_COUNT = 5;
/** Bounds the rows on screen. Typing finds any other place. */
const MAX_PLACE_COUNT = 30;

interface KnownLocationListProps {
  /** Saved places, then recent stops. */
  locations: StopLocation[];
  /** Shows only the best few, as suggestions for the typed text. */
  isFiltered: boolean;
  onSelect: (location: StopLocation) => void;
}

export function KnownLocationList({ locations, isFiltered, onSelect }: KnownLocationListProps) {
  const savedLocations = locations.filter(({ placeId }) => placeId !== null);
  const hiddenPlaceCount = savedLocations.length - MAX_PLACE_COUNT;
  const sections = isFiltered
    ? [{ title: "Your places and stops", rows: locations.slice(0, MAX_SUGGESTION_COUNT) }]
    : [
        { title: "Saved places", rows: savedLocations.slice(0, MAX_PLACE_COUNT) },
        {
          title: "Recent stops",
          rows: locations.slice(savedLocations.length).slice(0, MAX_RECENT_COUNT),
        },
      ];

  return (
    <>
      {sections.map(({ title, rows }) => (
        <Fragment key={title}>
          {rows.length > 0 && <SectionHeader title={title} />}
          {rows.map((location) => (
            <LocationRow
              key={location.placeId ?? getLocationKey(location)}
              location={location}
              accessibilityHint="Adds this stop"
              accessory={<Icon icon={Plus} tone="secondary" />}
              onPress={() => onSelect(location)}
            />
          ))}
        </Fragment>
      ))}
      {!isFiltered && hiddenPlaceCount > 0 && (
        <Text variant="caption" tone="secondary" className="pt-2 text-center">
          Type a name to find {formatCount(hiddenPlaceCount, "more saved place")}.
        </Text>
      )}
    </>
  );
}
