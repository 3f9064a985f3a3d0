import { StyleSheet } from 'react-native';
import { SPACE } from '../../constants/theme';
import { useLayout } from '../../hooks/useLayout';
import { AppText } from './AppText';
import { Card } from './Card';
import { Column } from './Column';

/** A card of figures side by side, or one per line at large text sizes. stats is [{ value, label, color? }]. */
export function StatGroup({ stats, style, ...cardProps }) {
  const { isLargeText } = useLayout();

  return (
    <Card style={[styles.card, style]} {...cardProps}>
      {stats.map(({ value, label, color = 'success' }) => (
        <Column key={label} accessible align="center" style={isLargeText ? styles.inlineStat : styles.stat}>
          <AppText variant="section" color={color} align="center">
            {value}
          </AppText>
          <AppText variant="caption" color="secondaryText" align="center">
            {label}
          </AppText>
        </Column>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm, paddingHorizontal: SPACE.sm, paddingVertical: 10 },
  stat: { flexGrow: 1, maxWidth: '100%' },
  inlineStat: {
    width: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: SPACE.sm,
    paddingHorizontal: SPACE.sm,
  },
});
