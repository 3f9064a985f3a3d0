import { getTimerStatus } from '@thyme-left/domain/cooking';
import { useTranslation } from 'react-i18next';
import { useNow } from '../../../hooks/useNow';
import { useTimers } from '../../../hooks/useTimers';
import { Notice } from '../../common/Notice';

/** Warns that finishing the cook of recipeId cancels its running timers. */
export function RunningTimerNotice({ recipeId }) {
  const { t } = useTranslation();
  const now = useNow();
  const timers = useTimers('cooking').filter((timer) => timer.recipeId === recipeId);
  const count = timers.filter((timer) => getTimerStatus(timer, now) === 'running').length;

  return count > 0 ? (
    <Notice tone="warning" icon="timer-outline" message={t('cooking.finish.runningTimers', { count })} />
  ) : null;
}
