import { DAYS_PER_WEEK, addDays } from '@thyme-left/domain/dates';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat';
import { AppText } from './AppText';
import { Column } from './Column';
import { IconButton } from './IconButton';
import { Row } from './Row';

/** Shows a week's date range between arrows that call onChange with another week's first date. */
export function WeekPager({ weekStart, onChange, caption, canGoBack = true, canGoForward = true }) {
  const { t } = useTranslation();
  const { formatDateRange } = useFormat();

  return (
    <Row>
      <IconButton
        icon="chevron-back"
        size={22}
        label={t('common.previousWeek')}
        disabled={!canGoBack}
        onPress={() => onChange(addDays(weekStart, -DAYS_PER_WEEK))}
      />
      <Column fills>
        <AppText role="heading" variant="section" align="center" maxScale={1.4}>
          {formatDateRange(weekStart, addDays(weekStart, DAYS_PER_WEEK - 1))}
        </AppText>
        {Boolean(caption) && (
          <AppText variant="caption" color="secondaryText" align="center" maxScale={1.4}>
            {caption}
          </AppText>
        )}
      </Column>
      <IconButton
        icon="chevron-forward"
        size={22}
        label={t('common.nextWeek')}
        disabled={!canGoForward}
        onPress={() => onChange(addDays(weekStart, DAYS_PER_WEEK))}
      />
    </Row>
  );
}
