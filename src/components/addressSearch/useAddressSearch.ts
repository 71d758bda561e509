import { useEffect, useState } from "react";
import { useStore } from "zustand";

import type { Coordinate, GeocodeMatch } from "../../../contract/api";
import { createLocationFromMatch, getCoordinate, type StopLocation } from "../../domain/location";
import { createLocationFromPin } from "../../domain/locationSearch";
import { parsePastedLocation, type PastedLocation } from "../../domain/pastedLocation";
import type { ApiResult } from "../../services/api/ApiClient";
import { useProfile, useRecentDays } from "../../store/ledgerHooks";
import { useServices } from "../../store/ServicesContext";

const DEBOUNCE_MS = 200;
/** After this long the search reports `slow`, so that the user need not wait for the timeout. */
const SLOW_RESPONSE_MS = 3000;
const MIN_QUERY_LENGTH = 3;

type UnresolvedStatus = "searching" | "slow" | "notFound" | "offline" | "unavailable";

export type AddressSearch =
  | { status: "idle" }
  /** The text cannot be a location. `message` tells the user why. */
  | { status: "refused"; message: string }
  /** Best first, and never empty. */
  | { status: "found"; locations: StopLocation[] }
  | { status: UnresolvedStatus; query: string };

function toSearch(result: ApiResult<GeocodeMatch[]>, query: string): AddressSearch {
  switch (result.status) {
    case "ok":
      return { status: "found", locations: result.data.map(createLocationFromMatch) };
    case "rejected":
      return { status: "notFound", query };
    case "offline":
      return { status: "offline", query };
    case "temporary":
      return { status: "unavailable", query };
  }
}

/** The state of a search before any response. */
function getInitialSearch(pasted: PastedLocation): AddressSearch {
  switch (pasted.kind) {
    case "empty":
      return { status: "idle" };
    case "address":
      return pasted.query.length < MIN_QUERY_LENGTH
        ? { status: "idle" }
        : { status: "searching", query: pasted.query };
    case "coordinate":
      return { status: "found", locations: [createLocationFromPin(pasted)] };
    case "poBox":
      return {
        status: "refused",
        message: "A PO box isn’t somewhere to drive to. Enter a street address.",
      };
    case "shortLink":
      return {
        status: "refused",
        message: "Short links don’t hold an address. Open the link and copy the address instead.",
      };
    case "unusableLink":
      return {
        status: "refused",
        message: "That link doesn’t hold an address. Copy the address instead.",
      };
    case "tooLong":
      return {
        status: "refused",
        message: `That’s too long for an address. Keep it to ${pasted.maxLength} characters.`,
      };
  }
}

/** Where the driver last was, which ranks the matches of an address that names no city. */
function useProximity(): Coordinate | undefined {
  const { places } = useProfile();
  const locations = [...places, ...useRecentDays().flatMap((day) => day.stops)];
  return locations
    .map(getCoordinate)
    .filter((coordinate) => coordinate !== null)
    .at(-1);
}

/** Looks `text` up as it changes, and again when the connection returns or `retry` is called. */
export function useAddressSearch(text: string): { search: AddressSearch; retry: () => void } {
  const { api, legResolver } = useServices();
  const isOnline = useStore(legResolver.store, (state) => state.isOnline);
  const [proximity] = useState(useProximity());
  const [attemptCount, setAttemptCount] = useState(0);
  const [response, setResponse] = useState<{ requestKey: string; search: AddressSearch }>();

  const initialSearch = getInitialSearch(parsePastedLocation(text));
  const query = initialSearch.status === "searching" ? initialSearch.query : null;
  const requestKey = `${attemptCount} ${query}`;
  const isFound = response?.requestKey === requestKey && response.search.status === "found";

  useEffect(() => {
    if (query === null || isFound) return;
    let isCurrent = true;
    const slowTimer = setTimeout(
      () => setResponse({ requestKey, search: { status: "slow", query } }),
      SLOW_RESPONSE_MS,
    );
    const debounceTimer = setTimeout(async () => {
      const result = await api.geocode(query, proximity);
      clearTimeout(slowTimer);
      if (isCurrent) setResponse({ requestKey, search: toSearch(result, query) });
    }, DEBOUNCE_MS);
    return () => {
      isCurrent = false;
      clearTimeout(slowTimer);
      clearTimeout(debounceTimer);
    };
  }, [api, query, requestKey, proximity, isOnline, isFound]);

  return {
    search: response?.requestKey === requestKey ? response.search : initialSearch,
    retry: () => setAttemptCount((count) => count + 1),
  };
}
