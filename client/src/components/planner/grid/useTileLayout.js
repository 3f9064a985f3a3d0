import { TEXT_VARIANTS } from '../../../constants/theme';
import { useLayout } from '../../../hooks/useLayout';

export const MIN_PICTURE_HEIGHT = 37;

const CAPTION_PADDING = 5;

/** Returns the sizes that all tiles of the grid share, so that its rows are equally high. */
export function useTileLayout() {
  const { isNarrow, textScale } = useLayout();
  const titleLineCount = isNarrow || textScale > 1 ? 2 : 1;
  const captionHeight = titleLineCount * TEXT_VARIANTS.micro.lineHeight * textScale + CAPTION_PADDING;
  return { titleLineCount, captionHeight, minRowHeight: MIN_PICTURE_HEIGHT + captionHeight };
}
