import { FlashList } from '@shopify/flash-list';

// A list that is filtered or sorted again stays at its scroll offset instead of following its first visible row.
const FIXED_SCROLL_OFFSET = { disabled: true };

/** A FlashList with the behavior that all of the app's long lists share. */
export function VirtualList(listProps) {
  return (
    <FlashList
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={FIXED_SCROLL_OFFSET}
      {...listProps}
    />
  );
}
