import { router } from "expo-router";
import RotateCcw from "lucide-react-native/icons/rotate-ccw";
import Sparkles from "lucide-react-native/icons/sparkles";

import { ListRow, RowGroup, SectionHeader, Spinner } from "../../components/ui";
import { useRestorePurchases } from "../../components/useRestorePurchases";
import type { SubscriptionStatus } from "../../domain/entitlement";
import { useSubscription } from "../../store/useSubscription";

const STATUS_LABELS: Record<SubscriptionStatus, string> = {
  free: "Free",
  trial: "Free trial",
  subscriber: "Yearly",
  grace: "Payment due",
  lapsed: "Ended",
};

export function SubscriptionSection() {
  const { status } = useSubscription();
  const { isRestoring, restorePurchases } = useRestorePurchases();
  return (
    <>
      <SectionHeader title="Subscription" />
      <RowGroup>
        <ListRow
          variant="plain"
          icon={Sparkles}
          title="Your plan"
          value={STATUS_LABELS[status]}
          onPress={() => router.push("/subscription")}
        />
        <ListRow
          variant="plain"
          icon={RotateCcw}
          title="Restore purchases"
          accessory={isRestoring ? <Spinner label="Restoring" /> : null}
          isDisabled={isRestoring}
          onPress={restorePurchases}
        />
      </RowGroup>
    </>
  );
}
