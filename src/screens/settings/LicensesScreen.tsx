import { useState } from "react";
import { FlatList } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Divider, ListRow, Screen, Sheet, Text } from "../../components/ui";
import { SCREEN_MARGIN } from "../../theme/metrics";
import licenses from "./licenses.json";

type LicensedPackage = (typeof licenses.packages)[number];

/** `npm run licenses` writes licenses.json. */
export function LicensesScreen() {
  const insets = useSafeAreaInsets();
  const [openPackage, setOpenPackage] = useState<LicensedPackage | null>(null);
  return (
    <Screen title="Open-source licenses" isScrollable={false}>
      <FlatList
        data={licenses.packages}
        keyExtractor={({ name }) => name}
        initialNumToRender={16}
        contentContainerStyle={{
          paddingHorizontal: SCREEN_MARGIN,
          paddingBottom: insets.bottom + SCREEN_MARGIN,
        }}
        ItemSeparatorComponent={() => <Divider />}
        renderItem={({ item }) => (
          <ListRow
            variant="plain"
            title={item.name}
            subtitle={item.license}
            onPress={() => setOpenPackage(item)}
          />
        )}
      />
      {openPackage && (
        <Sheet
          isOpen
          title={openPackage.name}
          message={openPackage.copyright}
          onClose={() => setOpenPackage(null)}
        >
          <Text variant="caption" tone="secondary" selectable>
            {licenses.texts[openPackage.textIndex]}
          </Text>
        </Sheet>
      )}
    </Screen>
  );
}
