import { View } from 'react-native';
import { RADII, SPACE } from '../../constants/theme';
import { createStylesHook } from '../../hooks/useTheme';
import { AppText } from './AppText';

const MAX_SHOWN_COUNT = 99;

/** Shows count over its parent, at the offsets in style. It renders nothing when count is 0. */
export function CountBadge({ count, style }) {
  const styles = useStyles();

  if (count === 0) {
    return null;
  }
  return (
    <View style={[styles.badge, style]}>
      <AppText variant="micro" color="onPrimary" maxScale={1}>
        {count > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : count}
      </AppText>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  badge: {
    position: 'absolute',
    minWidth: 19,
    height: 19,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACE.xs,
    borderRadius: RADII.pill,
    backgroundColor: colors.primary,
  },
}));
