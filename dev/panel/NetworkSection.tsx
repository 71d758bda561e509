import type { DevSession } from "../DevSession";
import { PanelSection, PanelSwitch } from "./PanelControls";

export function NetworkSection({ adapters: { network, apiOutage } }: DevSession) {
  return (
    <PanelSection title="Network">
      <PanelSwitch
        label="Offline"
        initialValue={!network.isOnline}
        onChange={(isOffline) => network.setConnected(!isOffline)}
      />
      <PanelSwitch
        label="API failure"
        initialValue={apiOutage.isActive}
        onChange={(isActive) => apiOutage.setActive(isActive)}
      />
    </PanelSection>
  );
}
