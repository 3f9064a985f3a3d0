import { fromKilograms } from '@thyme-left/domain/workouts';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../hooks/useFormat';
import { useWorkoutText } from '../../../hooks/useWorkoutText';
import { TrendChart } from '../../charts/TrendChart';
import { AppText } from '../../common/AppText';
import { Card } from '../../common/Card';
import { Notice } from '../../common/Notice';
import { SegmentedControl } from '../../common/SegmentedControl';

const MIN_POINT_COUNT = 2;

/** seriesList is the result of listProgressSeries. */
export function ProgressChart({ seriesList }) {
  const { t } = useTranslation();
  const { formatDate, formatNumber } = useFormat();
  const { weightUnit } = useWorkoutText();
  const [seriesIndex, setSeriesIndex] = useState(0);
  const { metric, unit, points } = seriesList[seriesIndex];
  const isWeight = unit === 'kg';
  const description = t(`workouts.chart.${metric}.description`, {
    unit: isWeight ? weightUnit : t(`workouts.chart.units.${unit}`),
  });
  const options = seriesList.map((series, index) => ({
    value: index,
    label: t(`workouts.chart.${series.metric}.label`),
  }));
  const chartPoints = points.map(({ date, value }) => ({
    label: formatDate(date),
    value: isWeight ? fromKilograms(value, weightUnit) : value,
  }));

  return (
    <Card>
      <SegmentedControl
        label={t('workouts.chart.label')}
        options={options}
        value={seriesIndex}
        onChange={setSeriesIndex}
      />
      <AppText variant="caption" color="secondaryText">
        {description}
      </AppText>
      {points.length >= MIN_POINT_COUNT ? (
        <TrendChart
          includesZero={false}
          label={description}
          points={chartPoints}
          formatValue={(value) => formatNumber(value, 1)}
        />
      ) : (
        <Notice
          tone="neutral"
          icon="trending-up"
          message={t(metric === 'records' ? 'workouts.chart.needsRecord' : 'workouts.chart.needsWorkout')}
        />
      )}
    </Card>
  );
}
