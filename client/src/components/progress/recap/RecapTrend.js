import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../hooks/useFormat';
import { formatRoundedMoney } from '../../../utils/shoppingText';
import { ColumnChart } from '../../charts/ColumnChart';
import { Card } from '../../common/Card';
import { SectionHeading } from '../../common/SectionHeading';
import { SegmentedControl } from '../../common/SegmentedControl';

const COLOR_BY_FIELD = { usedValue: 'accent', discardedValue: 'warningGraphic', mealCount: 'carbs' };

/** Charts one field of the summaries of weeks. */
export function RecapTrend({ weeks }) {
  const { t } = useTranslation();
  const format = useFormat();
  const [field, setField] = useState('usedValue');
  const getLabel = (fieldName) => t(`progress.recap.trendFields.${fieldName}`);
  const formatValue = (value) =>
    field === 'mealCount' ? format.formatNumber(value, 1) : formatRoundedMoney(value, format);

  return (
    <>
      <SectionHeading title={t('progress.recap.trend')} />
      <Card>
        <SegmentedControl
          label={t('progress.recap.trend')}
          options={Object.keys(COLOR_BY_FIELD).map((value) => ({ value, label: getLabel(value) }))}
          value={field}
          onChange={setField}
        />
        <ColumnChart
          label={getLabel(field)}
          color={COLOR_BY_FIELD[field]}
          points={weeks.map((week) => ({ label: format.formatDate(week.weekEnd), value: week[field] }))}
          formatValue={formatValue}
        />
      </Card>
    </>
  );
}
