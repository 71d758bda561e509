import Bell from "lucide-react-native/icons/bell";
import { useState } from "react";
import { View } from "react-native";
import { useStore } from "zustand";

import { Badge, Icon, Switch, Text } from "../../components/ui";
import { useSaveAction } from "../../components/useSaveAction";
import type { Place } from "../../domain/profile";
import { useServices } from "../../store/ServicesContext";
import { useAllowances } from "../../store/useAllowances";
import { useSubscriptionGate } from "../../store/useSubscriptionGate";

export function ReminderToggle({ place }: { place: Place }) {
  const { reminders } = useServices();
  const { canUseReminders } = useAllowances();
  const isPermitted = useStore(reminders.store, (state) => state.missingPermission === null);
  const runWhenSubscribed = useSubscriptionGate();
  const runSaveAction = useSaveAction();
  /** The position that the user chose, shown while the permission prompts and the write run. */
  const [pendingValue, setPendingValue] = useState<boolean | null>(null);

  async function setReminder(isOn: boolean) {
    setPendingValue(isOn);
    await runSaveAction(() => reminders.setReminder(place.id, isOn));
    setPendingValue(null);
  }

  return (
    <View className="flex-row items-center gap-2">
      <Icon icon={Bell} tone={place.reminderOn ? "accent" : "secondary"} size={16} />
      <View className="flex-1 flex-row flex-wrap items-center gap-x-2 gap-y-1 py-2">
        <Text tone="secondary">Arrival reminder</Text>
        {place.reminderOn && !(canUseReminders && isPermitted) && (
          <Badge label="Paused" tone="warning" />
        )}
      </View>
      <Switch
        label={`Arrival reminder for ${place.name}`}
        isOn={pendingValue ?? place.reminderOn}
        onChange={(isOn) =>
          isOn ? runWhenSubscribed("reminders", () => setReminder(true)) : setReminder(false)
        }
      />
    </View>
  );
}
