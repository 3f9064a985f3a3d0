import { useStore } from 'zustand';
import { PanelButton, PanelRow, PanelSection } from './PanelParts';

export function DeviceSection({ services: { clock, networkMonitor, permissions } }) {
  const { isOnline } = useStore(networkMonitor.store);
  const statuses = useStore(permissions.store);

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
      </PanelRow>
    </PanelSection>
  );
}
