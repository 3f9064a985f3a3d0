import { StyleSheet } from 'react-native';
import { SPACE } from '../../constants/theme';
import { useLayout } from '../../hooks/useLayout';
import { ArtworkScene } from './ArtworkScene';
import { BannerCard } from './BannerCard';
import { Button } from './Button';

const ARTWORK_HEIGHT = 170;
// Lower artwork keeps the button on the screen when the text takes more lines.
const COMPACT_ARTWORK_HEIGHT = 116;

/** Artwork, one sentence and the next action. children follow the button. */
export function EmptyState({ emoji, sideEmojis, title, message, actionLabel, actionIcon, onAction, children }) {
  const { isLargeText, isNarrow } = useLayout();
  const artworkHeight = isLargeText || isNarrow ? COMPACT_ARTWORK_HEIGHT : ARTWORK_HEIGHT;
  const banner = <ArtworkScene emoji={emoji} sideEmojis={sideEmojis} height={artworkHeight} />;

  return (
    <BannerCard banner={banner} title={title} message={message} textAlign="center" gap="sm">
      {Boolean(actionLabel) && (
        <Button label={actionLabel} icon={actionIcon} onPress={onAction} style={styles.action} />
      )}
      {children}
    </BannerCard>
  );
}

const styles = StyleSheet.create({
  action: { marginTop: SPACE.sm },
});
