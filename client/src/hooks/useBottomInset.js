import { createContext, useContext } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

export const TabBarHeightContext = createContext(0);

/** Returns the height that the tab bar and the system's home bar cover at the bottom of the screen. */
export function useBottomInset() {
  return useContext(TabBarHeightContext) + useSafeAreaInsets().bottom;
}
