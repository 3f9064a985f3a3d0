import { StyleSheet } from 'react-native';
import { SPACE } from '../../../constants/theme';
import { useLineStorage, useTextContext } from '../../../hooks/useShoppingLists';
import { formatMealDay } from '../../../utils/shoppingText';
import { Badge } from '../../common/Badge';

/** Marks a line that would not keep in the fridge from shoppingDate until its meals. */
export function StorageBadge({ line, shoppingDate }) {
  const textContext = useTextContext();
  const { t } = textContext;
  const { frozenShare, unavailableDate } = useLineStorage(line, shoppingDate);

  if (unavailableDate) {
    const label = t('shopping.line.buyLater', { day: formatMealDay(unavailableDate, 'weekday', textContext) });
    return <Badge tone="warning" icon="time-outline" label={label} style={styles.badge} />;
  }
  if (frozenShare > 0) {
    const label = t(frozenShare < 1 ? 'shopping.line.freezePart' : 'shopping.line.freezeAll');
    return <Badge tone="info" icon="snow" label={label} style={styles.badge} />;
  }
  return null;
}

const styles = StyleSheet.create({
  badge: { alignSelf: 'flex-start', marginTop: SPACE.xs },
});
