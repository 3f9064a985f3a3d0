import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat';
import { formatItemQuantity } from '../../utils/pantryText';
import { ListRow } from '../common/ListRow';
import { LowThresholdSheet } from './LowThresholdSheet';

/** Shows the low-stock threshold of item and edits it in a sheet. onChange receives a number, or null for off. */
export function LowThresholdRow({ item, onChange, ...rowProps }) {
  const { t } = useTranslation();
  const format = useFormat();
  const [isOpen, setIsOpen] = useState(false);
  const valueText =
    item.lowThreshold === null
      ? t('pantry.low.off')
      : t('pantry.low.at', { quantity: formatItemQuantity(item, { t, format }, item.lowThreshold) });

  return (
    <>
      <ListRow title={t('pantry.low.title')} valueText={valueText} onPress={() => setIsOpen(true)} {...rowProps} />
      {isOpen && <LowThresholdSheet item={item} onChange={onChange} onClose={() => setIsOpen(false)} />}
    </>
  );
}
