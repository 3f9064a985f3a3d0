import { useStore } from 'zustand';
import { LiveCard } from './LiveCard';
import { LiveCountdown } from './LiveCountdown';
import { PanelButton, PanelRow, PanelSection, PanelText } from './PanelParts';

export function LiveDisplaySection({ services: { clock, liveDisplay } }) {
  const { runContent, timerContent, canScheduleExactAlarms } = useStore(liveDisplay.store);

  return (
    <PanelSection title="Lock screen">
      {!runContent && !timerContent && <PanelText>Start a grocery run or a cooking timer.</PanelText>}
      {runContent && (
        <LiveCard
          title={runContent.title}
          value={`${runContent.checkedCount}/${runContent.lineCount}`}
          body={runContent.body}
          onPress={() => liveDisplay.tap(runContent.url)}
        />
      )}
      {timerContent?.timers.map((timer) => (
        <LiveCard
          key={timer.id}
          title={timer.label}
          value={timer.isPaused ? timer.remainingText : <LiveCountdown clock={clock} endsAtMs={timer.endsAtMs} />}
          body={timer.isPaused && timerContent.pausedText}
          onPress={() => liveDisplay.tap(timer.url)}
        />
      ))}
      <PanelRow>
        <PanelButton
          label="Deny exact alarms"
          isActive={!canScheduleExactAlarms}
          onPress={() => liveDisplay.setExactAlarmPermission(!canScheduleExactAlarms)}
        />
      </PanelRow>
    </PanelSection>
  );
}
