import { useState } from 'react';
import { ItemForm } from '../components/pantry/form/ItemForm';
import { MissingItem } from '../components/pantry/MissingItem';
import { usePantryItem } from '../hooks/usePantry';

export function ItemFormScreen({ route }) {
  const [savedCount, setSavedCount] = useState(0);
  const { itemId, draft, scan } = route.params ?? {};
  const item = usePantryItem(itemId);

  if (itemId && !item) {
    return <MissingItem />;
  }
  return (
    <ItemForm
      key={savedCount}
      item={item}
      draft={savedCount === 0 ? draft : undefined}
      scan={scan}
      onAddMore={() => setSavedCount(savedCount + 1)}
    />
  );
}
