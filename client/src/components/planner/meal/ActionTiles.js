import { View } from 'react-native';
import { RADII, SPACE } from '../../../constants/theme';
import { useLayout } from '../../../hooks/useLayout';
import { createStylesHook } from '../../../hooks/useTheme';
import { AppText } from '../../common/AppText';
import { Icon } from '../../common/Icon';
import { Touchable } from '../../common/Touchable';

/** A grid of buttons. actions is [{ label, icon, onPress, isActive? }]. */
export function ActionTiles({ actions }) {
  const styles = useStyles();
  const { isLargeText } = useLayout();

  return (
    <View style={styles.grid}>
      {actions.map(({ label, icon, onPress, isActive }) => (
        <Touchable
          key={label}
          onPress={onPress}
          style={[styles.tile, isLargeText && styles.wideTile, isActive && styles.activeTile]}
        >
          <Icon name={icon} color="primary" size={22} />
          <AppText variant="badge" align="center" maxScale={isLargeText ? undefined : 1.1}>
            {label}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
  tile: {
    flexGrow: 1,
    flexBasis: '21%',
    alignItems: 'center',
    gap: 2,
    paddingVertical: 9,
    borderRadius: RADII.control,
    backgroundColor: colors.mutedSurface,
  },
  wideTile: { flexBasis: '45%' },
  activeTile: { backgroundColor: colors.successFill, boxShadow: `inset 0 0 0 1.5px ${colors.primary}` },
}));
