import MapPin from "lucide-react-native/icons/map-pin";
import Trash from "lucide-react-native/icons/trash";
import { useState } from "react";

import { AddressPicker } from "../../components/addressSearch/AddressPicker";
import { ArrivalTimeRow } from "../../components/ArrivalTimeRow";
import { Banner, Button, ListRow, RowGroup, Sheet, Text, TextField } from "../../components/ui";
import { useSaveAction } from "../../components/useSaveAction";
import { getArrivalMinute } from "../../domain/day";
import { parseName } from "../../domain/inputs";
import { splitAddress, type StopLocation } from "../../domain/location";
import type { Stop } from "../../domain/records/month";
import { useServices } from "../../store/ServicesContext";

/** The fields that the user has changed. */
interface StopDraft {
  location?: StopLocation;
  nameText?: string;
  minuteOfDay?: number;
}

interface StopSheetProps {
  stop: Stop;
  onClose: () => void;
  onDelete: (stop: Stop) => void;
}

export function StopSheet({ stop, onClose, onDelete }: StopSheetProps) {
  const { stops } = useServices();
  const runSaveAction = useSaveAction();
  const [draft, setDraft] = useState<StopDraft>({});
  const [isSearching, setIsSearching] = useState(false);
  const location = draft.location ?? stop;
  const { streetLine, localityLine } = splitAddress(location.address);
  const name = draft.nameText === undefined ? undefined : parseName(draft.nameText);

  function saveStop() {
    if (name && !name.ok) return;
    void runSaveAction(async () => {
      if (draft.location) await stops.setLocation(stop, draft.location);
      if (name) await stops.rename(stop, name.value);
      if (draft.minuteOfDay !== undefined) await stops.setArrivalMinute(stop, draft.minuteOfDay);
      onClose();
    });
  }

  function selectLocation(selectedLocation: StopLocation) {
    setDraft({ ...draft, location: selectedLocation });
    setIsSearching(false);
  }

  function deleteStop() {
    onClose();
    onDelete(stop);
  }

  if (isSearching) {
    return (
      <Sheet isOpen title="Change address" hasUnsavedInput onClose={() => setIsSearching(false)}>
        <AddressPicker
          initialText={stop.addressStatus === "confirmed" ? "" : (stop.pastedText ?? stop.address)}
          onSelect={selectLocation}
        />
      </Sheet>
    );
  }
  return (
    <Sheet
      isOpen
      title="Edit stop"
      hasUnsavedInput={Object.keys(draft).length > 0}
      onClose={onClose}
    >
      <AddressNotice
        location={location}
        onConfirm={() => runSaveAction(() => stops.confirmAddress(stop))}
      />
      <RowGroup>
        <ListRow
          variant="plain"
          icon={MapPin}
          title={streetLine}
          subtitle={localityLine}
          accessibilityHint="Changes the address"
          accessory={
            <Text variant="label" tone="accent">
              Change
            </Text>
          }
          onPress={() => setIsSearching(true)}
        />
        <ArrivalTimeRow
          minuteOfDay={draft.minuteOfDay ?? getArrivalMinute(stop)}
          isApproximate={stop.isTimeApproximate && draft.minuteOfDay === undefined}
          onChange={(minuteOfDay) => setDraft({ ...draft, minuteOfDay })}
        />
      </RowGroup>
      <TextField
        label="Name"
        autoCapitalize="words"
        returnKeyType="done"
        value={draft.nameText ?? location.label}
        onChangeText={(nameText) => setDraft({ ...draft, nameText })}
        error={name && !name.ok ? name.message : null}
      />
      <Button label="Save" onPress={saveStop} />
      <Button
        variant="destructiveGhost"
        size="medium"
        icon={Trash}
        label="Delete stop"
        onPress={deleteStop}
      />
    </Sheet>
  );
}

function AddressNotice({ location, onConfirm }: { location: StopLocation; onConfirm: () => void }) {
  switch (location.addressStatus) {
    case "unconfirmed":
      return (
        <Banner
          tone="warning"
          title="Is this the address?"
          message={`It’s the best match for “${location.pastedText ?? location.label}”.`}
          action={{ label: "Confirm address", onPress: onConfirm }}
        />
      );
    case "notFound":
      return (
        <Banner
          tone="warning"
          title="Address not found"
          message="Change the address, or enter this stop’s miles by hand."
        />
      );
    case "pending":
      return (
        <Banner
          title="Not looked up yet"
          message="The address is matched when there’s a connection."
        />
      );
    case "confirmed":
      return (
        location.isLocationApproximate && (
          <Banner
            title="Approximate location"
            message="The street was found but not the number, so the miles may be a little off."
          />
        )
      );
  }
}
