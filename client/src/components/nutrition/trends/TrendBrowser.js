import { addDays } from '@thyme-left/domain/dates';
import { TREND_PERIODS } from '@thyme-left/domain/nutrition';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useNutritionDays } from '../../../hooks/useNutrition';
import { useToday } from '../../../hooks/useStoreValue';
import { QueryContent } from '../../common/QueryContent';
import { SegmentedControl } from '../../common/SegmentedControl';
import { TrendReport } from './TrendReport';

/** Reads the chosen period, which ends today. */
export function TrendBrowser() {
  const { t } = useTranslation();
  const today = useToday();
  const [periodId, setPeriodId] = useState('week');
  const [nutrient, setNutrient] = useState('kcal');
  const query = useNutritionDays(addDays(today, 1 - TREND_PERIODS[periodId].dayCount), today);

  return (
    <>
      <SegmentedControl
        label={t('nutrition.trends.period')}
        options={Object.keys(TREND_PERIODS).map((value) => ({ value, label: t(`nutrition.trends.periods.${value}`) }))}
        value={periodId}
        onChange={setPeriodId}
      />
      <QueryContent query={query}>
        {(days) => <TrendReport days={days} periodId={periodId} nutrient={nutrient} onChangeNutrient={setNutrient} />}
      </QueryContent>
    </>
  );
}
