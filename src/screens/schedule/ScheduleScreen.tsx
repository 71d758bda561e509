import CalendarClock from "lucide-react-native/icons/calendar-clock";
import CirclePause from "lucide-react-native/icons/circle-pause";

import { EmptyState, Screen } from "../../components/ui";
import { useProfile } from "../../store/ledgerHooks";
import { useServices } from "../../store/ServicesContext";
import { useAllowances } from "../../store/useAllowances";
import { useSubscriptionGate } from "../../store/useSubscriptionGate";
import { OutboxBanners } from "./OutboxBanners";
import { ScheduleEditor } from "./ScheduleEditor";

export function ScheduleScreen() {
  const { reportDelivery } = useServices();
  const { canSchedule } = useAllowances();
  const { reportSchedule } = useProfile();
  const runWhenSubscribed = useSubscriptionGate();
  if (canSchedule) return <ScheduleEditor />;

  const subscribe = () => runWhenSubscribed("schedule", () => reportDelivery.sendDueReports());
  return (
    <Screen largeTitle="Report schedule">
      <OutboxBanners />
      {reportSchedule?.enabled ? (
        <EmptyState
          icon={CirclePause}
          tone="warning"
          title="Your schedule is paused"
          message={`Your ${reportSchedule.frequency} reports start again when you renew. Any you missed go out in one email.`}
          action={{ label: "Renew", onPress: subscribe }}
        />
      ) : (
        <EmptyState
          icon={CalendarClock}
          title="Reports that send themselves"
          message="Email a summary and a CSV to your accountant every week, month or year. Included in the subscription."
          action={{ label: "See the subscription", onPress: subscribe }}
        />
      )}
    </Screen>
  );
}
