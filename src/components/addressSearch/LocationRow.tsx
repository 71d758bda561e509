import MapPin from "lucide-react-native/icons/map-pin";

import type { StopLocation } from "../../domain/location";
import { getAddressLine } from "../../domain/locationSearch";
import { useProfile } from "../../store/ledgerHooks";
import { getPlaceIcon } from "../getPlaceIcon";
import { Badge, ListRow } from "../ui";
import type { ListRowProps } from "../ui/ListRow";

export function useLocationIcon({ placeId }: StopLocation) {
  const place = useProfile().places.find(({ id }) => id === placeId);
  return place ? getPlaceIcon(place) : MapPin;
}

export function LocationRow({
  location,
  ...props
}: { location: StopLocation } & Omit<ListRowProps, "title">) {
  return (
    <ListRow
      icon={useLocationIcon(location)}
      title={location.label}
      subtitle={getAddressLine(location)}
      badge={location.isLocationApproximate && <Badge label="Approximate" tone="warning" />}
      {...props}
    />
  );
}
