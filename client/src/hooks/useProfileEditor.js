import { useOptimisticValue } from './useOptimisticValue';
import { useRunAction } from './useRunAction';
import { useStoreValue } from './useStoreValue';

/**
 * Returns the user's own profile, and onChange(fields), which stores fields at once. profile includes the fields whose
 * write is pending, so a second change builds on the first.
 */
export function useProfileEditor() {
  const runAction = useRunAction();
  const storedProfile = useStoreValue('profile', (state) => state.ownProfile);
  const [profile, showDuringWrite] = useOptimisticValue(storedProfile);

  function changeFields(fields) {
    const writePromise = runAction((actions) => actions.settings.updateProfile(fields));
    return showDuringWrite({ ...profile, ...fields }, writePromise);
  }

  return { profile, onChange: changeFields };
}
