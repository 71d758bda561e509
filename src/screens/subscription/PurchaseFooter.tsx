import Hourglass from "lucide-react-native/icons/hourglass";
import { useState } from "react";
import { View } from "react-native";

import { Banner, Button, showToast, Text } from "../../components/ui";
import type { ToastOptions } from "../../components/ui/toastStore";
import type { ProductResult } from "../../platform/billing";
import type { PurchaseOutcome } from "../../services/subscription/SubscriptionService";
import { useServices } from "../../store/ServicesContext";
import { useSubscription } from "../../store/useSubscription";

const TOASTS: Record<Exclude<PurchaseOutcome, "pending">, ToastOptions> = {
  subscribed: { tone: "success", message: "Thank you! Everything is unlocked." },
  cancelled: { message: "Purchase canceled. You weren’t charged." },
  notFound: {
    tone: "error",
    message: "The App Store hasn’t confirmed the purchase yet. Try Restore purchases.",
  },
  unreachable: {
    tone: "error",
    message: "Couldn’t reach the App Store. Check your connection and try again.",
  },
  refused: {
    tone: "error",
    message: "The App Store declined the purchase. Check your payment method and Screen Time.",
  },
};

const PRODUCT_FAILURES = {
  unreachable: {
    title: "Couldn’t reach the App Store",
    message: "Check your connection. You can keep logging in the meantime.",
  },
  refused: {
    title: "The subscription isn’t available",
    message: "The App Store doesn’t offer it to this Apple Account right now.",
  },
};

interface PurchaseFooterProps {
  /** Null while the product loads. */
  result: ProductResult | null;
  onRetry: () => void;
}

export function PurchaseFooter({ result, onRetry }: PurchaseFooterProps) {
  const { subscription, adapters } = useServices();
  const { isPurchasePending } = useSubscription();
  const [isPurchasing, setIsPurchasing] = useState(false);

  async function purchaseSubscription() {
    setIsPurchasing(true);
    const outcome = await subscription.purchase().finally(() => setIsPurchasing(false));
    if (outcome === "subscribed") adapters.haptics.playFeedback("success");
    if (outcome !== "pending") showToast(TOASTS[outcome]);
  }

  if (result === null) return <Button label="Getting the price…" variant="secondary" isLoading />;
  if (result.status !== "ok") {
    return (
      <>
        <Banner tone="warning" {...PRODUCT_FAILURES[result.status]} />
        <Button label="Try again" onPress={onRetry} />
      </>
    );
  }

  const { displayPrice, trialDayCount } = result.product;
  return (
    <>
      {isPurchasePending && (
        <Banner
          icon={Hourglass}
          title="Waiting for approval"
          message="Everything unlocks as soon as the App Store confirms the purchase."
        />
      )}
      <View accessible className="items-center">
        <Text variant="total" isTabular={false} className="text-center">
          {displayPrice} a year
        </Text>
        <Text
          variant="caption"
          tone="secondary"
          maxFontSizeMultiplier={1.5}
          className="text-center"
        >
          {trialDayCount ? `${trialDayCount} days free. ` : ""}Renews until you cancel.
        </Text>
      </View>
      <Button
        label={trialDayCount ? `Start ${trialDayCount}-day free trial` : "Subscribe"}
        isLoading={isPurchasing}
        onPress={purchaseSubscription}
      />
    </>
  );
}
