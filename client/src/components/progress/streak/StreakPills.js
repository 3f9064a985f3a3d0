import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { MIN_TOUCH_SIZE, SPACE } from '../../../constants/theme';
import { useLayout } from '../../../hooks/useLayout';
import { useStreak } from '../../../hooks/useProgress';
import { Touchable } from '../../common/Touchable';
import { CountPill } from './CountPill';

/** The streak and the held freezes, as one button that opens the streak calendar. */
export function StreakPills() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isNarrow, isLargeText } = useLayout();
  const { current, freezes } = useStreak();

  return (
    <Touchable
      aria-label={t('progress.streak.summary', { dayCount: current, count: freezes })}
      onPress={() => navigation.navigate('Streak')}
      style={[styles.pills, isNarrow && !isLargeText && styles.stacked]}
    >
      <CountPill emoji="🔥" tone="warning" count={current} />
      <CountPill emoji="🧊" tone="info" count={freezes} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  pills: { minHeight: MIN_TOUCH_SIZE, flexDirection: 'row', alignItems: 'center', gap: SPACE.xs },
  stacked: { flexDirection: 'column', alignItems: 'stretch' },
});
