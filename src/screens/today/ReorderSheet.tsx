import ArrowDown from "lucide-react-native/icons/arrow-down";
import ArrowUp from "lucide-react-native/icons/arrow-up";
import { View } from "react-native";
import Animated, { LinearTransition } from "react-native-reanimated";

import { Button, IconButton, ListRow, Sheet } from "../../components/ui";
import { useSaveAction } from "../../components/useSaveAction";
import { getArrivalMinute } from "../../domain/day";
import { formatTime } from "../../domain/format";
import type { Stop } from "../../domain/records/month";
import { useAdapters } from "../../platform/AdaptersContext";
import { useServices } from "../../store/ServicesContext";

const ROW_TRANSITION = LinearTransition.duration(180);

interface ReorderSheetProps {
  isOpen: boolean;
  stops: Stop[];
  onClose: () => void;
}

export function ReorderSheet({ isOpen, stops, onClose }: ReorderSheetProps) {
  const services = useServices();
  const { haptics } = useAdapters();
  const runSaveAction = useSaveAction();

  function moveStop(stop: Stop, targetIndex: number) {
    haptics.playFeedback("selection");
    void runSaveAction(() => services.stops.move(stop, targetIndex));
  }

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title="Reorder stops"
      message="The times stay in order, and the miles are recalculated."
    >
      <View className="gap-2">
        {stops.map((stop, index) => (
          <Animated.View key={stop.id} layout={ROW_TRANSITION}>
            <ListRow
              title={stop.label}
              subtitle={formatTime(getArrivalMinute(stop))}
              className="py-2 pr-2"
              accessory={
                <View className="flex-row gap-2">
                  <IconButton
                    icon={ArrowUp}
                    label={`Move ${stop.label} up`}
                    isDisabled={index === 0}
                    onPress={() => moveStop(stop, index - 1)}
                  />
                  <IconButton
                    icon={ArrowDown}
                    label={`Move ${stop.label} down`}
                    isDisabled={index === stops.length - 1}
                    onPress={() => moveStop(stop, index + 1)}
                  />
                </View>
              }
            />
          </Animated.View>
        ))}
      </View>
      <Button label="Done" onPress={onClose} />
    </Sheet>
  );
}
