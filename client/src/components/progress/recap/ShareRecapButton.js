import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../hooks/useFormat';
import { useRunAction } from '../../../hooks/useRunAction';
import { useServices } from '../../../hooks/useRuntime';
import { Button } from '../../common/Button';
import { describeWeek } from './describeWeek';

export function ShareRecapButton({ recap }) {
  const { t } = useTranslation();
  const { formatDateRange, formatMoney } = useFormat();
  const { sharing } = useServices();
  const runAction = useRunAction();

  function shareRecap() {
    const text = t('progress.recap.shareText', {
      dates: formatDateRange(recap.weekStart, recap.weekEnd),
      summary: describeWeek(recap, t).summary,
      value: formatMoney(recap.usedValue),
    });
    return runAction(() => sharing.shareText(text), { failureMessage: t('progress.recap.shareFailed') });
  }

  return <Button variant="secondary" icon="share-outline" label={t('progress.recap.share')} onPress={shareRecap} />;
}
