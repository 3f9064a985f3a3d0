import { getFoodPicture } from '@thyme-left/domain/foods';
import { upperFirst } from 'es-toolkit';
import { StyleSheet } from 'react-native';
import { RADII, SPACE } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';
import { AppText } from '../common/AppText';
import { FieldFrame } from '../common/FieldFrame';
import { Picture } from '../common/Picture';
import { Row } from '../common/Row';

/** A labelled group of pantry or list items, each with its picture. It is absent when items is empty. */
export function FoodPillGroup({ label, items, tone }) {
  const { colors } = useTheme();
  if (items.length === 0) {
    return null;
  }

  return (
    <FieldFrame label={label}>
      <Row wraps gap="xs">
        {items.map((item) => (
          <Row key={item.name} gap="xs" style={[styles.pill, { backgroundColor: colors[`${tone}Fill`] }]}>
            <Picture emoji={getFoodPicture(item)} size={22} />
            <AppText variant="label" color={tone} style={styles.name}>
              {upperFirst(item.name)}
            </AppText>
          </Row>
        ))}
      </Row>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  pill: { maxWidth: '100%', paddingHorizontal: SPACE.sm, paddingVertical: 6, borderRadius: RADII.control },
  name: { flexShrink: 1 },
});
