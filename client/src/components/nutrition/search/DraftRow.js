import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RADII, SPACE } from '../../../constants/theme';
import { createStylesHook } from '../../../hooks/useTheme';
import { Divider } from '../../common/Divider';
import { Row } from '../../common/Row';
import { AddEntryButton } from '../AddEntryButton';
import { EntryRow } from '../EntryRow';

/** One row of a section's card. onOpen(draft) chooses a portion, and onAdd(draft) logs the one that is shown. */
export const DraftRow = memo(function DraftRow({ draft, isFirst, isLast, onOpen, onAdd }) {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <View style={[styles.surface, isFirst ? styles.first : styles.overlap, isLast && styles.last]}>
      {!isFirst && <Divider isInset />}
      <Row style={styles.row}>
        <EntryRow entry={draft} trailing={null} onPress={() => onOpen(draft)} style={styles.entry} />
        <AddEntryButton label={t('nutrition.search.addDraft', { name: draft.name })} onPress={() => onAdd(draft)} />
      </Row>
    </View>
  );
});

const useStyles = createStylesHook((colors) => ({
  surface: { backgroundColor: colors.surface },
  first: { paddingTop: SPACE.xs, borderTopLeftRadius: RADII.card, borderTopRightRadius: RADII.card },
  // FlashList ignores a height difference of up to 1 point, which would show the background between two rows.
  overlap: { marginTop: -1, paddingTop: 1 },
  last: { paddingBottom: SPACE.xs, borderBottomLeftRadius: RADII.card, borderBottomRightRadius: RADII.card },
  row: { paddingRight: SPACE.lg },
  entry: { flex: 1, paddingRight: 0 },
}));
