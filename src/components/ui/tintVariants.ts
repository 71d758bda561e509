import { cva, type VariantProps } from "class-variance-authority";

/** The background on which text of each tone keeps its contrast. */
export const tintVariants = cva("", {
  variants: {
    tone: {
      secondary: "bg-raised",
      accent: "bg-accent-tint",
      personal: "bg-personal-tint",
      warning: "bg-warning-tint",
      error: "bg-error-tint",
    },
  },
});

export type TintTone = NonNullable<VariantProps<typeof tintVariants>["tone"]>;
