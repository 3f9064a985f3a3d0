import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SPACE } from '../../../constants/theme';
import { useLayout } from '../../../hooks/useLayout';
import { AppText } from '../../common/AppText';
import { Badge } from '../../common/Badge';
import { Column } from '../../common/Column';
import { LinearProgress } from '../../common/LinearProgress';
import { PictureTile } from '../../common/PictureTile';
import { Row } from '../../common/Row';

export function ChallengeRow({ challenge }) {
  const { t } = useTranslation();
  const { isLargeText } = useLayout();
  const { id, goal, target, progress, ratio, bonus, picture, isComplete } = challenge;
  const progressText = t('progress.fraction', { progress, target });

  return (
    <Row gap="md" style={styles.row}>
      {!isLargeText && <PictureTile emoji={picture} size={56} />}
      <Column fills gap="xs">
        <Row wraps gap="xs" justify="space-between">
          <AppText variant="row" maxScale={1.7} style={styles.name}>
            {t(`progress.challenges.names.${id}`)}
          </AppText>
          <Badge
            tone={isComplete ? 'success' : 'warning'}
            icon={isComplete ? 'checkmark' : undefined}
            label={t('progress.xp.gain', { points: bonus })}
          />
        </Row>
        <AppText variant="caption" color="secondaryText">
          {t(`progress.goals.${goal}`, { count: target })}
        </AppText>
        <Row>
          <Column fills aria-hidden>
            <LinearProgress progress={ratio} label={progressText} />
          </Column>
          <AppText variant="badge" color={isComplete ? 'success' : 'secondaryText'}>
            {isComplete ? t('progress.challenges.complete') : progressText}
          </AppText>
        </Row>
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: SPACE.lg, paddingVertical: 14 },
  name: { flexShrink: 1 },
});
