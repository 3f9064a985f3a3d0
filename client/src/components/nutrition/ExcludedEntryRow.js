import { useTranslation } from 'react-i18next';
import { useEntryCommands } from '../../hooks/useEntryCommands';
import { IconButton } from '../common/IconButton';
import { ListRow } from '../common/ListRow';

/** A planned serving that the user took out of their day, with the button that counts it again. */
export function ExcludedEntryRow({ entry }) {
  const { t } = useTranslation();
  const { saveEntry } = useEntryCommands();
  const restoreButton = (
    <IconButton
      icon="arrow-undo"
      size={20}
      color="success"
      label={t('nutrition.day.restore', { name: entry.name })}
      onPress={() => saveEntry({ ...entry, servings: 1 })}
    />
  );

  return (
    <ListRow color="secondaryText" title={entry.name} subtitle={t('nutrition.day.excluded')} trailing={restoreButton} />
  );
}
