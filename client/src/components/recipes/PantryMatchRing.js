import { useTranslation } from 'react-i18next';
import { AppText } from '../common/AppText';
import { ProgressRing } from '../common/ProgressRing';

const MIN_HIGH_MATCH_RATIO = 0.75;

/** Shows the share of a recipe's ingredients that the pantry covers. */
export function PantryMatchRing({ matchRatio }) {
  const { t } = useTranslation();
  const percentage = Math.round(matchRatio * 100);

  return (
    <ProgressRing
      size={50}
      progress={matchRatio}
      color={matchRatio >= MIN_HIGH_MATCH_RATIO ? 'accent' : 'warningGraphic'}
      label={t('recipes.match.label', { percentage })}
    >
      <AppText variant="badge" maxScale={1.1}>
        {t('recipes.match.percentage', { percentage })}
      </AppText>
    </ProgressRing>
  );
}
