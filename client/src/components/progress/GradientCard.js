import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import { FOCUS_THEME, RADII, SPACE } from '../../constants/theme';
import { ThemeContext } from '../../hooks/useTheme';
import { Touchable } from '../common/Touchable';

/** A card whose children use the emerald theme. It is a button when it has onPress. */
export function GradientCard({ style, children, ...props }) {
  const Container = props.onPress ? Touchable : View;

  return (
    <ThemeContext value={FOCUS_THEME}>
      <Container style={styles.card} {...props}>
        <LinearGradient colors={FOCUS_THEME.colors.backgroundGradient} style={[styles.content, style]}>
          <View style={styles.circle} />
          {children}
        </LinearGradient>
      </Container>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  card: { overflow: 'hidden', borderRadius: RADII.card },
  content: { gap: SPACE.md, padding: SPACE.lg },
  circle: {
    position: 'absolute',
    top: -110,
    right: -70,
    width: 220,
    height: 220,
    borderRadius: RADII.pill,
    backgroundColor: FOCUS_THEME.colors.backgroundCircle,
  },
});
