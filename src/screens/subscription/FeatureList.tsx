import type { LucideIcon } from "lucide-react-native";
import BellRing from "lucide-react-native/icons/bell-ring";
import Car from "lucide-react-native/icons/car";
import EyeOff from "lucide-react-native/icons/eye-off";
import FileSpreadsheet from "lucide-react-native/icons/file-spreadsheet";
import Mail from "lucide-react-native/icons/mail";
import MapPin from "lucide-react-native/icons/map-pin";
import { View } from "react-native";

import { Card, Icon, Text } from "../../components/ui";
import type { PaidFeature } from "../../store/useSubscriptionGate";

interface FeatureRow {
  icon: LucideIcon;
  title: string;
  detail: string;
  features: PaidFeature[];
}

const FEATURE_ROWS: FeatureRow[] = [
  {
    icon: BellRing,
    title: "Arrival reminders",
    detail: "Add the stop with one tap",
    features: ["reminders"],
  },
  {
    icon: Mail,
    title: "Reports by email",
    detail: "Weekly, monthly, yearly or right now",
    features: ["schedule", "email"],
  },
  {
    icon: FileSpreadsheet,
    title: "CSV and PDF export",
    detail: "Ready for your accountant",
    features: ["export", "pdf"],
  },
  {
    icon: MapPin,
    title: "Unlimited saved places",
    detail: "Every client, site and store",
    features: ["places"],
  },
  { icon: Car, title: "Multiple vehicles", detail: "A log for each one", features: ["vehicles"] },
  { icon: EyeOff, title: "No ads", detail: "Just your log", features: [] },
];

/** The row of `requestedFeature` comes first. */
export function FeatureList({ requestedFeature }: { requestedFeature?: PaidFeature }) {
  const isRequested = (row: FeatureRow) => row.features.some((name) => name === requestedFeature);
  const rows = [
    ...FEATURE_ROWS.filter(isRequested),
    ...FEATURE_ROWS.filter((row) => !isRequested(row)),
  ];
  return (
    <Card className="gap-3.5">
      {rows.map((row) => (
        <View key={row.title} accessible className="flex-row items-center gap-3.5">
          <Icon icon={row.icon} tone="accent" size={22} />
          <View className="flex-1">
            <Text variant="headline" tone={isRequested(row) ? "accent" : "primary"}>
              {row.title}
            </Text>
            <Text variant="caption" tone="secondary">
              {row.detail}
            </Text>
          </View>
        </View>
      ))}
    </Card>
  );
}
