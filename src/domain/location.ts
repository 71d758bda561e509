import type { Coordinate, GeocodeMatch } from "../../contract/api";
import type { Stop } from "./records/month";
import type { PlaceRecord } from "./records/profile";

/** The part of a stop that says where it is. */
export type StopLocation = Pick<
  Stop,
  | "placeId"
  | "label"
  | "address"
  | "lat"
  | "lon"
  | "addressStatus"
  | "pastedText"
  | "isLocationApproximate"
>;

type Located = Pick<StopLocation, "address" | "lat" | "lon">;

/** Equal for two stops or places at the same spot: the coordinates, or else the address text. */
export function getLocationKey({ address, lat, lon }: Located): string {
  return lat === null || lon === null
    ? address.toLowerCase()
    : `${Math.round(lat * 1e5)},${Math.round(lon * 1e5)}`;
}

export function getCoordinate({ lat, lon }: Located): Coordinate | null {
  return lat === null || lon === null ? null : { lat, lon };
}

/** `412 N Alder St, Dayton, OH 45402` gives `412 N Alder St` and `Dayton, OH 45402`. */
export function splitAddress(address: string): { streetLine: string; localityLine: string } {
  const [streetLine = "", ...localityParts] = address.split(/\s*[,\n]\s*/);
  return { streetLine, localityLine: localityParts.join(", ") };
}

export function createLocationFromPlace(place: PlaceRecord): StopLocation {
  const { id, name, address, lat, lon, isLocationApproximate } = place;
  return {
    placeId: id,
    label: name,
    address,
    lat,
    lon,
    isLocationApproximate,
    addressStatus: "confirmed",
    pastedText: null,
  };
}

export function createLocationFromMatch({
  label,
  lat,
  lon,
  matchType,
}: GeocodeMatch): StopLocation {
  return {
    placeId: null,
    label: splitAddress(label).streetLine,
    address: label,
    lat,
    lon,
    isLocationApproximate: matchType === "street",
    addressStatus: "confirmed",
    pastedText: null,
  };
}

/** `pending` for an address entered offline, `notFound` for one added although it has no match. */
export function createLocationFromText(
  text: string,
  addressStatus: "pending" | "notFound",
): StopLocation {
  const address = text.trim().replace(/,?\s*\n\s*/g, ", ");
  return {
    placeId: null,
    label: splitAddress(address).streetLine,
    address,
    lat: null,
    lon: null,
    isLocationApproximate: false,
    addressStatus,
    pastedText: null,
  };
}

export function getStopLocation(stop: Stop): StopLocation {
  const { placeId, label, address, lat, lon, addressStatus, pastedText, isLocationApproximate } =
    stop;
  return { placeId, label, address, lat, lon, addressStatus, pastedText, isLocationApproximate };
}

/** True for a stop added from `place`, or at its spot before the place was saved. */
export function isAtPlace(location: StopLocation, place: PlaceRecord): boolean {
  return location.placeId === place.id || getLocationKey(location) === getLocationKey(place);
}

/** Prefers the place that `location` was made from, since several places can share an address. */
export function findPlaceAt(
  location: StopLocation,
  places: PlaceRecord[],
): PlaceRecord | undefined {
  return (
    places.find(({ id }) => id === location.placeId) ??
    places.find((place) => isAtPlace(location, place))
  );
}

/** The name and the address, without repeating a name that is only the street line. */
export function formatLocation({
  label,
  address,
}: Pick<StopLocation, "label" | "address">): string {
  return address === label || address.startsWith(`${label},`) ? address : `${label}, ${address}`;
}
