import { countRemainingItems, listActiveLists } from '@thyme-left/domain/shopping';
import { compact } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useListItems } from '../../../hooks/useShoppingLists';
import { useStoreValue } from '../../../hooks/useStoreValue';
import { DETAIL_SEPARATOR, getListName } from '../../../utils/shoppingText';
import { Chip } from '../../common/Chip';
import { HorizontalScroller } from '../../common/HorizontalScroller';

/** Switches between lists, once there are several. */
export function ListTabs({ listId, onSelect }) {
  const { t } = useTranslation();
  const lists = listActiveLists(useStoreValue('shopping', (state) => state.shoppingLists));
  const listItems = useListItems();

  function formatLabel(list) {
    return compact([getListName(list, t), countRemainingItems(listItems, list.id)]).join(DETAIL_SEPARATOR);
  }

  if (lists.length === 1) {
    return null;
  }
  return (
    <HorizontalScroller>
      {lists.map((list) => (
        <Chip
          key={list.id}
          role="radio"
          label={formatLabel(list)}
          numberOfLines={1}
          isSelected={list.id === listId}
          onPress={() => onSelect(list.id)}
          style={styles.tab}
        />
      ))}
    </HorizontalScroller>
  );
}

const styles = StyleSheet.create({
  tab: { maxWidth: 260 },
});
