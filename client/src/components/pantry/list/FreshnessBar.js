import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RADII, SPACE } from '../../../constants/theme';
import { useTheme } from '../../../hooks/useTheme';
import { AppText } from '../../common/AppText';
import { Card } from '../../common/Card';
import { Row } from '../../common/Row';

/** The shares of the pantry that are due, to use soon and fresh. counts is by expiry status. */
export function FreshnessBar({ counts }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const segments = [
    { key: 'expired', count: counts.expired, color: 'danger', textColor: 'danger' },
    { key: 'today', count: counts.today, color: 'dangerGraphic', textColor: 'danger' },
    { key: 'soon', count: counts.soon, color: 'warningGraphic', textColor: 'warning' },
    { key: 'fresh', count: counts.fresh + counts.undated, color: 'accent', textColor: 'success' },
  ].filter(({ count }) => count > 0);

  if (segments.length === 0) {
    return null;
  }
  return (
    <Card accessible style={styles.card}>
      <Row style={styles.bar}>
        {segments.map(({ key, count, color }) => (
          <View key={key} style={[styles.segment, { flexGrow: count, backgroundColor: colors[color] }]} />
        ))}
      </Row>
      <Row wraps justify="space-between">
        {segments.map(({ key, count, textColor }) => (
          <AppText key={key} variant="badge" color={textColor} maxScale={1.7}>
            {t(`pantry.freshness.${key}`, { count })}
          </AppText>
        ))}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACE.sm, paddingVertical: SPACE.md },
  bar: { gap: 3 },
  segment: { minWidth: 10, height: 8, borderRadius: RADII.pill },
});
