import { toCalendarDate, toLocalInstant } from '@thyme-left/domain/dates';
import { useStore } from 'zustand';
import { PanelButton, PanelRow, PanelSection, PanelText } from './PanelParts';

const CLOCK_STEPS = {
  '+1 hour': { hours: 1 },
  '+1 day': { days: 1 },
  '+2 days': { days: 2 },
  '+1 week': { days: 7 },
  '−1 day': { days: -1 },
};
const TIMES_OF_DAY = ['08:00', '12:30', '19:00'];

export function ClockSection({ services: { clock } }) {
  useStore(clock.store);

  return (
    <PanelSection title="Clock">
      <PanelText isStrong>{clock.now().toLocaleString('en-US', { dateStyle: 'full', timeStyle: 'short' })}</PanelText>
      <PanelRow>
        {Object.entries(CLOCK_STEPS).map(([label, duration]) => (
          <PanelButton key={label} label={label} onPress={() => clock.advance(duration)} />
        ))}
        {TIMES_OF_DAY.map((time) => (
          <PanelButton
            key={time}
            label={time}
            onPress={() => clock.setNow(toLocalInstant(toCalendarDate(clock.now()), time))}
          />
        ))}
        <PanelButton label="Real time" onPress={() => clock.setNow(new Date())} />
      </PanelRow>
    </PanelSection>
  );
}
