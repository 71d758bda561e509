import type { LocationPermission } from "../../src/platform/geofencing";
import type { DevSession } from "../DevSession";
import { PanelChoice, PanelSection, PanelSwitch, PanelText } from "./PanelControls";

const LOCATION_PERMISSIONS: LocationPermission[] = ["granted", "approximate", "denied"];

export function PermissionsSection({
  adapters: { geofencing, notifications },
  services,
}: DevSession) {
  function refreshServices() {
    void services.reminders.refresh();
    void services.reportDelivery.sendDueReports();
  }

  return (
    <PanelSection title="Permissions">
      <PanelText>Location</PanelText>
      <PanelChoice
        options={LOCATION_PERMISSIONS}
        initialValue={geofencing.promptAnswer}
        onChange={(permission) => {
          geofencing.setPermission(permission);
          refreshServices();
        }}
      />
      <PanelSwitch
        label="Notifications"
        initialValue={notifications.grantsPermission}
        onChange={(isGranted) => {
          notifications.setPermission(isGranted);
          refreshServices();
        }}
      />
    </PanelSection>
  );
}
