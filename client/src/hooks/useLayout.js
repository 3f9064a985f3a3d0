import { createContext, useContext } from 'react';

export const LayoutContext = createContext({ textScale: 1, isLargeText: false, isNarrow: false });

/** textScale is the product of the system's text size and the app's own setting. */
export function useLayout() {
  return useContext(LayoutContext);
}
