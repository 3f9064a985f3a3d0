import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import { RADII } from '../../constants/theme';
import { createStylesHook, useTheme } from '../../hooks/useTheme';

export function ScreenBackground({ children }) {
  const { colors } = useTheme();
  const styles = useStyles();

  return (
    <View style={styles.screen}>
      <LinearGradient colors={colors.backgroundGradient} style={[StyleSheet.absoluteFill, styles.gradient]}>
        <View style={[styles.circle, styles.topCircle]} />
        <View style={[styles.circle, styles.bottomCircle]} />
      </LinearGradient>
      {children}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  screen: { flex: 1, backgroundColor: colors.backgroundGradient[0] },
  gradient: { overflow: 'hidden' },
  circle: { position: 'absolute', borderRadius: RADII.pill, backgroundColor: colors.backgroundCircle },
  topCircle: { top: -40, left: -110, width: 380, height: 380 },
  bottomCircle: { right: -170, bottom: -130, width: 340, height: 340 },
}));
