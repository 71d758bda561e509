import MapPinned from "lucide-react-native/icons/map-pinned";
import { useState } from "react";

import { AddressField } from "../../components/addressSearch/AddressField";
import { AddressSearchStatus } from "../../components/addressSearch/AddressSearchStatus";
import { LocationRow } from "../../components/addressSearch/LocationRow";
import {
  useAddressSearch,
  type AddressSearch,
} from "../../components/addressSearch/useAddressSearch";
import { useKnownLocations } from "../../components/addressSearch/useKnownLocations";
import { ArrivalTimeRow } from "../../components/ArrivalTimeRow";
import { Button, EmptyState, RowGroup, Screen, SectionHeader } from "../../components/ui";
import type { DayKey } from "../../domain/day";
import { formatDate } from "../../domain/format";
import { parseName } from "../../domain/inputs";
import {
  createLocationFromPlace,
  createLocationFromText,
  findPlaceAt,
  type StopLocation,
} from "../../domain/location";
import type { Place } from "../../domain/profile";
import { useProfile, useToday } from "../../store/ledgerHooks";
import { KnownLocationList } from "./KnownLocationList";
import { MatchCard } from "./MatchCard";
import { useAddStop } from "./useAddStop";
import { useArrivalTime } from "./useArrivalTime";

/** What "Add" can add: the matches, each as its saved place if it is one, or the text to look up later. */
function listCandidates(search: AddressSearch, places: Place[]): StopLocation[] {
  switch (search.status) {
    case "found":
      return search.locations.map((location) => {
        const place = findPlaceAt(location, places);
        return place ? createLocationFromPlace(place) : location;
      });
    case "slow":
    case "offline":
    case "unavailable":
      return [createLocationFromText(search.query, "pending")];
    default:
      return [];
  }
}

export function AddStopForm(props: { dayKey: DayKey }) {
  const today = useToday();
  const { places } = useProfile();
  const [text, setText] = useState("");
  const [candidateIndex, setCandidateIndex] = useState(0);
  /** Null while "Save as place" is off. */
  const [placeNameText, setPlaceNameText] = useState<string | null>(null);
  const { search, retry } = useAddressSearch(text);
  const knownLocations = useKnownLocations(text);
  const { dayKey, chosenMinute, rowProps } = useArrivalTime(props.dayKey);
  const addStop = useAddStop(dayKey, chosenMinute);

  const candidates = listCandidates(search, places);
  const candidate = candidates[candidateIndex] ?? candidates[0];
  const canSavePlace = candidate?.placeId === null && candidate.lat !== null;
  const placeName = canSavePlace && placeNameText !== null ? parseName(placeNameText) : undefined;
  const isTyping = text.trim() !== "";
  const hasSuggestions = isTyping && knownLocations.length > 0;
  const arrivalRow = <ArrivalTimeRow {...rowProps} />;

  function changeText(newText: string) {
    setText(newText);
    setCandidateIndex(0);
    setPlaceNameText(null);
  }

  function addCandidate() {
    if (candidate && placeName?.ok !== false) addStop(candidate, placeName?.value);
  }

  return (
    <Screen
      title={dayKey.date === today ? "Add stop" : `Add stop · ${formatDate(dayKey.date, "MMM d")}`}
      backButton="close"
      footer={<Button label="Add" isDisabled={!candidate} onPress={addCandidate} />}
    >
      <AddressField
        isLabelHidden
        autoFocus={places.length === 0}
        value={text}
        onChangeText={changeText}
      />
      {hasSuggestions && (
        <KnownLocationList locations={knownLocations} isFiltered onSelect={addStop} />
      )}
      {!(hasSuggestions && search.status === "notFound") && (
        <AddressSearchStatus
          search={search}
          onRetry={retry}
          unavailableMessage="Add it now. The address and miles are filled in once we can look it up."
          notFoundMessage="Check the number and street and add the city, or add it as it is and enter the miles yourself."
          notFoundAction={
            search.status === "notFound"
              ? {
                  label: "Add anyway",
                  onPress: () => addStop(createLocationFromText(search.query, "notFound")),
                }
              : undefined
          }
        />
      )}
      {candidate ? (
        <MatchCard
          location={candidate}
          arrivalRow={arrivalRow}
          canSavePlace={canSavePlace}
          placeNameText={placeNameText}
          placeNameError={placeName?.ok === false ? placeName.message : null}
          onPlaceNameChange={setPlaceNameText}
        />
      ) : (
        <RowGroup>{arrivalRow}</RowGroup>
      )}
      {candidates.length > 1 && <SectionHeader title="Other matches" />}
      {candidates.map(
        (location, index) =>
          location !== candidate && (
            <LocationRow
              key={index}
              location={location}
              accessory={null}
              onPress={() => setCandidateIndex(index)}
            />
          ),
      )}
      {!isTyping && (
        <KnownLocationList locations={knownLocations} isFiltered={false} onSelect={addStop} />
      )}
      {!isTyping && knownLocations.length === 0 && (
        <EmptyState
          icon={MapPinned}
          title="Where did you stop?"
          message="Type an address, or paste one from Maps, a message or your calendar."
        />
      )}
    </Screen>
  );
}
