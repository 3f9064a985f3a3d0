import { toCalendarDate } from '@thyme-left/domain/dates';
import { useTranslation } from 'react-i18next';
import { RADII, SPACE } from '../../../constants/theme';
import { useFormat } from '../../../hooks/useFormat';
import { useToday } from '../../../hooks/useStoreValue';
import { createStylesHook } from '../../../hooks/useTheme';
import { formatItemDate } from '../../../utils/pantryText';
import { AppText } from '../../common/AppText';
import { Column } from '../../common/Column';
import { Row } from '../../common/Row';

/** The dates of a batch, side by side in the order in which they happened. */
export function ItemDates({ item }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const format = useFormat();
  const today = useToday();
  const dateByKey = {
    added: toCalendarDate(item.addedAt),
    opened: item.openedOn,
    thawed: item.thawedOn,
    [item.isExpiryEstimated ? 'estimatedExpiry' : 'expiry']: item.qty > 0 && item.expiresOn,
  };
  const dateEntries = Object.entries(dateByKey).filter(([, date]) => date);
  const years = new Set(dateEntries.map(([, date]) => format.formatDate(date, 'year')));
  const dateStyle = years.size > 1 ? 'full' : 'monthDay';

  return (
    <Row wraps style={styles.dates}>
      {dateEntries.map(([key, date]) => (
        <Column key={key} accessible style={styles.date}>
          <AppText variant="caption" color="secondaryText">
            {t(`pantry.item.${key}`, { context: date < today ? 'past' : undefined })}
          </AppText>
          <AppText variant="label">{formatItemDate(date, { today, format, style: dateStyle })}</AppText>
        </Column>
      ))}
    </Row>
  );
}

const useStyles = createStylesHook((colors) => ({
  dates: { marginTop: SPACE.sm, padding: SPACE.md, borderRadius: RADII.control, backgroundColor: colors.mutedSurface },
  date: { flexGrow: 1, maxWidth: '100%' },
}));
