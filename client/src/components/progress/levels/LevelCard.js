import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../hooks/useFormat';
import { useLevelStatus } from '../../../hooks/useProgress';
import { AppText } from '../../common/AppText';
import { Column } from '../../common/Column';
import { Icon } from '../../common/Icon';
import { LinearProgress } from '../../common/LinearProgress';
import { Picture } from '../../common/Picture';
import { Row } from '../../common/Row';
import { GradientCard } from '../GradientCard';

/** The kitchen level and its XP bar. isCompact fits the side menu. */
export function LevelCard({ isCompact = false, onPress }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  const { xp, level, nextLevel, ratio } = useLevelStatus();
  const nextLevelText = nextLevel
    ? t('progress.levels.toNext', {
        xp: formatNumber(nextLevel.minXp - xp),
        name: t(`progress.levels.names.${nextLevel.id}`),
      })
    : t('progress.levels.highest');

  return (
    <GradientCard onPress={onPress}>
      <Row gap="md">
        <Picture emoji={level.picture} size={isCompact ? 44 : 68} />
        <Column fills>
          <AppText variant="label" color="success" maxScale={1.4}>
            {t('progress.levels.summary', { number: level.number, xp: formatNumber(xp) })}
          </AppText>
          <AppText variant={isCompact ? 'section' : 'heading'} maxScale={1.4}>
            {t(`progress.levels.names.${level.id}`)}
          </AppText>
        </Column>
        {onPress && !isCompact && <Icon name="chevron-forward" color="secondaryText" />}
      </Row>
      <Column gap="sm">
        <LinearProgress progress={ratio} height={isCompact ? 8 : 10} label={t('progress.levels.barLabel')} />
        <AppText variant="caption" color="secondaryText" maxScale={1.5}>
          {nextLevelText}
        </AppText>
      </Column>
    </GradientCard>
  );
}
