import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RADII } from '../../../constants/theme';
import { createStylesHook } from '../../../hooks/useTheme';
import { AppText } from '../../common/AppText';
import { Badge } from '../../common/Badge';
import { Column } from '../../common/Column';
import { Row } from '../../common/Row';
import { Sheet } from '../../common/Sheet';
import { Confetti } from '../Confetti';
import { AchievementMedal } from './AchievementMedal';
import { describeAchievement } from './describeAchievement';

export function AchievementSheet({ achievement, onClose }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { name, requirement, status } = describeAchievement(achievement, t);

  return (
    <Sheet title={name} subtitle={t(`progress.achievements.groups.${achievement.group}`)} onClose={onClose}>
      <Column align="center">
        {achievement.isComplete && <Confetti />}
        <View style={styles.medal}>
          <AchievementMedal achievement={achievement} size={132} />
        </View>
      </Column>
      <AppText variant="row" align="center">
        {requirement}
      </AppText>
      <Row justify="center">
        <Badge tone={achievement.isComplete ? 'warning' : 'success'} label={status} />
      </Row>
    </Sheet>
  );
}

const useStyles = createStylesHook((colors) => ({
  medal: { borderRadius: RADII.pill, backgroundColor: colors.surface },
}));
