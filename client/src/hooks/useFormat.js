import { createContext, useContext } from 'react';

export const FormatContext = createContext(null);

/** Returns the functions of createFormat for the profile's units and currency. */
export function useFormat() {
  return useContext(FormatContext);
}
