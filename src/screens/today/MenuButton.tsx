import { useNavigation } from "expo-router";
import type { DrawerNavigationProp } from "expo-router/drawer";
import Menu from "lucide-react-native/icons/menu";

import { IconButton } from "../../components/ui";

export function MenuButton() {
  const navigation = useNavigation<DrawerNavigationProp<Record<string, undefined>>>();
  return <IconButton icon={Menu} label="Menu" onPress={() => navigation.openDrawer()} />;
}
