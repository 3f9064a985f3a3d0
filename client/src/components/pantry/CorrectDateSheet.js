import { useTranslation } from 'react-i18next';
import { usePantryCommands } from '../../hooks/usePantryCommands';
import { CalendarSheet } from '../common/CalendarSheet';

export function CorrectDateSheet({ item, onClose }) {
  const { t } = useTranslation();
  const commands = usePantryCommands();

  return (
    <CalendarSheet
      title={t('pantry.actions.correctDate')}
      subtitle={t('pantry.correctDateHint')}
      value={item.expiresOn}
      onSelect={(expiresOn) => commands.updateItem(item, { expiresOn })}
      onClose={onClose}
    />
  );
}
