import { getItemPicture } from '@thyme-left/domain/pantry';
import { memo } from 'react';
import { Chip } from '../common/Chip';
import { HorizontalScroller } from '../common/HorizontalScroller';

const MAX_CHIP_COUNT = 10;

/** A scrolling row of foods to choose from. onSelect receives the name. */
export const SuggestionChips = memo(function SuggestionChips({ drafts, onSelect }) {
  if (drafts.length === 0) {
    return null;
  }
  // The key resets the scroll position when the best suggestion changes.
  return (
    <HorizontalScroller key={drafts[0].name}>
      {drafts.slice(0, MAX_CHIP_COUNT).map((draft) => (
        <Chip key={draft.name} label={draft.name} emoji={getItemPicture(draft)} onPress={() => onSelect(draft.name)} />
      ))}
    </HorizontalScroller>
  );
});
