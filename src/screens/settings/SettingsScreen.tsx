import { Screen } from "../../components/ui";
import { AboutSection } from "./AboutSection";
import { BackupSection } from "./BackupSection";
import { DamageSection } from "./DamageSection";
import { DeleteSection } from "./DeleteSection";
import { ICloudSection } from "./ICloudSection";
import { RateSection } from "./RateSection";
import { SubscriptionSection } from "./SubscriptionSection";

/** Each section is a `SectionHeader` and its rows. */
export function SettingsScreen() {
  return (
    <Screen largeTitle="Settings">
      <DamageSection />
      <RateSection />
      <ICloudSection />
      <BackupSection />
      <SubscriptionSection />
      <AboutSection />
      <DeleteSection />
    </Screen>
  );
}
