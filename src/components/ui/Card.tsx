import { cva } from "class-variance-authority";
import { Children, Fragment, isValidElement } from "react";
import { Pressable, View, type ViewProps } from "react-native";

import { mergeClassNames } from "./mergeClassNames";

export const cardVariants = cva("rounded-card border bg-card", {
  variants: { isSelected: { true: "border-accent", false: "border-line" } },
  defaultVariants: { isSelected: false },
});

export interface CardProps extends ViewProps {
  isSelected?: boolean;
  /** Makes the whole card one button. */
  onPress?: () => void;
}

export function Card({ isSelected, onPress, className, ...props }: CardProps) {
  const cardClassName = mergeClassNames(cardVariants({ isSelected }), "p-3.5", className);
  if (!onPress) return <View className={cardClassName} {...props} />;
  return (
    <Pressable
      role="button"
      onPress={onPress}
      className={mergeClassNames(cardClassName, "active:opacity-70")}
      {...props}
    />
  );
}

export function Divider({ className }: { className?: string }) {
  return <View className={mergeClassNames("h-px bg-line", className)} />;
}

/** One card around rows of the `plain` variant, with a divider between each two. */
export function RowGroup({ children, className, ...props }: Omit<CardProps, "onPress">) {
  return (
    <Card className={mergeClassNames("py-0", className)} {...props}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
    </Card>
  );
}
