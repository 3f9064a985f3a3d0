import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../hooks/useFormat';
import { useToday } from '../../../hooks/useStoreValue';
import { formatItemDate } from '../../../utils/pantryText';
import { CalendarSheet } from '../../common/CalendarSheet';
import { ListRow } from '../../common/ListRow';

export function PurchaseDateRow({ value, onChange }) {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <ListRow
        title={t('pantry.form.bought')}
        valueText={value === today ? t('pantry.expiry.today') : formatItemDate(value, { today, format })}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <CalendarSheet
          title={t('pantry.form.boughtEarlier')}
          subtitle={t('pantry.form.boughtHint')}
          value={value}
          maxDate={today}
          onSelect={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
