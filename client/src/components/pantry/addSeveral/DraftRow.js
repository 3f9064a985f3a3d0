import { toLocalInstant } from '@thyme-left/domain/dates';
import { createPantryItem } from '@thyme-left/domain/pantry';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SPACE } from '../../../constants/theme';
import { useFoodDefaults } from '../../../hooks/usePantry';
import { useToday } from '../../../hooks/useStoreValue';
import { Card } from '../../common/Card';
import { IconButton } from '../../common/IconButton';
import { ListRow } from '../../common/ListRow';
import { ItemRow } from '../ItemRow';

/** A parsed row as the item that it will become, or with the reason that it cannot be saved. */
export function DraftRow({ row, onEdit, onRemove }) {
  const { t } = useTranslation();
  const today = useToday();
  const foodDefaults = useFoodDefaults();
  const item = createPantryItem(row.draft, { now: toLocalInstant(today), foodDefaults, createId: () => row.key });

  return (
    <Card isFlush style={styles.card}>
      {row.error ? (
        <ListRow
          emoji="⚠️"
          color="danger"
          title={row.text}
          subtitle={t(row.error)}
          trailing={null}
          onPress={() => onEdit(row)}
          style={styles.item}
        />
      ) : (
        <ItemRow item={item} today={today} isCompact onPress={() => onEdit(row)} style={styles.item} />
      )}
      <IconButton
        icon="close"
        size={20}
        color="secondaryText"
        label={t('pantry.several.remove', { name: row.draft.name || row.text })}
        onPress={() => onRemove(row)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', marginTop: SPACE.sm, borderRadius: 20 },
  item: { flex: 1, paddingLeft: SPACE.md, paddingRight: 0 },
});
