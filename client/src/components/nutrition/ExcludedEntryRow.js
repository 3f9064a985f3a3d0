import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useEntryCommands } from '../../hooks/useEntryCommands';
import { IconButton } from '../common/IconButton';
import { ListRow } from '../common/ListRow';
import { EntryPicture } from './EntryPicture';

/** A planned serving that the user took out of their day, with the button that counts it again. */
export function ExcludedEntryRow({ entry }) {
  const { t } = useTranslation();
  const { saveEntry } = useEntryCommands();
  const picture = (
    <View style={styles.picture}>
      <EntryPicture entry={entry} />
    </View>
  );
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
    <ListRow
      leading={picture}
      color="secondaryText"
      title={entry.name}
      subtitle={t('nutrition.day.excluded')}
      trailing={restoreButton}
    />
  );
}

const styles = StyleSheet.create({
  picture: { opacity: 0.4 },
});
