import { Button } from "../../components/ui";
import { useAdapters } from "../../platform/AdaptersContext";
import { DocumentScreen, type DocumentSection } from "./DocumentScreen";

const APPLE_STANDARD_EULA_URL = "https://www.apple.com/legal/internet-services/itunes/dev/stdeula/";

const SECTIONS: DocumentSection[] = [
  {
    heading: "Not tax advice",
    body: "Mileage Ledger keeps the record that you enter. Distances come from map data and can differ from the road you took, so check them. You’re responsible for what you claim; ask a tax professional what’s deductible for you.",
  },
  {
    heading: "The subscription",
    body: "It lasts a year and is charged to your Apple Account at the price shown before you buy. It renews each year unless you cancel at least 24 hours before the year ends. You can cancel in your Apple Account’s subscriptions, and Apple handles refunds.",
  },
  {
    heading: "The free trial",
    body: "New subscribers can try it free. The trial becomes a paid year unless you cancel at least 24 hours before it ends.",
  },
  {
    heading: "If your subscription ends",
    body: "You keep your whole log and all your places, and you can go on logging with one vehicle. Extra vehicles become read-only, and reminders and scheduled reports pause. A backup file is always free.",
  },
  {
    heading: "License",
    body: "The app is licensed to you under Apple’s standard end user license agreement.",
  },
];

export function TermsScreen() {
  const { links } = useAdapters();
  return (
    <DocumentScreen title="Terms" sections={SECTIONS}>
      <Button
        role="link"
        label="Read Apple’s license agreement"
        variant="secondary"
        size="medium"
        onPress={() => links.openUrl(APPLE_STANDARD_EULA_URL)}
      />
    </DocumentScreen>
  );
}
