import { TRACKED_NUTRIENTS } from '@thyme-left/domain/nutrition';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../hooks/useFormat';
import { useNutritionText } from '../../../hooks/useNutritionText';
import { TrendChart } from '../../charts/TrendChart';
import { AppText } from '../../common/AppText';
import { Badge } from '../../common/Badge';
import { Card } from '../../common/Card';
import { Column } from '../../common/Column';
import { Row } from '../../common/Row';
import { SegmentedControl } from '../../common/SegmentedControl';
import { COLOR_BY_NUTRIENT } from './nutrientColors';

/** trend is a result of summarizeTrend, and dateStyle a key of common.dateFormats. */
export function NutrientChartCard({ trend, nutrient, goal, dateStyle, onChangeNutrient }) {
  const { t } = useTranslation();
  const { formatDate, formatNumber } = useFormat();
  const { formatNutrient } = useNutritionText();

  return (
    <Card>
      <SegmentedControl
        label={t('nutrition.trends.nutrient')}
        options={TRACKED_NUTRIENTS.map((value) => ({ value, label: t(`nutrition.nutrients.${value}`) }))}
        value={nutrient}
        onChange={onChangeNutrient}
      />
      <Row wraps justify="space-between">
        <Column accessible>
          <AppText variant="caption" color="secondaryText">
            {t('nutrition.trends.average')}
          </AppText>
          <AppText variant="heading">{formatNutrient(nutrient, trend.average)}</AppText>
        </Column>
        <Badge icon="flag" label={t('nutrition.rings.goal', { goal: formatNutrient(nutrient, goal) })} />
      </Row>
      {trend.loggedDayCount > 0 && (
        <TrendChart
          label={t(`nutrition.nutrients.${nutrient}`)}
          color={COLOR_BY_NUTRIENT[nutrient]}
          goal={goal}
          height={200}
          points={trend.points.map(({ date, value }) => ({ label: formatDate(date, dateStyle), value }))}
          formatValue={(value) => (value === null ? t('nutrition.trends.noAmount') : formatNumber(value))}
        />
      )}
      {trend.hasUnknownEntries && (
        <AppText variant="caption" color="secondaryText">
          {t('nutrition.trends.unknownEntries')}
        </AppText>
      )}
    </Card>
  );
}
