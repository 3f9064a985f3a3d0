import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { createStylesHook } from '../../../hooks/useTheme';
import { SwipeActions } from './SwipeActions';
import { useSwipeGesture } from './useSwipeGesture';

const ACTION_WIDTH = 78;

/**
 * Reveals actions, [{ name, label, icon, color, onPress }], on a swipe to the left. children is a function of
 * isRevealed. Unlike ReanimatedSwipeable, a row at rest mounts no animated view, which keeps a long list fast.
 */
export function SwipeableRow({ recordId, actions, isEnabled, style, children }) {
  const styles = useStyles();
  const width = actions.length * ACTION_WIDTH;
  const { swipeGesture, swipeDistance, isRevealed, closeSwipe } = useSwipeGesture({ recordId, width, isEnabled });

  return (
    <GestureDetector gesture={swipeGesture} touchAction="pan-y">
      <View collapsable={false} style={[styles.surface, style]}>
        {children(isRevealed)}
        {isRevealed && (
          <SwipeActions actions={actions} width={width} swipeDistance={swipeDistance} onClose={closeSwipe} />
        )}
      </View>
    </GestureDetector>
  );
}

const useStyles = createStylesHook((colors) => ({
  surface: { overflow: 'hidden', backgroundColor: colors.surface },
}));
