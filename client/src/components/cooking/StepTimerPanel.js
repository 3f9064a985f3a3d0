import { formatCountdown } from '@thyme-left/domain/cooking';
import { useTranslation } from 'react-i18next';
import { Column } from '../common/Column';
import { Row } from '../common/Row';
import { CountdownDial } from '../timers/CountdownDial';
import { TimerControls } from '../timers/TimerControls';
import { TimerRing } from '../timers/TimerRing';
import { StartTimerButtons } from './StartTimerButtons';

/** The ring of the step's timer, or else of its first duration. timers is the result of useStepTimers. */
export function StepTimerPanel({ timers }) {
  const { t } = useTranslation();
  const { stepTimer, idleDurations, getTimerLabel } = timers;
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
      {nextDuration && (
        <Row wraps justify="center">
          <StartTimerButtons timers={timers} />
        </Row>
      )}
    </Column>
  );
}
