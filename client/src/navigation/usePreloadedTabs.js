import { useCallback, useState } from 'react';
import { useIdleCallback } from '../hooks/useIdleCallback';
import { TAB_NAMES } from './openTab';

/** Returns the names of the tabs to mount before their first visit. Each idle period adds one. */
export function usePreloadedTabs() {
  const [tabCount, setTabCount] = useState(0);
  const addNextTab = useCallback(() => setTabCount(Math.min(tabCount + 1, TAB_NAMES.length)), [tabCount]);
  useIdleCallback(addNextTab);

  return TAB_NAMES.slice(0, tabCount);
}
