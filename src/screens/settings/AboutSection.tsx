import { router } from "expo-router";
import FileText from "lucide-react-native/icons/file-text";
import MapIcon from "lucide-react-native/icons/map";
import Scale from "lucide-react-native/icons/scale";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import SquareArrowOutUpRight from "lucide-react-native/icons/square-arrow-out-up-right";

import { Icon, ListRow, RowGroup, SectionHeader } from "../../components/ui";
import { useAdapters } from "../../platform/AdaptersContext";

const OPENSTREETMAP_COPYRIGHT_URL = "https://www.openstreetmap.org/copyright";

const PAGES = [
  { title: "Privacy", icon: ShieldCheck, href: "/settings/privacy" },
  { title: "Terms", icon: FileText, href: "/settings/terms" },
  { title: "Open-source licenses", icon: Scale, href: "/settings/licenses" },
];

export function AboutSection() {
  const { links } = useAdapters();
  return (
    <>
      <SectionHeader title="About" />
      <RowGroup>
        {PAGES.map(({ href, ...page }) => (
          <ListRow key={href} variant="plain" {...page} onPress={() => router.push(href)} />
        ))}
        <ListRow
          role="link"
          variant="plain"
          icon={MapIcon}
          title="Map data"
          subtitle="© OpenStreetMap contributors"
          accessory={<Icon icon={SquareArrowOutUpRight} tone="secondary" size={16} />}
          onPress={() => links.openUrl(OPENSTREETMAP_COPYRIGHT_URL)}
        />
      </RowGroup>
    </>
  );
}
