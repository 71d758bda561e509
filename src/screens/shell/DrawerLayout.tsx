import { Drawer } from "expo-router/drawer";

import { useThemeColors } from "../../theme/useThemeColors";
import { DrawerMenu } from "./DrawerMenu";
import { useNotificationTaps } from "./useNotificationTaps";

export function DrawerLayout() {
  const colors = useThemeColors();
  useNotificationTaps();
  return (
    <Drawer
      drawerContent={({ navigation }) => <DrawerMenu onClose={() => navigation.closeDrawer()} />}
      screenOptions={{
        headerShown: false,
        drawerType: "front",
        overlayColor: `${colors.scrim}99`,
        drawerStyle: { width: 288, backgroundColor: colors.card },
      }}
    />
  );
}
