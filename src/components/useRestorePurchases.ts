import { useState } from "react";

import type { RestoreOutcome } from "../services/subscription/SubscriptionService";
import { useServices } from "../store/ServicesContext";
import { showToast } from "./ui";
import type { ToastOptions } from "./ui/toastStore";

const TOASTS: Record<Exclude<RestoreOutcome, "cancelled">, ToastOptions> = {
  subscribed: { tone: "success", message: "Your subscription is restored." },
  notFound: { message: "This Apple Account has no active subscription to restore." },
  unreachable: {
    tone: "error",
    message: "Couldn’t reach the App Store. Check your connection and try again.",
  },
  refused: {
    tone: "error",
    message: "The App Store couldn’t confirm your purchases. Check your Apple Account.",
  },
};

/** `restorePurchases` asks the store and shows the outcome in a toast. */
export function useRestorePurchases() {
  const { subscription } = useServices();
  const [isRestoring, setIsRestoring] = useState(false);

  async function restorePurchases(): Promise<void> {
    setIsRestoring(true);
    const outcome = await subscription.restore().finally(() => setIsRestoring(false));
    if (outcome !== "cancelled") showToast(TOASTS[outcome]);
  }
  return { isRestoring, restorePurchases };
}
