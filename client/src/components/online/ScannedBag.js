import { listBagDrafts } from '@thyme-left/domain/barcodes';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../common/ListRow';
import { RowGroup } from '../common/RowGroup';
import { SectionHeading } from '../common/SectionHeading';
import { ProductCredit } from './ProductCredit';
import { ScannedBagRow } from './ScannedBagRow';

export function ScannedBag({ bag }) {
  const { t } = useTranslation();

  if (bag.length === 0) {
    return (
      <RowGroup>
        <ListRow emoji="🛍️" title={t('online.scanner.bag.emptyTitle')} subtitle={t('online.scanner.bag.empty')} />
      </RowGroup>
    );
  }
  return (
    <>
      <SectionHeading
        title={t('online.scanner.bag.title')}
        caption={t('online.scanner.bag.count', { count: listBagDrafts(bag).length })}
      />
      <RowGroup>
        {bag.map(({ draft, count }) => (
          <ScannedBagRow key={draft.barcode} draft={draft} count={count} />
        ))}
      </RowGroup>
      <ProductCredit />
    </>
  );
}
