import { DARK_THEME, LIGHT_THEME } from '@thyme-left/client/src/constants/theme';
import { useState } from 'react';
import { useStore } from 'zustand';
import { PanelButton, PanelRow, PanelSection, PanelText } from './PanelParts';
import { WidgetCard } from './WidgetCard';

/** Steps through the timeline, which is what the widget shows on the next days if the app stays closed. */
export function WidgetSection({ services: { widget } }) {
  const { timeline } = useStore(widget.store);
  const [entryIndex, setEntryIndex] = useState(0);
  const [isDark, setIsDark] = useState(false);
  const entry = timeline[entryIndex];

  if (!entry) {
    return null;
  }
  return (
    <PanelSection title="Widget">
      <WidgetCard entry={entry} colors={(isDark ? DARK_THEME : LIGHT_THEME).colors} />
      <PanelRow>
        <PanelButton label="Dark widget" isActive={isDark} onPress={() => setIsDark(!isDark)} />
        <PanelButton label="Next entry" onPress={() => setEntryIndex((entryIndex + 1) % timeline.length)} />
        <PanelText>{entry.date}</PanelText>
      </PanelRow>
    </PanelSection>
  );
}
