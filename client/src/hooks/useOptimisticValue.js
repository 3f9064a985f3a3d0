import { startTransition, useOptimistic } from 'react';

/**
 * Lets a control respond before its write commits. Returns [value, showDuringWrite(newValue, writePromise)].
 * value is newValue until writePromise resolves, and storedValue otherwise, so a failed write reverts it.
 */
export function useOptimisticValue(storedValue) {
  const [value, setValue] = useOptimistic(storedValue);

  function showDuringWrite(newValue, writePromise) {
    startTransition(async () => {
      setValue(newValue);
      await writePromise;
    });
    return writePromise;
  }

  return [value, showDuringWrite];
}
