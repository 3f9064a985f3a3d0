import { clamp } from 'es-toolkit';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedProps, withTiming } from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';
import { useTheme } from '../../hooks/useTheme';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

/** progress runs from 0 to 1. children are centered inside the ring, and label describes it to screen readers. */
export function ProgressRing({ progress, label, size = 48, strokeWidth = 4, color = 'accent', children }) {
  const { colors } = useTheme();
  const radius = (size - strokeWidth) / 2;
  const circumference = 2 * Math.PI * radius;
  const dashOffset = circumference * (1 - clamp(progress, 0, 1));
  const arcProps = useAnimatedProps(() => ({ strokeDashoffset: withTiming(dashOffset, { duration: 450 }) }));
  const circleProps = { cx: size / 2, cy: size / 2, r: radius, strokeWidth, fill: 'none' };

  return (
    <View accessible role="img" aria-label={label} style={[styles.ring, { width: size, height: size }]}>
      <View style={styles.drawing}>
        <Svg width={size} height={size}>
          <Circle {...circleProps} stroke={colors.track} />
          <AnimatedCircle
            {...circleProps}
            stroke={colors[color]}
            strokeLinecap={progress > 0 ? 'round' : 'butt'}
            strokeDasharray={circumference}
            animatedProps={arcProps}
          />
        </Svg>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center' },
  drawing: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
