import { StyleSheet } from 'react-native';
import { useLayout } from '../../hooks/useLayout';
import { AppText } from '../common/AppText';
import { ProgressRing } from '../common/ProgressRing';

const RING_SIZE = 200;
const NARROW_RING_SIZE = 168;
const MAX_DISPLAY_TEXT_LENGTH = 5;

/** The large ring of a timer. label describes it to screen readers. */
export function TimerRing({ text, caption, label, progress, color }) {
  const { isNarrow } = useLayout();

  return (
    <ProgressRing
      size={isNarrow ? NARROW_RING_SIZE : RING_SIZE}
      strokeWidth={12}
      progress={progress}
      color={color}
      label={label}
    >
      <AppText variant={text.length > MAX_DISPLAY_TEXT_LENGTH ? 'step' : 'display'} maxScale={1.1} style={styles.time}>
        {text}
      </AppText>
      <AppText variant="label" align="center" maxScale={1.3} numberOfLines={2} style={styles.caption}>
        {caption}
      </AppText>
    </ProgressRing>
  );
}

const styles = StyleSheet.create({
  time: { fontVariant: ['tabular-nums'] },
  caption: { maxWidth: '66%' },
});
