import { useTranslation } from 'react-i18next';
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
  const { name, requirement, status } = describeAchievement(achievement, t);

  return (
    <Sheet title={name} subtitle={t(`progress.achievements.groups.${achievement.group}`)} onClose={onClose}>
      <Column align="center">
        {achievement.isComplete && <Confetti />}
        <AchievementMedal achievement={achievement} size={132} />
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
