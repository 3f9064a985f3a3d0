import { StyleSheet, View } from 'react-native';
import { RADII } from '../../../constants/theme';
import { useFormat } from '../../../hooks/useFormat';
import { useTheme } from '../../../hooks/useTheme';
import { AppText } from '../../common/AppText';
import { Column } from '../../common/Column';
import { Picture } from '../../common/Picture';

const APPEARANCE_BY_STATUS = {
  active: { fill: 'warningFill', emoji: '🔥' },
  frozen: { fill: 'infoFill', emoji: '🧊' },
  missed: { fill: 'mutedSurface' },
};

export function StreakDayMark({ date, status = 'missed' }) {
  const { colors } = useTheme();
  const { formatDate } = useFormat();
  const { fill, emoji } = APPEARANCE_BY_STATUS[status];

  return (
    <Column fills gap="xs" style={styles.day}>
      <View style={[styles.circle, { backgroundColor: colors[fill] }]}>
        {emoji && <Picture emoji={emoji} size={24} />}
      </View>
      <AppText variant="micro" color="secondaryText" align="center" maxScale={1.5}>
        {formatDate(date, 'weekdayInitial')}
      </AppText>
    </Column>
  );
}

const styles = StyleSheet.create({
  day: { maxWidth: 42 },
  circle: { aspectRatio: 1, alignItems: 'center', justifyContent: 'center', borderRadius: RADII.pill },
});
