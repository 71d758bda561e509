import { router, useFocusEffect } from "expo-router";
import { useCallback, type ReactNode } from "react";

import { useLedger } from "../../store/ledgerHooks";

/** Wraps each stack screen. Only Onboarding renders while the log has no vehicle, and only then. */
export function OnboardingGate({
  routeName,
  children,
}: {
  routeName: string;
  children: ReactNode;
}) {
  const hasVehicle = useLedger((state) => state.profile.vehicles.length > 0);
  const isAllowed = hasVehicle !== (routeName === "onboarding");

  useFocusEffect(
    useCallback(() => {
      if (isAllowed) return;
      if (hasVehicle) router.dismissTo("/");
      else router.replace("/onboarding");
    }, [isAllowed, hasVehicle]),
  );

  return isAllowed ? children : null;
}
