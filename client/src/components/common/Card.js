import { View } from 'react-native';
import { RADII, SPACE } from '../../constants/theme';
import { createStylesHook } from '../../hooks/useTheme';
import { Touchable } from './Touchable';

/** A rounded surface, which is a button when it has onPress. isFlush removes its padding. */
export function Card({ isFlush = false, style, ...props }) {
  const styles = useStyles();
  const Container = props.onPress ? Touchable : View;

  return <Container style={[styles.card, isFlush ? styles.flush : styles.padded, style]} {...props} />;
}

const useStyles = createStylesHook((colors) => ({
  card: {
    borderRadius: RADII.card,
    backgroundColor: colors.surface,
    boxShadow: `0 0 0 1px ${colors.cardEdge}, 0 4px 14px ${colors.shadow}`,
  },
  padded: { padding: SPACE.lg, gap: SPACE.md },
  flush: { overflow: 'hidden' },
}));
