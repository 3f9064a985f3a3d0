import { useEffect, useRef } from 'react';
import { TextInput } from 'react-native';
import { KeyboardEvents } from 'react-native-keyboard-controller';

/** The space above the input that stays visible, for its label. */
const LABEL_HEIGHT = 48;

/**
 * Returns the ref for a ScrollView that shrinks when the keyboard opens, which can leave its focused input below the
 * viewport. KeyboardAwareScrollView would add the keyboard's height to such a view a second time.
 */
export function useScrollToFocusedInput() {
  const scrollRef = useRef(null);

  useEffect(() => {
    const subscription = KeyboardEvents.addListener('keyboardDidShow', () => {
      const input = TextInput.State.currentlyFocusedInput();
      if (input && scrollRef.current) {
        // The callback does not run for an input outside the ScrollView.
        input.measureLayout(scrollRef.current.getInnerViewRef(), (left, top) =>
          scrollRef.current?.scrollTo({ y: Math.max(0, top - LABEL_HEIGHT) }),
        );
      }
    });
    return () => subscription.remove();
  }, []);

  return scrollRef;
}
