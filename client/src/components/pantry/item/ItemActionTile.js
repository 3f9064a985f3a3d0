import { StyleSheet } from 'react-native';
import { SPACE } from '../../../constants/theme';
import { useLayout } from '../../../hooks/useLayout';
import { usePendingCallback } from '../../../hooks/usePendingCallback';
import { AppText } from '../../common/AppText';
import { Card } from '../../common/Card';
import { Column } from '../../common/Column';
import { Picture } from '../../common/Picture';

export function ItemActionTile({ emoji, label, caption, onPress }) {
  const { isLargeText, isNarrow } = useLayout();
  const [handlePress] = usePendingCallback(onPress);

  return (
    <Card onPress={handlePress} style={[styles.tile, (isLargeText || (isNarrow && caption)) && styles.wide]}>
      <Picture emoji={emoji} size={30} />
      <Column fills>
        <AppText variant="label">{label}</AppText>
        {Boolean(caption) && (
          <AppText variant="caption" color="secondaryText">
            {caption}
          </AppText>
        )}
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexBasis: '40%',
    flexGrow: 1,
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
    borderRadius: 18,
  },
  wide: { flexBasis: '100%' },
});
