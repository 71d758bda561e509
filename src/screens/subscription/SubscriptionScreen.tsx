import { router, useIsFocused } from "expo-router";
import BadgeCheck from "lucide-react-native/icons/badge-check";
import CalendarX from "lucide-react-native/icons/calendar-x";
import CreditCard from "lucide-react-native/icons/credit-card";
import Sparkles from "lucide-react-native/icons/sparkles";
import { useEffect } from "react";
import { View } from "react-native";

import { Button, EmptyState, navigateBack, Screen, showToast, Text } from "../../components/ui";
import { useRestorePurchases } from "../../components/useRestorePurchases";
import { useServices } from "../../store/ServicesContext";
import { useSubscription } from "../../store/useSubscription";
import { useGatedAction } from "../../store/useSubscriptionGate";
import { FeatureList } from "./FeatureList";
import { PurchaseFooter } from "./PurchaseFooter";
import { formatRenewalTerms, getHeadline } from "./subscriptionText";
import { useProduct } from "./useProduct";

const STATUS_ICONS = {
  free: { icon: Sparkles, tone: "accent" },
  trial: { icon: BadgeCheck, tone: "accent" },
  subscriber: { icon: BadgeCheck, tone: "accent" },
  grace: { icon: CreditCard, tone: "warning" },
  lapsed: { icon: CalendarX, tone: "warning" },
} as const;

export function SubscriptionScreen() {
  const { subscription, adapters } = useServices();
  const state = useSubscription();
  const gatedAction = useGatedAction();
  const isFocused = useIsFocused();
  const { result, reloadProduct } = useProduct();
  const { isRestoring, restorePurchases } = useRestorePurchases();
  const { isSubscriber } = state.allowances;

  // A purchase, a restore and a late approval all continue the action that opened this screen.
  useEffect(() => {
    if (!gatedAction || !isSubscriber || !isFocused) return;
    navigateBack();
    gatedAction.action();
  }, [gatedAction, isSubscriber, isFocused]);

  async function manageSubscription() {
    if ((await subscription.manage()) === "ok") return;
    showToast({
      tone: "error",
      message:
        "Couldn’t open the App Store. Find Subscriptions under your name in iPhone Settings.",
    });
  }

  return (
    <Screen
      title="Subscription"
      backButton="close"
      contentClassName="gap-3"
      footer={
        isSubscriber ? (
          <Button label="Manage subscription" onPress={manageSubscription} />
        ) : (
          <PurchaseFooter result={result} onRetry={reloadProduct} />
        )
      }
    >
      <EmptyState
        className="grow-0 gap-1 px-0 pb-1 pt-0"
        {...STATUS_ICONS[state.status]}
        {...getHeadline(state, adapters.clock, gatedAction?.feature)}
      />
      <FeatureList requestedFeature={gatedAction?.feature} />
      {!isSubscriber && result?.status === "ok" && (
        <Text variant="caption" tone="secondary" className="text-center">
          {formatRenewalTerms(result.product)}
        </Text>
      )}
      <View className="-mt-2 flex-row flex-wrap justify-center">
        <Button
          label="Restore purchases"
          variant="ghost"
          size="medium"
          isLoading={isRestoring}
          onPress={restorePurchases}
        />
        <Button
          label="Privacy"
          variant="ghost"
          size="medium"
          onPress={() => router.push("/settings/privacy")}
        />
        <Button
          label="Terms"
          variant="ghost"
          size="medium"
          onPress={() => router.push("/settings/terms")}
        />
      </View>
    </Screen>
  );
}
