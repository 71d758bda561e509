import MapPin from "lucide-react-native/icons/map-pin";
import { useState } from "react";
import { Keyboard, View } from "react-native";

import { AddressPicker } from "../../components/addressSearch/AddressPicker";
import { Badge, ListRow, Text } from "../../components/ui";
import { getCoordinate, splitAddress, type StopLocation } from "../../domain/location";
import type { PlaceLocation } from "./placeDraft";

interface LocationFieldProps {
  /** Null shows the address search. */
  location: PlaceLocation | null;
  error?: string;
  onClear: () => void;
  onSelect: (location: PlaceLocation, suggestedName: string) => void;
}

export function LocationField({ location, error, onClear, onSelect }: LocationFieldProps) {
  const [previousAddress, setPreviousAddress] = useState("");

  function selectLocation(match: StopLocation) {
    const coordinate = getCoordinate(match);
    if (!coordinate) return;
    const { address, isLocationApproximate, label } = match;
    Keyboard.dismiss();
    onSelect({ ...coordinate, address, isLocationApproximate }, label);
  }

  if (!location) {
    return <AddressPicker initialText={previousAddress} error={error} onSelect={selectLocation} />;
  }
  const { streetLine, localityLine } = splitAddress(location.address);
  return (
    <View className="gap-1.5">
      <Text variant="label" tone="secondary">
        Address
      </Text>
      <ListRow
        icon={MapPin}
        title={streetLine}
        subtitle={localityLine}
        badge={location.isLocationApproximate && <Badge label="Approximate" tone="warning" />}
        accessory={
          <Text variant="label" tone="accent">
            Change
          </Text>
        }
        onPress={() => {
          setPreviousAddress(location.address);
          onClear();
        }}
      />
    </View>
  );
}
