import Route from "lucide-react-native/icons/route";

import { EmptyState, Screen } from "../../components/ui";
import { MenuButton } from "./MenuButton";

export function TodayScreen() {
  return (
    <Screen largeTitle="Today" headerLeading={<MenuButton />}>
      <EmptyState icon={Route} title="Add your first stop of the day." />
    </Screen>
  );
}
