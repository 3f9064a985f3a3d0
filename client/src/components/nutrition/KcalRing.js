import { useTranslation } from 'react-i18next';
import { useNutritionText } from '../../hooks/useNutritionText';
import { AppText } from '../common/AppText';
import { ProgressRing } from '../common/ProgressRing';

const REGULAR_METRICS = { size: 124, strokeWidth: 12, figureVariant: 'heading', unitVariant: 'label' };
const COMPACT_METRICS = { size: 76, strokeWidth: 8, figureVariant: 'label', unitVariant: 'micro' };
// The text must fit inside the ring.
const MAX_TEXT_SCALE = 1.1;

export function KcalRing({ total, goal, isCompact = false }) {
  const { t } = useTranslation();
  const { describeTotal, formatTotal } = useNutritionText();
  const { size, strokeWidth, figureVariant, unitVariant } = isCompact ? COMPACT_METRICS : REGULAR_METRICS;
  const progress = (total.amount ?? 0) / goal;

  return (
    <ProgressRing
      size={size}
      strokeWidth={strokeWidth}
      progress={progress}
      color={progress > 1 ? 'warningGraphic' : 'accent'}
      label={describeTotal('kcal', total, goal)}
    >
      <AppText variant={figureVariant} maxScale={MAX_TEXT_SCALE}>
        {formatTotal(total)}
      </AppText>
      <AppText variant={unitVariant} color="secondaryText" maxScale={MAX_TEXT_SCALE}>
        {t('nutrition.kcal')}
      </AppText>
    </ProgressRing>
  );
}
