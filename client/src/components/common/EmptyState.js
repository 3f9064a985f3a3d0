import { StyleSheet } from 'react-native';
import { SPACE } from '../../constants/theme';
import { ArtworkScene } from './ArtworkScene';
import { BannerCard } from './BannerCard';
import { Button } from './Button';

/** Artwork, one sentence and the next action. children follow the button. */
export function EmptyState({ emoji, sideEmojis, title, message, actionLabel, actionIcon, onAction, children }) {
  const banner = <ArtworkScene emoji={emoji} sideEmojis={sideEmojis} height={170} />;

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
