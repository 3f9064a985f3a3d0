import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormat } from '../../../hooks/useFormat';
import { useToday } from '../../../hooks/useStoreValue';
import { createStylesHook } from '../../../hooks/useTheme';
import { AppText } from '../../common/AppText';
import { Picture } from '../../common/Picture';

const DAY_HEIGHT = 38;
const RUN_RADIUS = DAY_HEIGHT / 2;

/** status is 'active', 'frozen' or absent. Adjacent days that have one form a run, which has rounded ends. */
export function StreakCalendarDay({ date, status, isRunStart, isRunEnd }) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const styles = useStyles();
  const isToday = date === useToday();
  const dateText = formatDate(date, 'long');

  return (
    <View
      accessible
      role="img"
      aria-label={status ? t(`progress.streak.days.${status}`, { date: dateText }) : dateText}
      style={[styles.day, status && styles.run, isRunStart && styles.runStart, isRunEnd && styles.runEnd]}
    >
      {isToday && <View style={styles.todayRing} />}
      {status === 'frozen' ? (
        <Picture emoji="🧊" size={28} />
      ) : (
        <AppText variant={status ? 'label' : 'caption'} color={status ? 'warning' : 'secondaryText'} maxScale={1.4}>
          {formatDate(date, 'day')}
        </AppText>
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  day: { height: DAY_HEIGHT, alignItems: 'center', justifyContent: 'center' },
  run: { backgroundColor: colors.warningFill },
  runStart: { borderTopLeftRadius: RUN_RADIUS, borderBottomLeftRadius: RUN_RADIUS },
  runEnd: { borderTopRightRadius: RUN_RADIUS, borderBottomRightRadius: RUN_RADIUS },
  todayRing: {
    position: 'absolute',
    inset: 0,
    borderWidth: 2,
    borderColor: colors.warningGraphic,
    borderRadius: RUN_RADIUS,
  },
}));
