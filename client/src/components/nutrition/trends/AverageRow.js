import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../hooks/useFormat';
import { useNutritionText } from '../../../hooks/useNutritionText';
import { AppText } from '../../common/AppText';
import { Column } from '../../common/Column';
import { LinearProgress } from '../../common/LinearProgress';
import { PictureTile } from '../../common/PictureTile';
import { Row } from '../../common/Row';
import { COLOR_BY_NUTRIENT } from './nutrientColors';

const EMOJI_BY_NUTRIENT = { kcal: '🍽️', protein: '🍗', carbs: '🍞', fat: '🥑' };

/** average is null when no entry of the period states nutrient. */
export function AverageRow({ nutrient, average, goal }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  const { formatNutrient } = useNutritionText();
  const name = t(`nutrition.nutrients.${nutrient}`);
  const isKnown = average !== null;
  const averageText = isKnown
    ? t('nutrition.trends.averageOfGoal', { amount: formatNumber(average), goal: formatNutrient(nutrient, goal) })
    : t('nutrition.trends.noAmount');

  return (
    <Row gap="md">
      <PictureTile emoji={EMOJI_BY_NUTRIENT[nutrient]} />
      <Column fills gap="xs">
        <Row wraps gap="xs" justify="space-between">
          <AppText variant="label">{name}</AppText>
          <AppText variant="caption" color="secondaryText">
            {averageText}
          </AppText>
        </Row>
        {isKnown && <LinearProgress label={name} color={COLOR_BY_NUTRIENT[nutrient]} progress={average / goal} />}
      </Column>
    </Row>
  );
}
