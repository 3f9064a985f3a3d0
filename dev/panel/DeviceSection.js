import { useStore } from 'zustand';
import { PanelButton, PanelRow, PanelSection } from './PanelParts';

const LABEL_BY_FAULT = { stalled: 'Stall storage', failing: 'Fail storage' };
const LARGE_FONT_SCALE = 2;

export function DeviceSection({
  controls: { systemTextScale },
  services: { clock, database, networkMonitor, permissions },
}) {
  const { isOnline } = useStore(networkMonitor.store);
  const statuses = useStore(permissions.store);
  const activeFault = useStore(database.store).fault;
  const isLargeText = useStore(systemTextScale.store).fontScale === LARGE_FONT_SCALE;

  function togglePermission(name) {
    permissions.setStatus(name, statuses[name] === 'denied' ? 'granted' : 'denied');
    // A user changes a permission in the system settings and then returns to the app.
    clock.advance({});
  }

  return (
    <PanelSection title="Device">
      <PanelRow>
        <PanelButton label="Airplane mode" isActive={!isOnline} onPress={() => networkMonitor.setOnline(!isOnline)} />
        {['notifications', 'camera'].map((name) => (
          <PanelButton
            key={name}
            label={`Deny ${name}`}
            isActive={statuses[name] === 'denied'}
            onPress={() => togglePermission(name)}
          />
        ))}
        {Object.entries(LABEL_BY_FAULT).map(([fault, label]) => (
          <PanelButton
            key={fault}
            label={label}
            isActive={fault === activeFault}
            onPress={() => database.setFault(fault === activeFault ? null : fault)}
          />
        ))}
        <PanelButton
          label="200% text"
          isActive={isLargeText}
          onPress={() => systemTextScale.setFontScale(isLargeText ? 1 : LARGE_FONT_SCALE)}
        />
      </PanelRow>
    </PanelSection>
  );
}
