import { router, useIsFocused } from "expo-router";
import { useEffect } from "react";
import { View } from "react-native";

import { Button, navigateBack, Screen, showToast, Text } from "../../components/ui";
import { useRestorePurchases } from "../../components/useRestorePurchases";
import { useServices } from "../../store/ServicesContext";
import { useSubscription } from "../../store/useSubscription";
import { useGatedAction } from "../../store/useSubscriptionGate";
import { FeatureList } from "./FeatureList";
import { PurchaseFooter } from "./PurchaseFooter";
import { formatRenewalTerms, getHeadline } from "./subscriptionText";
import { useProduct } from "./useProduct";

export function SubscriptionScreen() {
  const { subscription, adapters } = useServices();
  const state = useSubscription();
  const gatedAction = useGatedAction();
  const isFocused = useIsFocused();
  const { result, reloadProduct } = useProduct();
  const { isRestoring, restorePurchases } = useRestorePurchases();
  const { isSubscriber } = state.allowances;
  const headline = getHeadline(state, adapters.clock, gatedAction?.feature);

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
      <View className="gap-1">
        <Text
          role="heading"
          variant="title"
          tone={state.status === "grace" ? "warning" : "primary"}
        >
          {headline.title}
        </Text>
        <Text tone="secondary">{headline.message}</Text>
      </View>
      <FeatureList requestedFeature={gatedAction?.feature} />
      <View className="-my-2 flex-row flex-wrap justify-center">
        <Button
          label="Restore purchases"
          variant="ghost"
          size="medium"
          className="px-2"
          isLoading={isRestoring}
          onPress={restorePurchases}
        />
        <Button
          label="Privacy"
          variant="ghost"
          size="medium"
          className="px-2"
          onPress={() => router.push("/settings/privacy")}
        />
        <Button
          label="Terms"
          variant="ghost"
          size="medium"
          className="px-2"
          onPress={() => router.push("/settings/terms")}
        />
      </View>
      {!isSubscriber && result?.status === "ok" && (
        <Text variant="caption" tone="secondary" className="text-center">
          {formatRenewalTerms(result.product)}
        </Text>
      )}
    </Screen>
  );
}
