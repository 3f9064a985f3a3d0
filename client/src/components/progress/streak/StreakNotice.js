import { useTranslation } from 'react-i18next';
import { useRunAction } from '../../../hooks/useRunAction';
import { useDeviceValue } from '../../../hooks/useStoreValue';
import { DismissibleNotice } from '../DismissibleNotice';

const APPEARANCE_BY_KIND = {
  freezeUsed: { tone: 'info', emoji: '🧊' },
  freezeEarned: { tone: 'info', emoji: '🧊' },
  restarted: { tone: 'warning', emoji: '🌱' },
};

/** Reports how today's activity changed the streak, until it is dismissed or the next active day. */
export function StreakNotice() {
  const { t } = useTranslation();
  const runAction = useRunAction();
  const notice = useDeviceValue('streakNotice');
  if (!notice) {
    return null;
  }
  const { kind, count } = notice;

  return (
    <DismissibleNotice
      {...APPEARANCE_BY_KIND[kind]}
      title={t(`progress.streak.notices.${kind}.title`, { count })}
      message={t(`progress.streak.notices.${kind}.message`, { count })}
      onDismiss={() => runAction((actions) => actions.progress.dismissStreakNotice())}
    />
  );
}
