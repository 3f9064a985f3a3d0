import { getFoodById } from '@thyme-left/domain/foods';
import { calculateEntryNutrients, getPortionGrams } from '@thyme-left/domain/nutrition';
import { RADII, SPACE } from '../../../constants/theme';
import { useFormat } from '../../../hooks/useFormat';
import { useHasFullNutrition } from '../../../hooks/useNutrition';
import { useNutritionText } from '../../../hooks/useNutritionText';
import { createStylesHook } from '../../../hooks/useTheme';
import { AppText } from '../../common/AppText';
import { Column } from '../../common/Column';
import { Row } from '../../common/Row';
import { MacroBadges } from '../../recipes/MacroBadges';
import { EntryPicture } from '../EntryPicture';

/** The nutrients of the chosen portion of entry. editedEntry is undefined while the form is invalid. */
export function EntryPreview({ entry, editedEntry }) {
  const styles = useStyles();
  const { formatExactQuantity } = useFormat();
  const { describePortion, formatNutrient } = useNutritionText();
  const hasFullNutrition = useHasFullNutrition();
  const nutrients = editedEntry && calculateEntryNutrients(editedEntry);

  function describePortionWithWeight() {
    const food = getFoodById(entry.foodId);
    if (!food || editedEntry.servingUnit === 'g') {
      return describePortion(editedEntry);
    }
    return `${describePortion(editedEntry)} · ${formatExactQuantity(getPortionGrams(editedEntry, food), 'g')}`;
  }

  return (
    <Column gap="md" style={styles.preview}>
      <Row gap="md">
        <EntryPicture entry={entry} size={64} />
        <Column fills aria-live="polite">
          <AppText variant="heading">{formatNutrient('kcal', nutrients?.kcal ?? null)}</AppText>
          {editedEntry && (
            <AppText variant="caption" color="secondaryText">
              {describePortionWithWeight()}
            </AppText>
          )}
        </Column>
      </Row>
      {hasFullNutrition && <MacroBadges nutrition={nutrients} />}
    </Column>
  );
}

const useStyles = createStylesHook((colors) => ({
  preview: { padding: SPACE.md, borderWidth: 1, borderColor: colors.border, borderRadius: RADII.card },
}));
