import { formatCountdown } from '@thyme-left/domain/cooking';
import { useTranslation } from 'react-i18next';
import { Column } from '../common/Column';
import { Row } from '../common/Row';
import { CountdownDial } from '../timers/CountdownDial';
import { TimerButton } from '../timers/TimerButton';
import { TimerControls } from '../timers/TimerControls';
import { TimerRing } from '../timers/TimerRing';

/** The step's running timer or its first duration, and a start button for each idle duration. timers is of useStepTimers. */
export function StepTimerPanel({ timers }) {
  const { t } = useTranslation();
  const { stepTimer, idleDurations, getTimerLabel, startTimer } = timers;
  const [nextDuration] = idleDurations;

  return (
    <Column gap="md" align="center">
      {stepTimer ? (
        <>
          <CountdownDial timer={stepTimer} />
          <TimerControls timer={stepTimer} />
        </>
      ) : (
        <TimerRing
          text={formatCountdown(nextDuration.seconds)}
          caption={getTimerLabel(nextDuration)}
          label={t('cooking.timer.idle')}
          progress={0}
        />
      )}
      {idleDurations.length > 0 && (
        <Row wraps justify="center">
          {idleDurations.map((duration) => (
            <TimerButton
              key={duration.startIndex}
              icon="play"
              label={t('cooking.timer.start', { time: formatCountdown(duration.seconds) })}
              onPress={() => startTimer(duration)}
            />
          ))}
        </Row>
      )}
    </Column>
  );
}
