import { StyleSheet } from 'react-native';
import { SPACE } from '../../constants/theme';
import { AppText } from './AppText';
import { ArtworkScene } from './ArtworkScene';
import { Button } from './Button';
import { Card } from './Card';
import { Column } from './Column';

/** Artwork, one sentence and the next action. children follow the button. */
export function EmptyState({ emoji, sideEmojis, title, message, actionLabel, actionIcon, onAction, children }) {
  return (
    <Card isFlush>
      <ArtworkScene emoji={emoji} sideEmojis={sideEmojis} height={170} />
      <Column gap="sm" style={styles.body}>
        <AppText role="heading" variant="heading" align="center">
          {title}
        </AppText>
        <AppText color="secondaryText" align="center">
          {message}
        </AppText>
        {Boolean(actionLabel) && (
          <Button label={actionLabel} icon={actionIcon} onPress={onAction} style={styles.action} />
        )}
        {children}
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  body: { padding: 20 },
  action: { marginTop: SPACE.sm },
});
