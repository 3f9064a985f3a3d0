import { StyleSheet } from 'react-native';
import { SPACE } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';
import { AppText } from '../common/AppText';
import { ArtworkScene } from '../common/ArtworkScene';
import { Card } from '../common/Card';
import { Column } from '../common/Column';

/** A card that opens a screen: a short band of artwork, a heading, one sentence and children. */
export function HeroCard({ emojis: [emoji, ...sideEmojis], title, message, children }) {
  const { colors } = useTheme();

  return (
    <Card isFlush>
      <ArtworkScene
        emoji={emoji}
        sideEmojis={sideEmojis}
        height={116}
        style={{ backgroundColor: colors.artworkTints[0] }}
      />
      <Column gap="lg" style={styles.body}>
        <Column gap="xs">
          <AppText role="heading" variant="heading" align="center">
            {title}
          </AppText>
          <AppText color="secondaryText" align="center">
            {message}
          </AppText>
        </Column>
        {children}
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  body: { padding: SPACE.lg },
});
