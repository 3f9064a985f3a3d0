import { useLineStorage, useTextContext } from '../../../hooks/useShoppingLists';
import { Notice } from '../../common/Notice';

/** Explains the StorageBadge of a line. */
export function StorageNotice({ line, shoppingDate }) {
  const { t, format } = useTextContext();
  const { frozenShare, unavailableDate } = useLineStorage(line, shoppingDate);

  if (unavailableDate) {
    const day = format.formatDate(unavailableDate, 'weekdayLong');
    return <Notice tone="warning" icon="time" message={t('shopping.line.buyLaterMessage', { day })} />;
  }
  return frozenShare > 0 && <Notice icon="snow" message={t('shopping.line.freezeMessage')} />;
}
