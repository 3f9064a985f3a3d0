import { StyleSheet } from 'react-native';
import { SPACE } from '../../constants/theme';
import { AppText } from './AppText';
import { Card } from './Card';
import { Column } from './Column';

/** A card with banner on top, then title between the optional caption and message, then children. */
export function BannerCard({ banner, caption, title, message, textAlign, gap = 'md', children }) {
  return (
    <Card isFlush>
      {banner}
      <Column gap={gap} style={styles.body}>
        <Column>
          {Boolean(caption) && (
            <AppText variant="caption" color="secondaryText" align={textAlign}>
              {caption}
            </AppText>
          )}
          <AppText role="heading" variant="heading" align={textAlign}>
            {title}
          </AppText>
          {Boolean(message) && (
            <AppText color="secondaryText" align={textAlign} style={styles.message}>
              {message}
            </AppText>
          )}
        </Column>
        {children}
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  body: { padding: SPACE.lg },
  message: { marginTop: SPACE.xs },
});
