import { ErrorState } from '../components/common/ErrorState';
import { Screen } from '../components/common/Screen';

export function RecoveryScreen({ error, onRetry }) {
  return (
    <Screen hasTransparentBars leading={null}>
      <ErrorState message={error.message} onRetry={onRetry} />
    </Screen>
  );
}
