import { StyleSheet } from 'react-native';
import { SPACE } from '../../constants/theme';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Column } from '../common/Column';
import { Picture } from '../common/Picture';

/** A low card with a picture, a title and a sentence. children are at its right. */
export function HeadlineCard({ emoji, title, message, children, ...cardProps }) {
  return (
    <Card style={styles.card} {...cardProps}>
      <Picture emoji={emoji} size={42} />
      <Column fills>
        <AppText variant="row">{title}</AppText>
        <AppText variant="caption" color="secondaryText">
          {message}
        </AppText>
      </Column>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: SPACE.md, paddingVertical: 10 },
});
