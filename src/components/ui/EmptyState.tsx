import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";
import { View } from "react-native";

import type { Action } from "./action";
import { Button } from "./Button";
import { Icon } from "./Icon";
import { mergeClassNames } from "./mergeClassNames";
import { Text } from "./Text";
import { tintVariants, type TintTone } from "./tintVariants";

interface EmptyStateProps {
  icon: LucideIcon;
  title: string;
  message?: string;
  tone?: TintTone;
  action?: Action;
  children?: ReactNode;
  className?: string;
}

/** Fills the free space of a screen that is empty, locked or failed. */
export function EmptyState({
  icon,
  title,
  message,
  tone = "accent",
  action,
  children,
  className,
}: EmptyStateProps) {
  return (
    <View
      className={mergeClassNames("grow items-center justify-center gap-2 px-4 py-3", className)}
    >
      <View
        className={mergeClassNames(
          "mb-2 h-16 w-16 items-center justify-center rounded-sheet",
          tintVariants({ tone }),
        )}
      >
        <Icon icon={icon} tone={tone} size={28} />
      </View>
      <Text role="heading" variant="heading" className="text-center">
        {title}
      </Text>
      {!!message && (
        <Text tone="secondary" className="max-w-80 text-center">
          {message}
        </Text>
      )}
      {action && <Button size="pill" className="mt-3 px-6" {...action} />}
      {children}
    </View>
  );
}
