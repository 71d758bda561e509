import BellOff from "lucide-react-native/icons/bell-off";
import { useStore } from "zustand";

import { Banner } from "../../components/ui";
import type { MissingPermission } from "../../services/reminders/ReminderService";
import { useProfile } from "../../store/ledgerHooks";
import { useServices } from "../../store/ServicesContext";
import { useAllowances } from "../../store/useAllowances";
import { useSubscriptionGate } from "../../store/useSubscriptionGate";

const PERMISSION_TEXTS: Record<MissingPermission, { title: string; message: string }> = {
  location: {
    title: "Reminders need your location",
    message: "Set Location to Always. It’s only used to notice when you reach a saved place.",
  },
  preciseLocation: {
    title: "Reminders need Precise Location",
    message: "Turn on Precise Location, or your iPhone can’t tell when you arrive.",
  },
  notifications: {
    title: "Reminders need notifications",
    message: "Allow notifications, so that you see a reminder when you arrive.",
  },
};

/** Says why a reminder was refused, or why the reminders that are on do not work. */
export function ReminderBanner({ className }: { className?: string }) {
  const { adapters, reminders } = useServices();
  const { missingPermission, wasRefused } = useStore(reminders.store);
  const hasReminder = useProfile().places.some((place) => place.reminderOn);
  const { canUseReminders } = useAllowances();
  const runWhenSubscribed = useSubscriptionGate();

  if (hasReminder && !canUseReminders) {
    return (
      <Banner
        tone="warning"
        icon={BellOff}
        title="Reminders are paused"
        message="They start again when you renew your subscription."
        action={{
          label: "Renew",
          onPress: () => runWhenSubscribed("reminders", () => reminders.refresh()),
        }}
        className={className}
      />
    );
  }
  if (missingPermission === null || !(hasReminder || wasRefused)) return null;

  // A reminder can sync to an iPhone that was never asked. Settings lists a permission only after its prompt.
  const canPrompt = !wasRefused && missingPermission !== "preciseLocation";
  return (
    <Banner
      tone="warning"
      icon={BellOff}
      {...PERMISSION_TEXTS[missingPermission]}
      action={{ label: "Open Settings", onPress: () => adapters.links.openSystemSettings() }}
      secondaryAction={
        canPrompt ? { label: "Allow", onPress: () => reminders.requestPermissions() } : undefined
      }
      onDismiss={hasReminder ? undefined : () => reminders.dismissRefusal()}
      className={className}
    />
  );
}
