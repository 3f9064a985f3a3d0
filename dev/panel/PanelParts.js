import { Pressable, StyleSheet, Text, View } from 'react-native';

export function PanelSection({ title, children }) {
  return (
    <View role="group" aria-label={title} style={styles.section}>
      <Text style={styles.title}>{title}</Text>
      {children}
    </View>
  );
}

export function PanelRow({ children }) {
  return <View style={styles.row}>{children}</View>;
}

export function PanelText({ isStrong = false, children }) {
  return <Text style={[styles.text, isStrong && styles.strongText]}>{children}</Text>;
}

export function PanelButton({ label, onPress, isActive = false }) {
  return (
    <Pressable role="button" onPress={onPress} style={[styles.button, isActive && styles.activeButton]}>
      <Text style={[styles.text, styles.strongText, isActive && styles.activeText]}>{label}</Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  section: { gap: 8, padding: 12, borderRadius: 14, backgroundColor: '#FFFFFF' },
  title: { fontSize: 11, fontWeight: '700', letterSpacing: 0.6, textTransform: 'uppercase', color: '#525F66' },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 6 },
  text: { fontSize: 13, color: '#1A1D1E' },
  strongText: { fontWeight: '600' },
  button: { paddingHorizontal: 10, paddingVertical: 7, borderRadius: 8, backgroundColor: '#E8F0E8' },
  activeButton: { backgroundColor: '#2E7D32' },
  activeText: { color: '#FFFFFF' },
});
