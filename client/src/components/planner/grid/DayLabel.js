import { View } from 'react-native';
import { RADII } from '../../../constants/theme';
import { useFormat } from '../../../hooks/useFormat';
import { useToday } from '../../../hooks/useStoreValue';
import { createStylesHook } from '../../../hooks/useTheme';
import { AppText } from '../../common/AppText';
import { DAY_LABEL_WIDTH } from './gridMetrics';

const MAX_TEXT_SCALE = 1.15;

export function DayLabel({ date }) {
  const styles = useStyles();
  const { formatDate } = useFormat();
  const isToday = date === useToday();

  return (
    <View accessible style={styles.label}>
      <AppText variant="badge" color="secondaryText" maxScale={MAX_TEXT_SCALE}>
        {formatDate(date, 'weekday')}
      </AppText>
      <View style={isToday && styles.today}>
        <AppText variant="label" color={isToday ? 'surface' : 'text'} maxScale={MAX_TEXT_SCALE}>
          {formatDate(date, 'day')}
        </AppText>
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  label: { width: DAY_LABEL_WIDTH, alignItems: 'center', justifyContent: 'center', gap: 1 },
  today: {
    width: 28,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    backgroundColor: colors.text,
  },
}));
