import { memo } from "react";
import Svg, { Path } from "react-native-svg";

import { useThemeColors } from "../theme/useThemeColors";
import { createThumbnailPaths } from "./routeMap/createThumbnailPaths";

interface RouteThumbnailProps {
  routes: readonly { polyline: string; tag: "business" | "personal" }[];
  width?: number;
  height?: number;
}

const STROKE_WIDTH = 2;

/** A decorative outline of a day's routes. Memoize `routes`: each change decodes the polylines. */
export const RouteThumbnail = memo(function RouteThumbnail({
  routes,
  width = 60,
  height = 40,
}: RouteThumbnailProps) {
  const colors = useThemeColors();
  const polylines = routes.map((route) => route.polyline);
  const paths = createThumbnailPaths(polylines, { width, height, padding: STROKE_WIDTH });

  return (
    <Svg width={width} height={height} aria-hidden>
      {(["personal", "business"] as const).map((tag) => (
        <Path
          key={tag}
          d={paths.filter((_, index) => routes[index]?.tag === tag).join("")}
          fill="none"
          stroke={tag === "business" ? colors.accent : colors.personal}
          strokeWidth={STROKE_WIDTH}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      ))}
    </Svg>
  );
});
