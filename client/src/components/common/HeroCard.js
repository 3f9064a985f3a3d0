import { useTheme } from '../../hooks/useTheme';
import { ArtworkScene } from './ArtworkScene';
import { BannerCard } from './BannerCard';

/** The first card of a screen: low artwork, a heading, one sentence and children. */
export function HeroCard({ emojis: [emoji, ...sideEmojis], title, message, children }) {
  const { colors } = useTheme();
  const banner = (
    <ArtworkScene
      emoji={emoji}
      sideEmojis={sideEmojis}
      height={116}
      style={{ backgroundColor: colors.artworkTints[0] }}
    />
  );

  return (
    <BannerCard banner={banner} title={title} message={message} textAlign="center" gap="lg">
      {children}
    </BannerCard>
  );
}
