import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';

/** Returns value while the screen has the focus, and its last such value otherwise. value must be memoized. */
export function useValueWhileFocused(value) {
  const isFocused = useIsFocused();
  const [retainedValue, setRetainedValue] = useState(value);
  if (isFocused && retainedValue !== value) {
    setRetainedValue(value);
  }
  return isFocused ? value : retainedValue;
}
