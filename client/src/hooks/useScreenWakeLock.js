import { useKeepAwake } from 'expo-keep-awake';

// Android rejects the release of a wake lock whose activity is already destroyed.
const KEEP_AWAKE_OPTIONS = { suppressDeactivateWarnings: true };

/** Keeps the screen on while the component is mounted. */
export function useScreenWakeLock() {
  useKeepAwake(undefined, KEEP_AWAKE_OPTIONS);
}
