import { extendTailwindMerge } from "tailwind-merge";

import { radii, typeRamp } from "../../theme/metrics";

/** Joins class names; where two set the same property, the later one applies. */
export const mergeClassNames = extendTailwindMerge({
  extend: {
    theme: { borderRadius: Object.keys(radii) },
    classGroups: { "font-size": [{ text: Object.keys(typeRamp) }] },
  },
});
