import { range } from 'es-toolkit';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { Easing, useSharedValue, withTiming } from 'react-native-reanimated';
import { ConfettiPiece } from './ConfettiPiece';

const PIECE_COUNT = 22;
const ANIMATION_MS = 900;

/** Pieces that move outward from the center of the parent once, and stay as decoration. */
export function Confetti() {
  const expansion = useSharedValue(0);

  useEffect(() => {
    expansion.set(withTiming(1, { duration: ANIMATION_MS, easing: Easing.out(Easing.exp) }));
  }, [expansion]);

  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.area]}>
      {range(PIECE_COUNT).map((index) => (
        <ConfettiPiece key={index} index={index} angle={(index / PIECE_COUNT) * 2 * Math.PI} expansion={expansion} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  area: { alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
});
