import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../common/ListRow';
import { ConfirmRequestSheet } from './ConfirmRequestSheet';

/** A row, titled by the label text of textKey, that opens a ConfirmRequestSheet. */
export function ConfirmRequestRow({ icon, ...sheetProps }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <ListRow
        icon={icon}
        color={sheetProps.isDestructive ? 'danger' : 'text'}
        title={t(`${sheetProps.textKey}.label`)}
        trailing={null}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <ConfirmRequestSheet {...sheetProps} onClose={() => setIsOpen(false)} />}
    </>
  );
}
