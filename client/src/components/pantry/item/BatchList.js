import { compareByExpiry } from '@thyme-left/domain/pantry';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../hooks/useFormat';
import { useToday } from '../../../hooks/useStoreValue';
import { formatItemQuantity, formatItemState } from '../../../utils/pantryText';
import { CheckCircle } from '../../common/CheckCircle';
import { ListRow } from '../../common/ListRow';
import { RowGroup } from '../../common/RowGroup';
import { SectionHeading } from '../../common/SectionHeading';
import { ItemStatusBadge } from '../ItemStatusBadge';

/** The batches of one food that are in stock. onSelect receives the id of the one to show. */
export function BatchList({ batches, selectedId, onSelect }) {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const stockedBatches = batches.filter((batch) => batch.qty > 0).sort(compareByExpiry);

  if (stockedBatches.length <= 1) {
    return null;
  }
  return (
    <>
      <SectionHeading title={t('pantry.item.batches')} caption={t('pantry.item.batchOrder')} />
      <RowGroup>
        {stockedBatches.map((batch) => (
          <ListRow
            key={batch.id}
            role="radio"
            aria-checked={batch.id === selectedId}
            leading={<CheckCircle isChecked={batch.id === selectedId} />}
            title={formatItemQuantity(batch, { t, format })}
            subtitle={formatItemState(batch, t)}
            detail={<ItemStatusBadge item={batch} today={today} />}
            trailing={null}
            onPress={() => onSelect(batch.id)}
          />
        ))}
      </RowGroup>
    </>
  );
}
