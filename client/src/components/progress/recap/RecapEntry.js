import { useNavigation } from '@react-navigation/native';
import { RECAP_TIME } from '@thyme-left/domain/progress';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../hooks/useFormat';
import { useLatestWeekSummary } from '../../../hooks/useRecap';
import { ListRow } from '../../common/ListRow';
import { RowGroup } from '../../common/RowGroup';
import { RecapPreview } from './RecapPreview';

/** Opens the recaps, with a preview when the latest one has events. */
export function RecapEntry() {
  const { t } = useTranslation();
  const { formatTime } = useFormat();
  const navigation = useNavigation();
  const weekSummary = useLatestWeekSummary();
  if (weekSummary) {
    return <RecapPreview weekSummary={weekSummary} />;
  }

  return (
    <RowGroup>
      <ListRow
        emoji="💌"
        title={t('progress.recap.title')}
        subtitle={t('progress.recap.schedule', { time: formatTime(RECAP_TIME) })}
        onPress={() => navigation.navigate('Recap')}
      />
    </RowGroup>
  );
}
