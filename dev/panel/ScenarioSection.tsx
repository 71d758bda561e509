import { relaunchWithScenario } from "../launchOptions";
import { SCENARIO_NAMES } from "../scenarios/loadScenario";
import { PanelButton, PanelRow, PanelSection, PanelText } from "./PanelControls";

export function ScenarioSection() {
  return (
    <PanelSection title="Scenario">
      <PanelText>Replaces all stored data and reloads the app.</PanelText>
      <PanelRow>
        {SCENARIO_NAMES.map((name) => (
          <PanelButton key={name} label={name} onPress={() => relaunchWithScenario(name)} />
        ))}
      </PanelRow>
    </PanelSection>
  );
}
