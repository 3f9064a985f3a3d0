import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { createRuntime } from './createRuntime';

/** Creates the runtime and stops it on unmount. runtime and error are both undefined while it loads. */
export function useRuntimeLoader(services) {
  const { i18n } = useTranslation();
  const [outcome, setOutcome] = useState({});
  const [attemptCount, setAttemptCount] = useState(1);

  useEffect(() => {
    const outcomePromise = createRuntime({ services, t: i18n.t }).then(
      (runtime) => ({ runtime }),
      (error) => ({ error }),
    );
    outcomePromise.then(setOutcome);
    return () => {
      outcomePromise.then(({ runtime }) => runtime?.stop());
    };
  }, [services, i18n, attemptCount]);

  return { ...outcome, retry: () => setAttemptCount(attemptCount + 1) };
}
