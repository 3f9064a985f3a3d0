import { useStore } from 'zustand';
import { PanelButton, PanelRow, PanelSection, PanelText } from './PanelParts';

export function SharingSection({ services: { sharing } }) {
  const lastCall = useStore(sharing.store, (state) => state.calls.at(-1));
  if (!lastCall) {
    return null;
  }

  function openContent() {
    const type = lastCall.html ? 'text/html' : 'text/plain';
    const blob = new Blob([lastCall.html ?? lastCall.text ?? lastCall.url], { type: `${type};charset=utf-8` });
    window.open(URL.createObjectURL(blob));
  }

  return (
    <PanelSection title="Last shared">
      <PanelRow>
        <PanelText>{[lastCall.method, lastCall.fileName].join(' ')}</PanelText>
        <PanelButton label="View" onPress={openContent} />
      </PanelRow>
    </PanelSection>
  );
}
