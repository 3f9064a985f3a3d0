import { FlashList } from '@shopify/flash-list';
import { startTransition, useState } from 'react';
import { VirtualListCell } from './VirtualListCell';

// A list that is filtered or sorted again stays at its scroll offset instead of following its first visible row.
const FIXED_SCROLL_OFFSET = { disabled: true };
// FlashList's default on iOS and Android.
const DRAW_DISTANCE = 250;

/** A FlashList with the behavior that all of the app's long lists share. Its first frame has only the visible rows. */
export function VirtualList(listProps) {
  const [isLoaded, setIsLoaded] = useState(false);

  return (
    <FlashList
      CellRendererComponent={VirtualListCell}
      drawDistance={isLoaded ? DRAW_DISTANCE : 0}
      onLoad={() => startTransition(() => setIsLoaded(true))}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={FIXED_SCROLL_OFFSET}
      {...listProps}
    />
  );
}
