import { useEffect, useRef, useState } from 'react';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { createStylesHook } from '../../../hooks/useTheme';
import { SwipeActions } from './SwipeActions';

/**
 * Reveals actions, [{ name, label, icon, color, onPress }], on a swipe to the left. children is a function of
 * isRevealed. FlashList reuses a row for other records, so the swipe closes when recordId changes.
 */
export function SwipeableRow({ recordId, actions, isEnabled, style, children }) {
  const styles = useStyles();
  const swipeableRef = useRef(null);
  const [revealedId, setRevealedId] = useState(null);
  const isRevealed = revealedId === recordId;
  const swipeOffset = useSharedValue(0);
  // The content stays in place while its surface slides, so that the name remains beside the buttons.
  const contentStyle = useAnimatedStyle(() => ({ transform: [{ translateX: -swipeOffset.get() }] }));

  useEffect(() => {
    if (revealedId !== null && !(isRevealed && isEnabled)) {
      swipeableRef.current.close();
    }
  }, [revealedId, isRevealed, isEnabled]);

  function selectAction(action) {
    swipeableRef.current.close();
    action.onPress();
  }

  return (
    <Swipeable
      ref={swipeableRef}
      enabled={isEnabled}
      overshootRight={false}
      onSwipeableOpenStartDrag={() => setRevealedId(recordId)}
      onSwipeableClose={() => setRevealedId(null)}
      renderRightActions={(_, translation) => (
        <SwipeActions
          actions={actions}
          isRevealed={isRevealed}
          translation={translation}
          swipeOffset={swipeOffset}
          onSelect={selectAction}
        />
      )}
      containerStyle={[styles.surface, style]}
      childrenContainerStyle={styles.surface}
    >
      <Animated.View style={contentStyle}>{children(isRevealed)}</Animated.View>
    </Swipeable>
  );
}

const useStyles = createStylesHook((colors) => ({
  surface: { overflow: 'hidden', backgroundColor: colors.surface },
}));
