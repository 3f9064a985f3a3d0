import { View } from 'react-native';
import { RADII } from '../../constants/theme';
import { createStylesHook } from '../../hooks/useTheme';
import { Touchable } from './Touchable';

const SHADOW_OFFSET = 4;

/** The outlined surface with a solid offset shadow that marks a recipe. It has no padding. */
export function OutlinedCard({ style, ...props }) {
  const styles = useStyles();
  const Container = props.onPress ? Touchable : View;

  return <Container style={[styles.card, style]} {...props} />;
}

const useStyles = createStylesHook((colors) => ({
  card: {
    marginRight: SHADOW_OFFSET,
    marginBottom: SHADOW_OFFSET,
    overflow: 'hidden',
    borderWidth: 2,
    borderColor: colors.outline,
    borderRadius: RADII.recipeCard,
    backgroundColor: colors.surface,
    boxShadow: `${SHADOW_OFFSET}px ${SHADOW_OFFSET}px 0 ${colors.outline}`,
  },
}));
