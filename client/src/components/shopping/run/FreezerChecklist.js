import { getFoodPicture } from '@thyme-left/domain/foods';
import { planLineStorage } from '@thyme-left/domain/shopping';
import { StyleSheet } from 'react-native';
import { useFoodDefaults } from '../../../hooks/usePantry';
import { useTextContext } from '../../../hooks/useShoppingLists';
import { useToday } from '../../../hooks/useStoreValue';
import { formatLineTitle } from '../../../utils/shoppingText';
import { AppText } from '../../common/AppText';
import { Column } from '../../common/Column';
import { SectionHeading } from '../../common/SectionHeading';
import { ToggleRow } from '../../common/ToggleRow';

/**
 * The lines that the plan freezes on arrival. Those of unfrozenItemIds are unchecked, and onToggle receives an item's
 * id.
 */
export function FreezerChecklist({ lines, unfrozenItemIds, onToggle }) {
  const { t, format } = useTextContext();
  const shoppingDate = useToday();
  const foodDefaults = useFoodDefaults();
  const frozenLines = lines
    .map((line) => ({ ...line, ...planLineStorage(line, { shoppingDate, foodDefaults }) }))
    .filter((line) => line.frozenShare > 0);

  function formatFrozenPart({ amounts: [{ amount, unit }], frozenShare }) {
    const frozenAmount = format.formatExactQuantity(amount * frozenShare, unit);
    return t(frozenShare < 1 ? 'shopping.finish.freezePart' : 'shopping.finish.freezeAll', { amount: frozenAmount });
  }

  if (frozenLines.length === 0) {
    return null;
  }
  return (
    <Column>
      <SectionHeading title={t('shopping.finish.freezeTitle')} />
      <AppText variant="caption" color="secondaryText">
        {t('shopping.finish.freezeHint')}
      </AppText>
      {frozenLines.map((line) => (
        <ToggleRow
          key={line.id}
          emoji={getFoodPicture(line.item)}
          title={formatLineTitle(line, format)}
          subtitle={formatFrozenPart(line)}
          value={!unfrozenItemIds.includes(line.item.id)}
          onChange={() => onToggle(line.item.id)}
          style={styles.row}
        />
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: 0 },
});
