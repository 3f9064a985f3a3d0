import { useIsFocused } from '@react-navigation/native';
import { useDeferredValue } from 'react';
import { TAB_BAR_HEIGHT } from '../../constants/theme';
import { TabBarHeightContext } from '../../hooks/useBottomInset';

/** Wraps the screen of a tab. Without the focus, it mounts in a background render, which a tap can interrupt. */
export function TabScene({ children }) {
  const isFocused = useIsFocused();
  const isMounted = useDeferredValue(true, isFocused);

  return <TabBarHeightContext value={TAB_BAR_HEIGHT}>{(isMounted || isFocused) && children}</TabBarHeightContext>;
}
