import { subscriptionAds } from "../../src/platform/ads";
import type { DevSession } from "../DevSession";
import { PanelChoice, PanelSection, PanelSwitch, PanelText } from "./PanelControls";

const STATES = [
  "free",
  "trial",
  "subscriber",
  "grace",
  "lapsed",
  "unreachable",
  "refusing",
] as const;
const PURCHASE_OUTCOMES = ["ok", "cancelled", "pending", "unreachable", "refused"] as const;

export function BillingSection({ adapters: { ads, billing } }: DevSession) {
  return (
    <PanelSection title="Entitlement">
      <PanelChoice
        options={STATES}
        initialValue={billing.state}
        onChange={(state) => billing.setState(state)}
      />
      <PanelText>Outcome of a purchase</PanelText>
      <PanelChoice
        options={PURCHASE_OUTCOMES}
        initialValue={billing.purchaseOutcome}
        onChange={(outcome) => billing.setPurchaseOutcome(outcome)}
      />
      <PanelSwitch
        label="Restore finds a purchase"
        initialValue={billing.hasRestorablePurchase}
        onChange={(isOn) => billing.setRestorablePurchase(isOn)}
      />
      <PanelSwitch
        label="Production ad banner"
        initialValue={ads.getAd("today") !== null}
        onChange={(isOn) => ads.setSource(isOn ? subscriptionAds : null)}
      />
    </PanelSection>
  );
}
