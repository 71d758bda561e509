import type { LucideIcon } from "lucide-react-native";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import Info from "lucide-react-native/icons/info";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import X from "lucide-react-native/icons/x";
import { Pressable, View } from "react-native";

import type { Action } from "./action";
import { Icon } from "./Icon";
import { IconButton } from "./IconButton";
import { mergeClassNames } from "./mergeClassNames";
import { Text } from "./Text";
import { tintVariants, type TintTone } from "./tintVariants";

const DEFAULT_ICONS: Partial<Record<TintTone, LucideIcon>> = {
  warning: TriangleAlert,
  error: CircleAlert,
};

interface BannerProps {
  title: string;
  message?: string;
  tone?: TintTone;
  icon?: LucideIcon;
  action?: Action;
  secondaryAction?: Action;
  onDismiss?: () => void;
  className?: string;
}

export function Banner({
  title,
  message,
  tone = "secondary",
  icon = DEFAULT_ICONS[tone] ?? Info,
  action,
  secondaryAction,
  onDismiss,
  className,
}: BannerProps) {
  const actions = [action, secondaryAction].filter((candidate) => candidate !== undefined);
  return (
    <View
      className={mergeClassNames(
        "flex-row gap-2.5 rounded-card p-3.5",
        tintVariants({ tone }),
        className,
      )}
    >
      <Icon icon={icon} tone={tone} size={18} />
      <View className="flex-1">
        <View accessible role={tone === "error" ? "alert" : undefined} className="gap-0.5">
          <Text variant="label">{title}</Text>
          {!!message && (
            <Text variant="caption" tone="secondary">
              {message}
            </Text>
          )}
        </View>
        {actions.length > 0 && (
          <View className="-mb-3 flex-row flex-wrap gap-x-5">
            {actions.map(({ label, onPress }) => (
              <Pressable
                key={label}
                role="button"
                onPress={onPress}
                className="min-h-11 min-w-11 max-w-full justify-center active:opacity-60"
              >
                <Text variant="label" tone={tone === "secondary" ? "accent" : tone}>
                  {label}
                </Text>
              </Pressable>
            ))}
          </View>
        )}
      </View>
      {onDismiss && (
        <IconButton
          icon={X}
          label="Dismiss"
          variant="plain"
          tone="secondary"
          className="-m-3"
          onPress={onDismiss}
        />
      )}
    </View>
  );
}
