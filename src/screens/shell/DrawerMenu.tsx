import { router } from "expo-router";
import { useDrawerStatus } from "expo-router/drawer";
import CalendarClock from "lucide-react-native/icons/calendar-clock";
import CalendarDays from "lucide-react-native/icons/calendar-days";
import Car from "lucide-react-native/icons/car";
import ChartColumn from "lucide-react-native/icons/chart-column";
import MapPin from "lucide-react-native/icons/map-pin";
import Route from "lucide-react-native/icons/route";
import Settings from "lucide-react-native/icons/settings";
import Sparkles from "lucide-react-native/icons/sparkles";
import { Fragment } from "react";
import { Pressable, ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Divider, Icon, mergeClassNames, Text } from "../../components/ui";

const MENU_SECTIONS = [
  [
    { label: "Today", icon: Route, href: "/" },
    { label: "Days", icon: CalendarDays, href: "/days" },
    { label: "Reports", icon: ChartColumn, href: "/reports" },
  ],
  [
    { label: "Places", icon: MapPin, href: "/places" },
    { label: "Vehicles", icon: Car, href: "/vehicles" },
    { label: "Report schedule", icon: CalendarClock, href: "/schedule" },
  ],
  [
    { label: "Subscription", icon: Sparkles, href: "/subscription" },
    { label: "Settings", icon: Settings, href: "/settings" },
  ],
];

/** Today is the drawer's only screen. Every other entry is pushed over it. */
export function DrawerMenu({ onClose }: { onClose: () => void }) {
  const insets = useSafeAreaInsets();
  const isOpen = useDrawerStatus() === "open";

  function openEntry(href: string) {
    onClose();
    if (href !== "/") router.push(href);
  }

  return (
    <ScrollView
      aria-hidden={!isOpen}
      contentContainerStyle={{ paddingTop: insets.top + 8, paddingBottom: insets.bottom + 16 }}
    >
      <View className="flex-row items-center gap-3 px-5 pb-3 pt-1">
        <View className="h-10 w-10 items-center justify-center rounded-control bg-accent">
          <Icon icon={Route} tone="on-accent" size={22} />
        </View>
        <Text variant="heading" className="shrink">
          Mileage Ledger
        </Text>
      </View>
      {MENU_SECTIONS.map((entries, sectionIndex) => (
        <Fragment key={sectionIndex}>
          {sectionIndex > 0 && <Divider className="mx-5 my-2" />}
          {entries.map(({ label, icon, href }) => {
            const isCurrent = href === "/";
            return (
              <Pressable
                key={href}
                role="button"
                tabIndex={isOpen ? 0 : -1}
                onPress={() => openEntry(href)}
                className={mergeClassNames(
                  "mx-3 min-h-12 flex-row items-center gap-3.5 rounded-control px-4 py-2 active:opacity-60",
                  isCurrent && "bg-accent-tint",
                )}
              >
                <Icon icon={icon} tone={isCurrent ? "accent" : "secondary"} />
                <Text variant="headline" tone={isCurrent ? "accent" : "primary"} className="shrink">
                  {label}
                </Text>
              </Pressable>
            );
          })}
        </Fragment>
      ))}
    </ScrollView>
  );
}
