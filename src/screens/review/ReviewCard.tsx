import type { LucideIcon } from "lucide-react-native";
import { View } from "react-native";

import { Button, Card, ListRow, type Action } from "../../components/ui";

interface ReviewCardProps {
  icon: LucideIcon;
  title: string;
  subtitle: string;
  actions: Action[];
  className?: string;
}

export function ReviewCard({ actions, className = "", ...rowProps }: ReviewCardProps) {
  return (
    <Card className={`mt-2 px-3 pb-3 pt-0.5 ${className}`}>
      <ListRow variant="plain" iconTone="warning" {...rowProps} />
      <View className="flex-row flex-wrap gap-2">
        {actions.map((action) => (
          <Button
            key={action.label}
            variant="secondary"
            size="medium"
            className="grow basis-28"
            accessibilityHint={rowProps.title}
            {...action}
          />
        ))}
      </View>
    </Card>
  );
}
