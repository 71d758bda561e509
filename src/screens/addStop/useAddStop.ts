import { useNavigation } from "expo-router";
import { useState } from "react";

import { hideToast, showToast } from "../../components/ui";
import { useSaveAction } from "../../components/useSaveAction";
import type { DayKey } from "../../domain/day";
import { getCoordinate, type StopLocation } from "../../domain/location";
import { useAdapters } from "../../platform/AdaptersContext";
import type { NewPlace } from "../../services/ledger/PlaceService";
import { useServices } from "../../store/ServicesContext";
import { useSubscriptionGate } from "../../store/useSubscriptionGate";

/**
 * Returns a function that adds the stop and closes the screen. With `placeName`, it then saves the
 * place, after a purchase if the free tier is full. `minuteOfDay` undefined is the default time.
 */
export function useAddStop(
  dayKey: DayKey,
  minuteOfDay: number | undefined,
): (location: StopLocation, placeName?: string) => void {
  const { places, stops } = useServices();
  const { createId, haptics } = useAdapters();
  const navigation = useNavigation();
  const runSaveAction = useSaveAction();
  const runWhenSubscribed = useSubscriptionGate();
  // One id for the screen, so that a double tap adds one stop.
  const [id] = useState(createId);
  // The stop is stored first and refers to its place by this id, however much later that is saved.
  const [placeId] = useState(createId);

  function savePlace(place: NewPlace) {
    const save = () =>
      runSaveAction(async () => {
        await places.add({ ...place, id: placeId });
        showToast({ tone: "success", message: `Saved ${place.name} to Places` });
      });
    if (places.canAdd()) void save();
    else runWhenSubscribed("places", save);
  }

  return (location, placeName) =>
    void runSaveAction(async () => {
      await stops.add({
        ...dayKey,
        id,
        minuteOfDay,
        location: placeName === undefined ? location : { ...location, placeId, label: placeName },
      });
      // A second tap, or a retry after the user has left, must not close another screen.
      if (!navigation.isFocused()) return;
      navigation.goBack();
      hideToast();
      haptics.playFeedback("success");
      const coordinate = getCoordinate(location);
      if (placeName === undefined || !coordinate) return;
      const { address, isLocationApproximate } = location;
      savePlace({ name: placeName, address, isLocationApproximate, ...coordinate });
    });
}
