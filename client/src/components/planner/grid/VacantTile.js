import { View } from 'react-native';
import { RADII } from '../../../constants/theme';
import { usePlannerText } from '../../../hooks/usePlannerText';
import { createStylesHook } from '../../../hooks/useTheme';
import { AppText } from '../../common/AppText';
import { Icon } from '../../common/Icon';
import { Picture } from '../../common/Picture';
import { getVacantCellEmoji } from '../vacantCellEmoji';

/** The content of a grid cell without a recipe: empty, eating out, or planned with a recipe that was deleted. */
export function VacantTile({ cell }) {
  const styles = useStyles();
  const { formatCellContent } = usePlannerText();

  if (!cell.slot) {
    return (
      <View style={[styles.tile, cell.isEditable && styles.open]}>
        {cell.isEditable && <Icon name="add" color="primary" size={22} />}
      </View>
    );
  }

  return (
    <View style={styles.tile}>
      <Picture emoji={getVacantCellEmoji(cell)} size={26} />
      <AppText variant="micro" color="secondaryText" align="center">
        {formatCellContent(cell)}
      </AppText>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 1,
    padding: 2,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.secondaryText,
    borderRadius: RADII.control,
  },
  open: { borderColor: colors.accent, backgroundColor: colors.artworkHalo },
}));
