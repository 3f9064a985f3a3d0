import { NavigationContext } from '@react-navigation/native';
import { omit } from 'es-toolkit';
import { useContext, useId, useLayoutEffect } from 'react';
import { Keyboard } from 'react-native';
import { useRuntime } from '../../hooks/useRuntime';

/**
 * Renders children in OverlayHost, above the navigator. Unlike a native modal, one overlay can replace another
 * in a single update on iOS, and toasts stay visible above it.
 */
export function Overlay({ children }) {
  const id = useId();
  const navigation = useContext(NavigationContext);
  const { overlays } = useRuntime().stores;

  // A layout effect updates the host before the frame is drawn, so that controlled text inputs keep their cursor.
  useLayoutEffect(() => {
    const element = <NavigationContext value={navigation}>{children}</NavigationContext>;
    overlays.setState(({ elementById }) => ({ elementById: { ...elementById, [id]: element } }));
  }, [overlays, id, navigation, children]);

  useLayoutEffect(() => {
    Keyboard.dismiss();
    return () => overlays.setState(({ elementById }) => ({ elementById: omit(elementById, [id]) }));
  }, [overlays, id]);

  return null;
}
