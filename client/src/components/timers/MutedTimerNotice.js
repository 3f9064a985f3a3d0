import { useTranslation } from 'react-i18next';
import { NotificationsDeniedNotice } from '../common/NotificationsDeniedNotice';

/** Says that timers cannot ring while notifications are denied. */
export function MutedTimerNotice() {
  const { t } = useTranslation();

  return <NotificationsDeniedNotice icon="volume-mute" message={t('cooking.timer.muted')} />;
}
