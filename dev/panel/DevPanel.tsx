import { useState } from "react";
import { Modal, Pressable, ScrollView, Text, View } from "react-native";

import type { DevSession } from "../DevSession";
import { PanelButton } from "./PanelControls";
import { panelSections } from "./panelSections";

export function DevPanel({ session }: { session: DevSession }) {
  const [isOpen, setIsOpen] = useState(false);
  const closePanel = () => setIsOpen(false);

  return (
    <>
      {/* Narrower than the screens' margin, so that it covers no control. */}
      <Pressable
        role="button"
        aria-label="Open dev panel"
        onPress={() => setIsOpen(true)}
        className="absolute right-0 top-1/3 h-16 w-3.5 items-center justify-center"
      >
        <View className="h-10 w-1 rounded-full bg-line-strong" />
      </Pressable>
      <Modal
        aria-label="Dev panel"
        visible={isOpen}
        presentationStyle="pageSheet"
        animationType="slide"
        onRequestClose={closePanel}
      >
        <View className="flex-1 bg-canvas">
          <View className="flex-row items-center justify-between p-4">
            <Text role="heading" className="text-[20px] font-bold text-primary">
              Dev panel
            </Text>
            <PanelButton label="Close" onPress={closePanel} />
          </View>
          <ScrollView contentContainerClassName="gap-6 px-4 pb-16">
            {Object.entries(panelSections).map(([name, Section]) => (
              <Section key={name} {...session} />
            ))}
          </ScrollView>
        </View>
      </Modal>
    </>
  );
}
