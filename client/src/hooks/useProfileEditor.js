import { useRunAction } from './useRunAction';
import { useStoreValue } from './useStoreValue';

/** Returns the user's own profile, and onChange(fields), which stores fields at once. */
export function useProfileEditor() {
  const runAction = useRunAction();
  const profile = useStoreValue('profile', (state) => state.ownProfile);

  return { profile, onChange: (fields) => runAction((actions) => actions.settings.updateProfile(fields)) };
}
