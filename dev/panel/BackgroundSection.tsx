import { useState } from "react";
import { useStore } from "zustand";

import type { Place } from "../../src/domain/profile";
import type { LocalNotification } from "../../src/platform/notifications";
import type { DevSession } from "../DevSession";
import { DISTANT_POSITION } from "../fakes/FakeGeofencing";
import { PanelButton, PanelRow, PanelSection, PanelText } from "./PanelControls";

export function BackgroundSection({ adapters, services }: DevSession) {
  const { backgroundTask, geofencing, notifications } = adapters;
  const { places } = useStore(services.ledger.store, (state) => state.profile);
  const reminderPlaces = places.filter((place) => place.reminderOn);
  const [delivered, setDelivered] = useState(() => notifications.getDelivered());

  async function emitArrival(place: Place) {
    await geofencing.moveTo(DISTANT_POSITION);
    await geofencing.moveTo(place);
    setDelivered(notifications.getDelivered());
  }

  function emitTap(notification: LocalNotification) {
    notifications.emitTap(notification);
    setDelivered(notifications.getDelivered());
  }

  return (
    <PanelSection title="While the app is closed">
      <PanelText>
        {reminderPlaces.length === 0
          ? "Turn on a reminder in Places to fire an arrival."
          : "A place reminds at most once in 30 minutes."}
      </PanelText>
      <PanelRow>
        {reminderPlaces.map((place) => (
          <PanelButton
            key={place.id}
            label={`Arrive at ${place.name}`}
            onPress={() => emitArrival(place)}
          />
        ))}
        <PanelButton label="Run the background task" onPress={() => backgroundTask.run()} />
      </PanelRow>
      <PanelText>{delivered.length === 0 ? "No notifications." : "Tap a notification:"}</PanelText>
      {delivered.map((notification) => (
        <PanelButton
          key={notification.id}
          label={notification.body}
          isSelected
          onPress={() => emitTap(notification)}
        />
      ))}
    </PanelSection>
  );
}
