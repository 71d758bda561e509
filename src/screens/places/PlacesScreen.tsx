import { router } from "expo-router";
import MapPin from "lucide-react-native/icons/map-pin";
import Plus from "lucide-react-native/icons/plus";
import Search from "lucide-react-native/icons/search";
import { useState } from "react";
import { FlatList, View } from "react-native";

import { Banner, Button, EmptyState, Screen, Text, TextField } from "../../components/ui";
import { formatCount } from "../../domain/format";
import { filterLocations } from "../../domain/locationSearch";
import type { Place } from "../../domain/profile";
import { useProfile } from "../../store/ledgerHooks";
import { useServices } from "../../store/ServicesContext";
import { useAllowances } from "../../store/useAllowances";
import { useSubscriptionGate } from "../../store/useSubscriptionGate";
import { PlaceRow } from "./PlaceRow";
import { ReminderBanner } from "./ReminderBanner";

function comparePlaces(a: Place, b: Place): number {
  return Number(b.isHome) - Number(a.isHome) || a.name.localeCompare(b.name);
}

export function PlacesScreen() {
  const services = useServices();
  const { places } = useProfile();
  const { isSubscriber, maxPlaceCount } = useAllowances();
  const runWhenSubscribed = useSubscriptionGate();
  const [query, setQuery] = useState("");
  const matchingPlaces = filterLocations(
    places.map((place) => ({ ...place, label: place.name })),
    query,
  ).sort(comparePlaces);
  const isOverLimit = places.length > maxPlaceCount;

  function addPlace() {
    const openEditor = () => router.navigate("/place");
    if (services.places.canAdd()) openEditor();
    else runWhenSubscribed("places", openEditor);
  }

  return (
    <Screen
      largeTitle="Places"
      titleAccessory={
        <Text tone="secondary" isTabular>
          {isSubscriber || isOverLimit
            ? formatCount(places.length, "place")
            : `${places.length} of ${maxPlaceCount} free places`}
        </Text>
      }
      isScrollable={false}
      footer={<Button label="Add a place" icon={Plus} onPress={addPlace} />}
    >
      <ReminderBanner className="mx-4 mt-2" />
      <FlatList
        data={matchingPlaces}
        keyExtractor={(place) => place.id}
        renderItem={({ item }) => <PlaceRow place={item} />}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerClassName="grow gap-2 px-4 pb-4 pt-2"
        ListHeaderComponent={
          <View className="gap-2">
            {places.length > 0 && (
              <TextField
                label="Search places"
                isLabelHidden
                placeholder="Search by name or address"
                icon={Search}
                autoCorrect={false}
                clearButtonMode="while-editing"
                returnKeyType="search"
                value={query}
                onChangeText={setQuery}
              />
            )}
            {isOverLimit && (
              <Banner
                title="You can keep using all your places"
                message="Adding another one needs a subscription."
              />
            )}
          </View>
        }
        ListEmptyComponent={
          places.length === 0 ? (
            <EmptyState
              icon={MapPin}
              title="No saved places yet"
              message="Save home, the office and regular clients. Each one is then a single tap on Today."
            />
          ) : (
            <EmptyState
              icon={Search}
              tone="secondary"
              title="No place matches"
              message="Try a word from its name or street."
            />
          )
        }
      />
    </Screen>
  );
}
