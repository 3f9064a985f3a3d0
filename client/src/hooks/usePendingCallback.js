import { useRef, useState } from 'react';

/** Returns [run, isPending]. While the promise that callback returned is pending, run ignores further calls. */
export function usePendingCallback(callback) {
  const [isPending, setIsPending] = useState(false);
  // A second tap can arrive before the state update renders.
  const isPendingRef = useRef(false);

  async function run() {
    if (isPendingRef.current) {
      return;
    }
    const result = callback();
    if (typeof result?.then !== 'function') {
      return;
    }
    isPendingRef.current = true;
    setIsPending(true);
    try {
      await result;
    } finally {
      isPendingRef.current = false;
      setIsPending(false);
    }
  }

  return [run, isPending];
}
