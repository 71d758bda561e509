import CircleCheck from "lucide-react-native/icons/circle-check";
import type { ReactNode } from "react";
import { View } from "react-native";

import { LocationRow } from "../../components/addressSearch/LocationRow";
import { Icon, RowGroup, SectionHeader, Switch, Text, TextField } from "../../components/ui";
import type { StopLocation } from "../../domain/location";
import { MAX_NAME_LENGTH } from "../../domain/records/profile";

interface MatchCardProps {
  location: StopLocation;
  arrivalRow: ReactNode;
  canSavePlace: boolean;
  /** Null while "Save as place" is off. */
  placeNameText: string | null;
  placeNameError: string | null;
  onPlaceNameChange: (placeNameText: string | null) => void;
}

export function MatchCard({
  location,
  arrivalRow,
  canSavePlace,
  placeNameText,
  placeNameError,
  onPlaceNameChange,
}: MatchCardProps) {
  const isMatched = location.addressStatus === "confirmed";
  return (
    <>
      <SectionHeader title={isMatched ? "Is this the address?" : "Add it as typed"} />
      <RowGroup isSelected={isMatched}>
        <View className="py-0.5">
          <LocationRow
            variant="plain"
            location={location}
            accessory={isMatched && <Icon icon={CircleCheck} tone="accent" size={22} />}
          />
          {location.isLocationApproximate && (
            <Text variant="caption" tone="secondary" className="pb-2.5">
              The street was found but not the number, so the miles may be a little off.
            </Text>
          )}
        </View>
        {arrivalRow}
        {canSavePlace && (
          <View>
            <View className="min-h-[54px] flex-row items-center justify-between gap-3">
              <Text className="shrink">Save as place</Text>
              <Switch
                label="Save as place"
                isOn={placeNameText !== null}
                onChange={(isOn) =>
                  onPlaceNameChange(isOn ? location.label.slice(0, MAX_NAME_LENGTH) : null)
                }
              />
            </View>
            {placeNameText !== null && (
              <TextField
                label="Place name"
                className="pb-3.5"
                autoCapitalize="words"
                returnKeyType="done"
                selectTextOnFocus
                value={placeNameText}
                onChangeText={onPlaceNameChange}
                error={placeNameError}
              />
            )}
          </View>
        )}
      </RowGroup>
    </>
  );
}
