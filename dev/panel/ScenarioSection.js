import { SCENARIOS } from '../scenarios';
import { PanelButton, PanelRow, PanelSection } from './PanelParts';

export function ScenarioSection({ controls }) {
  return (
    <PanelSection title="Scenarios">
      <PanelRow>
        {Object.entries(SCENARIOS).map(([name, { label }]) => (
          <PanelButton key={name} label={label} onPress={() => controls.loadScenario(name)} />
        ))}
        <PanelButton label="Restart app" onPress={controls.restartApp} />
      </PanelRow>
    </PanelSection>
  );
}
