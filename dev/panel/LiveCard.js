import { FOCUS_THEME } from '@thyme-left/client/src/constants/theme';
import { Pressable, StyleSheet, Text, View } from 'react-native';

const { colors } = FOCUS_THEME;

export function LiveCard({ title, value, body, onPress }) {
  return (
    <Pressable role="link" onPress={onPress} style={styles.card}>
      <View style={styles.header}>
        <Text numberOfLines={1} style={styles.title}>
          {title}
        </Text>
        <Text style={styles.value}>{value}</Text>
      </View>
      {body && (
        <Text numberOfLines={2} style={styles.body}>
          {body}
        </Text>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  card: { gap: 4, padding: 12, borderRadius: 18, backgroundColor: colors.backgroundGradient[0] },
  header: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  title: { flex: 1, fontSize: 16, fontWeight: '700', color: colors.text },
  value: { fontSize: 18, fontWeight: '700', color: colors.accent },
  body: { fontSize: 13, color: colors.secondaryText },
});
