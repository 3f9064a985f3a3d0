import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SPACE } from '../../../constants/theme';
import { useLayout } from '../../../hooks/useLayout';
import { AppText } from '../../common/AppText';
import { Column } from '../../common/Column';
import { Touchable } from '../../common/Touchable';
import { AchievementMedal } from './AchievementMedal';
import { describeAchievement } from './describeAchievement';

export function AchievementTile({ achievement, onPress }) {
  const { t } = useTranslation();
  const { isLargeText } = useLayout();
  const { name, status } = describeAchievement(achievement, t);

  return (
    <Touchable
      aria-label={`${name}, ${status}`}
      onPress={onPress}
      style={[styles.tile, isLargeText && styles.wideTile]}
    >
      <AchievementMedal achievement={achievement} size={72} />
      <Column style={styles.texts}>
        <AppText variant="badge" align="center" maxScale={1.7}>
          {name}
        </AppText>
        <AppText
          variant="micro"
          color={achievement.isComplete ? 'warning' : 'secondaryText'}
          align="center"
          maxScale={1.7}
        >
          {status}
        </AppText>
      </Column>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: { width: '33.3%', alignItems: 'center', gap: 6, paddingHorizontal: SPACE.xs, paddingVertical: SPACE.sm },
  wideTile: { width: '50%', paddingHorizontal: SPACE.sm },
  texts: { alignSelf: 'stretch', gap: 2 },
});
