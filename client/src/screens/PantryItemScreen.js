import { findCurrentBatch } from '@thyme-left/domain/pantry';
import { useState } from 'react';
import { ItemDetails } from '../components/pantry/item/ItemDetails';
import { MissingItem } from '../components/pantry/MissingItem';
import { usePantryItem, usePantryItems } from '../hooks/usePantry';

export function PantryItemScreen({ navigation, route }) {
  // removedItem stays rendered during the exit transition.
  const [removedItem, setRemovedItem] = useState(null);
  const pantryItems = usePantryItems();
  const storedItem = usePantryItem(route.params.itemId);
  const item = removedItem ?? (storedItem && findCurrentBatch(pantryItems, storedItem));

  function leaveScreen() {
    setRemovedItem(item);
    navigation.goBack();
  }

  return item ? <ItemDetails item={item} onRemove={leaveScreen} /> : <MissingItem />;
}
