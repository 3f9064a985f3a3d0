import { listLoggedSets, listSets } from '@thyme-left/domain/workouts';
import { useTranslation } from 'react-i18next';

/** Returns { loggedCount, pendingCount, progress, progressText } for the sets of an active workout. */
export function useSetProgress(workout) {
  const { t } = useTranslation();
  const setCount = listSets(workout).length;
  const loggedCount = listLoggedSets(workout).length;

  return {
    loggedCount,
    pendingCount: setCount - loggedCount,
    progress: setCount === 0 ? 0 : loggedCount / setCount,
    progressText: t('workouts.session.progress', { loggedCount, count: setCount }),
  };
}
