import type { Coordinate } from "../../contract/api";
import type { Day } from "./day";
import { createLocationFromPlace, isAtPlace, splitAddress, type StopLocation } from "./location";
import type { Place } from "./profile";
import { listRecentLocations } from "./suggestions";

function splitWords(text: string): string[] {
  return text
    .normalize("NFD")
    .replace(/[\u0300-\u036f'’]/g, "")
    .toLowerCase()
    .split(/[\s,.]+/)
    .filter(Boolean);
}

/** Keeps the locations whose name or address has a word starting with each word of `text`. */
export function filterLocations<T extends Pick<StopLocation, "label" | "address">>(
  locations: T[],
  text: string,
): T[] {
  const prefixes = splitWords(text);
  return locations.filter(({ label, address }) => {
    const words = splitWords(`${label} ${address}`);
    return prefixes.every((prefix) => words.some((word) => word.startsWith(prefix)));
  });
}

/** Saved places with Home first, then the locations of logged stops that are not saved, latest first. */
export function listKnownLocations(places: Place[], days: Day[]): StopLocation[] {
  const savedLocations = [...places]
    .sort((a, b) => Number(b.isHome) - Number(a.isHome))
    .map(createLocationFromPlace);
  const recentLocations = listRecentLocations(days)
    .filter((location) => !places.some((place) => isAtPlace(location, place)))
    .map((location) => ({ ...location, placeId: null }));
  return [...savedLocations, ...recentLocations];
}

/** The text has no comma, so that `splitAddress` keeps it on one line. */
function formatCoordinate({ lat, lon }: Coordinate): string {
  const latitude = `${Math.abs(lat).toFixed(5)}° ${lat < 0 ? "S" : "N"}`;
  return `${latitude} ${Math.abs(lon).toFixed(5)}° ${lon < 0 ? "W" : "E"}`;
}

export function createLocationFromPin(pin: {
  coordinate: Coordinate;
  label: string | null;
  address: string | null;
}): StopLocation {
  return {
    ...pin.coordinate,
    placeId: null,
    label: pin.label ?? (pin.address ? splitAddress(pin.address).streetLine : "Dropped pin"),
    address: pin.address ?? formatCoordinate(pin.coordinate),
    isLocationApproximate: false,
    addressStatus: "confirmed",
    pastedText: null,
  };
}

/** The line under a location's name: its street, or its town when the name is the street. */
export function getAddressLine({
  label,
  address,
}: Pick<StopLocation, "label" | "address">): string {
  const { streetLine, localityLine } = splitAddress(address);
  return label === streetLine ? localityLine : streetLine;
}
