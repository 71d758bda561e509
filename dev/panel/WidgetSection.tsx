import { useStore } from "zustand";

import { useThemeScheme } from "../../src/theme/useThemeColors";
import type { DevSession } from "../DevSession";
import { WidgetPreview } from "../widget/WidgetPreview";
import { PanelSection } from "./PanelControls";

export function WidgetSection({ adapters: { widget } }: DevSession) {
  const values = useStore(widget.store, () => widget.getValues());
  const colorScheme = useThemeScheme();
  return (
    <PanelSection title="Widget">
      <WidgetPreview values={values} widgetFamily="systemSmall" colorScheme={colorScheme} />
      <WidgetPreview values={values} widgetFamily="systemMedium" colorScheme={colorScheme} />
    </PanelSection>
  );
}
