import { getItemKey } from '@thyme-left/domain/pantry';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MIN_TOUCH_SIZE, SPACE } from '../../constants/theme';
import { useLayout } from '../../hooks/useLayout';
import { usePantryItems } from '../../hooks/usePantry';
import { usePantryCommands } from '../../hooks/usePantryCommands';
import { useQuickAddItems } from '../../hooks/useQuickAddItems';
import { toggleValue } from '../../utils/toggleValue';
import { Button } from '../common/Button';
import { Column } from '../common/Column';
import { SectionHeading } from '../common/SectionHeading';
import { CommonFoodTile } from './CommonFoodTile';

const INITIAL_TILE_COUNT = 8;
const TILE_COUNT_INCREMENT = 16;

/** Foods that are not in stock, most bought first. The user ticks any number and adds them with their defaults. */
export function CommonFoodGrid() {
  const { t } = useTranslation();
  const { isLargeText } = useLayout();
  const commands = usePantryCommands();
  const pantryItems = usePantryItems();
  const quickAddItems = useQuickAddItems();
  const [tileCount, setTileCount] = useState(INITIAL_TILE_COUNT);
  const [selectedNames, setSelectedNames] = useState([]);

  const drafts = useMemo(() => {
    const stockedKeys = new Set(pantryItems.filter((item) => item.qty > 0).map(getItemKey));
    return quickAddItems.filter((draft) => !stockedKeys.has(getItemKey(draft)));
  }, [pantryItems, quickAddItems]);
  const selectedDrafts = drafts.filter((draft) => selectedNames.includes(draft.name));
  const hasSelection = selectedDrafts.length > 0;
  const isButtonInHeader = tileCount === INITIAL_TILE_COUNT && !isLargeText;

  async function addSelectedFoods() {
    if (await commands.addItems(selectedDrafts)) {
      setSelectedNames([]);
    }
  }

  if (drafts.length === 0) {
    return null;
  }
  return (
    <Column gap="sm">
      <SectionHeading
        title={t(pantryItems.length === 0 ? 'pantry.grid.firstTitle' : 'pantry.grid.title')}
        style={styles.header}
      >
        {hasSelection && isButtonInHeader && (
          <Button isSmall label={t('pantry.grid.add', { count: selectedDrafts.length })} onPress={addSelectedFoods} />
        )}
      </SectionHeading>
      <View style={styles.grid}>
        {drafts.slice(0, tileCount).map((draft) => (
          <CommonFoodTile
            key={draft.name}
            draft={draft}
            isSelected={selectedNames.includes(draft.name)}
            onPress={() => setSelectedNames((names) => toggleValue(names, draft.name))}
          />
        ))}
      </View>
      {hasSelection && !isButtonInHeader && (
        <Button label={t('pantry.addCount', { count: selectedDrafts.length })} onPress={addSelectedFoods} />
      )}
      {drafts.length > tileCount && (
        <Button
          isSmall
          variant="text"
          label={t('pantry.grid.more')}
          onPress={() => setTileCount(tileCount + TILE_COUNT_INCREMENT)}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  // The height of the button is reserved, so that the tiles do not move when it appears.
  header: { minHeight: MIN_TOUCH_SIZE, marginTop: 0, alignContent: 'center' },
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -SPACE.xs },
});
