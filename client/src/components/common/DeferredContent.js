import { useDeferredValue } from 'react';

/** Mounts children in a background render, so that secondary or offscreen content does not delay the first frame. */
export function DeferredContent({ children }) {
  const isMounted = useDeferredValue(true, false);
  return isMounted ? children : null;
}
