import { memo } from 'react';
import { View } from 'react-native';
import { SPACE } from '../../constants/theme';
import { createStylesHook } from '../../hooks/useTheme';

export const Divider = memo(function Divider({ isInset = false }) {
  const styles = useStyles();
  return <View style={[styles.divider, isInset && styles.inset]} />;
});

const useStyles = createStylesHook((colors) => ({
  divider: { height: 1, backgroundColor: colors.border },
  inset: { marginHorizontal: SPACE.lg },
}));
