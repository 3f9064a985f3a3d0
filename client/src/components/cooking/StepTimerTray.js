import { ScrollView } from 'react-native';
import { SPACE } from '../../constants/theme';
import { createStylesHook } from '../../hooks/useTheme';
import { TimerTray } from '../timers/TimerTray';
import { StartTimerButtons } from './StartTimerButtons';

/** The timers that stay visible above the step's buttons. timers is the result of useStepTimers. */
export function StepTimerTray({ timers, includesStepTimers }) {
  const styles = useStyles();
  const trayTimers = includesStepTimers ? timers.allTimers : timers.otherTimers;
  const hasStartButtons = includesStepTimers && timers.idleDurations.length > 0;

  if (trayTimers.length === 0 && !hasStartButtons) {
    return null;
  }
  return (
    <ScrollView style={styles.tray} contentContainerStyle={styles.content}>
      <TimerTray timers={trayTimers}>{hasStartButtons && <StartTimerButtons grows timers={timers} />}</TimerTray>
    </ScrollView>
  );
}

const useStyles = createStylesHook((colors) => ({
  tray: { flexGrow: 0, maxHeight: '40%', borderTopWidth: 1, borderColor: colors.track },
  content: { paddingHorizontal: SPACE.lg, paddingTop: SPACE.md },
}));
