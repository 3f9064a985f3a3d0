import { getItemPicture } from '@thyme-left/domain/pantry';
import { View } from 'react-native';
import { SPACE } from '../../constants/theme';
import { useLayout } from '../../hooks/useLayout';
import { createStylesHook } from '../../hooks/useTheme';
import { playSelectionHaptic } from '../../utils/haptics';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { CheckCircle } from '../common/CheckCircle';
import { Picture } from '../common/Picture';

export function CommonFoodTile({ draft, isSelected, onPress }) {
  const styles = useStyles();
  const { isLargeText, isNarrow } = useLayout();

  function handlePress() {
    playSelectionHaptic();
    onPress();
  }

  return (
    <View style={[styles.cell, isLargeText && styles.wideCell]}>
      <Card
        role="checkbox"
        aria-checked={isSelected}
        aria-label={draft.name}
        onPress={handlePress}
        style={[styles.tile, isSelected && styles.selected]}
      >
        <Picture emoji={getItemPicture(draft)} size={38} />
        <AppText variant={isNarrow ? 'micro' : 'badge'} align="center">
          {draft.name}
        </AppText>
        {isSelected && (
          <View style={styles.check}>
            <CheckCircle isChecked size={18} />
          </View>
        )}
      </Card>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  cell: { width: '25%', padding: SPACE.xs },
  wideCell: { width: '50%' },
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    gap: 2,
    paddingHorizontal: 0,
    paddingVertical: SPACE.sm,
    borderWidth: 1.5,
    borderColor: colors.surface,
    borderRadius: 18,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.successFill },
  check: { position: 'absolute', top: 3, right: 3 },
}));
