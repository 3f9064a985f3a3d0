import { isExpired } from '@thyme-left/domain/pantry';
import { useCallback, useState } from 'react';
import { usePantryCommands } from '../../hooks/usePantryCommands';
import { useToday } from '../../hooks/useStoreValue';
import { RemovalReasonSheet } from './RemovalReasonSheet';
import { UsedAmountSheet } from './UsedAmountSheet';

/**
 * Returns startConsuming(item), startDeleting(item), and the sheet that they open, which the screen renders.
 * onRemove runs after an item is deleted.
 */
export function useItemSheets(onRemove) {
  const today = useToday();
  const commands = usePantryCommands();
  const [consumedItem, setConsumedItem] = useState(null);
  const [expiredItem, setExpiredItem] = useState(null);

  const startDeleting = useCallback(
    async (item) => {
      if (item.qty > 0 && isExpired(item, today)) {
        setExpiredItem(item);
      } else if (await commands.deleteItems([item])) {
        onRemove?.();
      }
    },
    [today, commands, onRemove],
  );

  const itemSheet = (
    <>
      {consumedItem && (
        <UsedAmountSheet
          item={consumedItem}
          onSubmit={(qty) => commands.consumeItems([consumedItem], qty)}
          onClose={() => setConsumedItem(null)}
        />
      )}
      {expiredItem && (
        <RemovalReasonSheet item={expiredItem} onRemove={onRemove} onClose={() => setExpiredItem(null)} />
      )}
    </>
  );
  return { startConsuming: setConsumedItem, startDeleting, itemSheet };
}
