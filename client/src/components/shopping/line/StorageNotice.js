import { useLineStorage, useTextContext } from '../../../hooks/useShoppingLists';
import { formatMealDay } from '../../../utils/shoppingText';
import { Notice } from '../../common/Notice';

/** Explains the StorageBadge of a line. */
export function StorageNotice({ line, shoppingDate }) {
  const textContext = useTextContext();
  const { t } = textContext;
  const { frozenShare, unavailableDate } = useLineStorage(line, shoppingDate);

  if (unavailableDate) {
    const day = formatMealDay(unavailableDate, 'weekdayLong', textContext);
    return <Notice tone="warning" icon="time" message={t('shopping.line.buyLaterMessage', { day })} />;
  }
  return frozenShare > 0 && <Notice icon="snow" message={t('shopping.line.freezeMessage')} />;
}
