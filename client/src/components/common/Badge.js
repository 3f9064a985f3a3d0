import { StyleSheet, View } from 'react-native';
import { RADII, SPACE } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';
import { AppText } from './AppText';
import { Icon } from './Icon';

/** tone is 'neutral', 'success', 'warning', 'danger' or 'info'. */
export function Badge({ label, tone = 'neutral', icon, style }) {
  const { colors } = useTheme();

  return (
    <View style={[styles.badge, { backgroundColor: colors[`${tone}Fill`] }, style]}>
      {icon && <Icon name={icon} size={13} color={tone} />}
      <AppText variant="badge" color={tone} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.xs,
    paddingHorizontal: 9,
    paddingVertical: SPACE.xs,
    borderRadius: RADII.control,
  },
  label: { flexShrink: 1 },
});
