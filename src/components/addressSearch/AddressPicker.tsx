import { useState } from "react";
import { View } from "react-native";

import { getLocationKey, type StopLocation } from "../../domain/location";
import { AddressField } from "./AddressField";
import { AddressSearchStatus } from "./AddressSearchStatus";
import { LocationRow } from "./LocationRow";
import { useAddressSearch } from "./useAddressSearch";
import { useKnownLocations } from "./useKnownLocations";

const MAX_KNOWN_LOCATION_COUNT = 3;

interface AddressPickerProps {
  initialText?: string;
  error?: string | null;
  /** `location` has coordinates. */
  onSelect: (location: StopLocation) => void;
}

/** An address field over its matches: saved places and recent stops first, then the API's. */
export function AddressPicker({ initialText = "", error, onSelect }: AddressPickerProps) {
  const [text, setText] = useState(initialText);
  const { search, retry } = useAddressSearch(text);
  const matchingLocations = useKnownLocations(text);
  const knownLocations = text.trim() ? matchingLocations.slice(0, MAX_KNOWN_LOCATION_COUNT) : [];
  const knownKeys = knownLocations.map(getLocationKey);
  const foundLocations =
    search.status === "found"
      ? search.locations.filter((location) => !knownKeys.includes(getLocationKey(location)))
      : [];

  return (
    <View className="gap-2">
      <AddressField value={text} onChangeText={setText} error={error} />
      {[...knownLocations, ...foundLocations].map((location, index) => (
        <LocationRow key={index} location={location} onPress={() => onSelect(location)} />
      ))}
      {knownLocations.length === 0 && <AddressSearchStatus search={search} onRetry={retry} />}
    </View>
  );
}
