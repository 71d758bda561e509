import { Screen } from "../../components/ui";
import { AboutSection } from "./AboutSection";
import { RateSection } from "./RateSection";
import { SubscriptionSection } from "./SubscriptionSection";

/** Each section is a `SectionHeader` and its rows. */
export function SettingsScreen() {
  return (
    <Screen largeTitle="Settings">
      <RateSection />
      <SubscriptionSection />
      <AboutSection />
    </Screen>
  );
}
