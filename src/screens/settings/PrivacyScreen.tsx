import { DocumentScreen, type DocumentSection } from "./DocumentScreen";

/** Keep in step with docs/privacy.md. */
const SECTIONS: DocumentSection[] = [
  {
    heading: "Your log is yours",
    body: "There’s no account. Your log is stored on your iPhone and, when you’re signed in, in your own private iCloud. We can’t see it, and we collect no data about you.",
  },
  {
    heading: "Addresses and routes",
    body: "To find an address, the app sends our server what you type and the rough area of your last stop, to within about 7 miles. To get a route, it sends the two end points. Requests carry no name or identifier, and the server doesn’t store or log them. The map itself is built into the app.",
  },
  {
    heading: "Reports by email",
    body: "When you email a report, it passes through our server and its mail relay to the people you chose. Our server keeps neither the report nor their addresses.",
  },
  {
    heading: "Location",
    body: "The app never tracks your drives. If you turn on an arrival reminder, your iPhone tells the app when you reach that place. Your position stays on your iPhone.",
  },
  {
    heading: "Purchases and ads",
    body: "Apple handles payment, and the app only learns whether you’re subscribed. The only ad is for our own subscription. There are no analytics and no trackers.",
  },
  {
    heading: "Deleting your data",
    body: "“Delete all data” in Settings erases your log from this iPhone and from iCloud. Files and emails that you’ve already shared stay with whoever has them.",
  },
];

export function PrivacyScreen() {
  return <DocumentScreen title="Privacy" sections={SECTIONS} />;
}
