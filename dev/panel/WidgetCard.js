import { Picture } from '@thyme-left/client/src/components/common/Picture';
import { StyleSheet, Text, View } from 'react-native';

export function WidgetCard({ entry, colors }) {
  function renderBadge(text, tone) {
    return <Text style={[styles.badge, { color: colors[tone], backgroundColor: colors[`${tone}Fill`] }]}>{text}</Text>;
  }

  return (
    <View style={[styles.card, { backgroundColor: colors.surface, borderColor: colors.border }]}>
      <View style={[styles.streak, { backgroundColor: colors.successFill }]}>
        <Picture emoji={entry.isDayCounted ? '🔥' : '⏳'} size={24} />
        <Text style={[styles.count, { color: colors.text }]}>{entry.streakText}</Text>
        <Text style={[styles.caption, { color: colors.secondaryText }]}>{entry.streakLabel}</Text>
        <Text style={[styles.caption, { color: colors.info }]}>{entry.freezeText}</Text>
      </View>
      <View style={styles.rows}>
        <View style={styles.row}>
          <Text style={[styles.heading, { color: colors.text }]}>{entry.heading}</Text>
          {entry.expiredText !== '' && renderBadge(entry.expiredText, 'danger')}
        </View>
        {entry.rows.map((row) => (
          <View key={row.id} style={styles.row}>
            <Picture emoji={row.emoji} size={18} />
            <Text numberOfLines={1} style={[styles.name, { color: colors.text }]}>
              {row.name}
            </Text>
            {renderBadge(row.daysLeftText, row.tone)}
          </View>
        ))}
        {entry.rows.length === 0 && (
          <Text style={[styles.caption, { color: colors.secondaryText }]}>{entry.emptyText}</Text>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { height: 132, flexDirection: 'row', gap: 10, padding: 10, borderWidth: 1, borderRadius: 20 },
  streak: { width: 76, alignItems: 'center', justifyContent: 'center', gap: 2, borderRadius: 14 },
  count: { fontSize: 26, fontWeight: '800' },
  caption: { fontSize: 11, fontWeight: '600' },
  rows: { flex: 1, gap: 9, paddingTop: 2 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 5 },
  heading: { flex: 1, fontSize: 14, fontWeight: '800' },
  name: { flex: 1, fontSize: 12, fontWeight: '600' },
  badge: { paddingHorizontal: 6, paddingVertical: 2, borderRadius: 9, fontSize: 10, fontWeight: '700' },
});
