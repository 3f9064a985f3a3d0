import { useMemo } from 'react';
import { useServices } from '../../hooks/useRuntime';
import { useProfile } from '../../hooks/useStoreValue';

/** Returns the options of createSetFormSchema and toSetFormValues for the profile and the locale. */
export function useSetFormOptions(exerciseId) {
  const { decimalSeparator } = useServices().locale;
  const weightUnit = useProfile((profile) => profile.weightUnit);
  return useMemo(() => ({ exerciseId, weightUnit, decimalSeparator }), [exerciseId, weightUnit, decimalSeparator]);
}
