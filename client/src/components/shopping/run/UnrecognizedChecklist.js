import { getFoodPicture } from '@thyme-left/domain/foods';
import { isUnrecognizedItem } from '@thyme-left/domain/shopping';
import { StyleSheet } from 'react-native';
import { useTextContext } from '../../../hooks/useShoppingLists';
import { formatLineTitle } from '../../../utils/shoppingText';
import { Column } from '../../common/Column';
import { SectionHeading } from '../../common/SectionHeading';
import { ToggleRow } from '../../common/ToggleRow';

/** The lines that may not be food. Those of nonFoodItemIds are switched off, and onToggle receives an item's id. */
export function UnrecognizedChecklist({ lines, nonFoodItemIds, onToggle }) {
  const { t, format } = useTextContext();
  const unrecognizedLines = lines.filter((line) => isUnrecognizedItem(line.item));
  const isFood = (line) => !nonFoodItemIds.includes(line.item.id);

  if (unrecognizedLines.length === 0) {
    return null;
  }

  return (
    <Column>
      <SectionHeading title={t('shopping.finish.unrecognizedTitle')} />
      {unrecognizedLines.map((line) => (
        <ToggleRow
          key={line.id}
          emoji={getFoodPicture(line.item)}
          title={formatLineTitle(line, format)}
          subtitle={t(isFood(line) ? 'shopping.finish.food' : 'shopping.finish.nonFood')}
          value={isFood(line)}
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
