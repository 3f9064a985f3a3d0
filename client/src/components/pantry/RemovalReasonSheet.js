import { useTranslation } from 'react-i18next';
import { usePantryCommands } from '../../hooks/usePantryCommands';
import { MenuSheet } from '../common/MenuSheet';

/** Asks why an expired item is removed, so that the recap counts it correctly. onRemove runs after the removal. */
export function RemovalReasonSheet({ item, onRemove, onClose }) {
  const { t } = useTranslation();
  const commands = usePantryCommands();

  async function notifyOnSuccess(command) {
    if (await command) {
      onRemove?.();
    }
  }

  const reasons = [
    {
      label: t('pantry.actions.used'),
      icon: 'restaurant-outline',
      onPress: () => notifyOnSuccess(commands.finishItems([item], 'used')),
    },
    {
      label: t('pantry.actions.discarded'),
      icon: 'trash-outline',
      onPress: () => notifyOnSuccess(commands.finishItems([item], 'discarded')),
    },
    {
      label: t('pantry.actions.mistake'),
      icon: 'arrow-undo-outline',
      onPress: () => notifyOnSuccess(commands.deleteItems([item])),
    },
  ];
  return <MenuSheet title={t('pantry.removalTitle')} subtitle={item.name} items={reasons} onClose={onClose} />;
}
