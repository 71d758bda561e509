import { createURL } from "expo-linking";
import { createWidget } from "expo-widgets";

import { themeColors } from "../../theme/colors";
import { TodayWidget } from "../../widgets/TodayWidget";
import type { Widget } from "../widget";

export function createIosWidget(): Widget {
  // The name must equal the widget's `name` in app.config.ts.
  const widget = createWidget("TodayWidget", TodayWidget);
  return {
    setTimeline(entries) {
      widget.updateTimeline(
        entries.map(({ timestamp, values }) => ({
          date: new Date(timestamp),
          props: { values, themeColors, url: createURL("/") },
        })),
      );
    },
  };
}
