import { StyleSheet } from 'react-native';
import { SPACE } from '../../constants/theme';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Column } from '../common/Column';

/** A card with banner on top, then caption, title and children. */
export function BannerCard({ banner, caption, title, children }) {
  return (
    <Card isFlush>
      {banner}
      <Column gap="md" style={styles.body}>
        <Column>
          <AppText variant="caption" color="secondaryText">
            {caption}
          </AppText>
          <AppText role="heading" variant="heading">
            {title}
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
