import { useRef, useState } from "react";
import { Keyboard, type ScrollView } from "react-native";

import { DiscardGuard } from "../../components/DiscardGuard";
import { RecipientFields, useRecipientForm } from "../../components/RecipientFields";
import { Button, Screen, SectionHeader, showToast, SwitchRow, Text } from "../../components/ui";
import { useSaveAction } from "../../components/useSaveAction";
import { useProfile } from "../../store/ledgerHooks";
import { useServices } from "../../store/ServicesContext";
import { OutboxBanners } from "./OutboxBanners";
import { ScheduleStatus } from "./ScheduleStatus";
import { TimingFields, type Timing } from "./TimingFields";

type Settings = Timing & { enabled: boolean };

const DEFAULT_SETTINGS: Settings = {
  enabled: true,
  frequency: "monthly",
  weekday: 1,
  dayOfMonth: 1,
  hour: 8,
};

export function ScheduleEditor() {
  const { adapters, reportDelivery } = useServices();
  const { reportSchedule } = useProfile();
  const runSaveAction = useSaveAction();
  const scrollViewRef = useRef<ScrollView>(null);
  const recipientForm = useRecipientForm(reportSchedule?.recipients ?? []);
  // Only the edited fields, so that a change that arrives by sync shows in the others.
  const [edits, setEdits] = useState<Partial<Settings>>({});
  const [isSaving, setIsSaving] = useState(false);

  const savedSettings: Settings = reportSchedule ?? DEFAULT_SETTINGS;
  const settings = { ...savedSettings, ...edits };
  const isEdited =
    recipientForm.isEdited || JSON.stringify(settings) !== JSON.stringify(savedSettings);
  const editSettings = (edit: Partial<Settings>) => setEdits({ ...edits, ...edit });

  async function saveSchedule() {
    const recipients = recipientForm.validate();
    if (!recipients) return scrollViewRef.current?.scrollToEnd();
    Keyboard.dismiss();
    setIsSaving(true);
    await runSaveAction(async () => {
      await reportDelivery.saveSchedule({ ...settings, recipients });
      setEdits({});
      recipientForm.reset();
      scrollViewRef.current?.scrollTo({ y: 0 });
      adapters.haptics.playFeedback("success");
      showToast({
        tone: "success",
        message: settings.enabled ? "Schedule saved" : "Schedule turned off",
      });
    });
    setIsSaving(false);
  }

  return (
    <Screen
      largeTitle="Report schedule"
      scrollViewRef={scrollViewRef}
      footer={
        <Button
          label="Save"
          isLoading={isSaving}
          isDisabled={reportSchedule !== null && !isEdited}
          onPress={saveSchedule}
        />
      }
    >
      <OutboxBanners />
      {reportSchedule && <ScheduleStatus schedule={reportSchedule} />}
      <SwitchRow
        title="Send automatically"
        subtitle="Summary and CSV, all vehicles"
        isOn={settings.enabled}
        onChange={(enabled) => editSettings({ enabled })}
      />
      <SectionHeader title="When" />
      <TimingFields timing={settings} onChange={editSettings} />
      <Text variant="caption" tone="secondary">
        iOS chooses the exact time, so a report can go out hours later. Opening the app sends one
        that is due.
      </Text>
      <SectionHeader title="Send to" detail="Up to 3 people" />
      <RecipientFields form={recipientForm} />
      <DiscardGuard hasUnsavedInput={isEdited} />
    </Screen>
  );
}
