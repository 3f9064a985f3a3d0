import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat';
import { useScanWarning } from '../../hooks/useScanWarning';
import { Column } from '../common/Column';
import { Notice } from '../common/Notice';
import { ProductCredit } from './ProductCredit';

/** Tells the user of the item form what a scan found. scan is the result of actions.online.lookUpBarcode. */
export function ScanSummary({ scan: { status, draft, product } }) {
  const { t } = useTranslation();
  const { formatList } = useFormat();
  const warning = useScanWarning(draft);

  function describeLabel(key, allergenIds = []) {
    const allergens = formatList(allergenIds.map((id) => t(`foods.allergens.${id}`))).toLowerCase();
    return allergens && t(`online.scan.${key}`, { allergens });
  }

  const labelText =
    `${describeLabel('contains', product?.allergens)} ${describeLabel('traces', product?.traces)}`.trim();
  const statusText = t(`online.scan.statuses.${status}`);

  return (
    <Column gap="sm">
      {warning && <Notice tone="danger" message={warning} />}
      <Notice
        tone={draft.name ? 'success' : 'info'}
        icon="barcode-outline"
        title={t('online.scan.barcode', { barcode: draft.barcode })}
        message={`${statusText} ${labelText}`.trim()}
      />
      {product && <ProductCredit />}
    </Column>
  );
}
