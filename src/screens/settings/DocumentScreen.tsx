import type { ReactNode } from "react";
import { View } from "react-native";

import { Screen, Text } from "../../components/ui";

export interface DocumentSection {
  heading: string;
  body: string;
}

interface DocumentScreenProps {
  title: string;
  sections: DocumentSection[];
  children?: ReactNode;
}

export function DocumentScreen({ title, sections, children }: DocumentScreenProps) {
  return (
    <Screen title={title} contentClassName="gap-5">
      {sections.map(({ heading, body }) => (
        <View key={heading} className="gap-1">
          <Text role="heading" variant="heading">
            {heading}
          </Text>
          <Text tone="secondary" selectable>
            {body}
          </Text>
        </View>
      ))}
      {children}
    </Screen>
  );
}
