import { ScrollView, StyleSheet } from 'react-native';
import { SPACE } from '../../constants/theme';

/** A row of chips or tiles that scrolls to the edges of the screen or card that pads it. */
export function HorizontalScroller({ children }) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SPACE.lg },
  content: { gap: SPACE.sm, paddingHorizontal: SPACE.lg },
});
