import { useTranslation } from 'react-i18next';
import { EmptyState } from '../components/common/EmptyState';
import { ListRow } from '../components/common/ListRow';
import { RowGroup } from '../components/common/RowGroup';
import { Screen } from '../components/common/Screen';
import { SectionHeading } from '../components/common/SectionHeading';
import { PrivacySection } from '../components/privacy/PrivacySection';
import { useProfile } from '../hooks/useStoreValue';

const LOCAL_TOPICS = { kitchen: '🧺', allergies: '🥜', health: '🍎', photos: '🖼️' };
const ONLINE_TOPICS = {
  barcode: '📷',
  signIn: '✉️',
  sync: '🏡',
  household: '💌',
  search: '🔎',
  import: '🔗',
  images: '🍝',
};

export function PrivacyScreen({ navigation }) {
  const { t } = useTranslation();
  const isErrorLogEnabled = useProfile((profile) => profile.isErrorLogEnabled);

  return (
    <Screen title={t('privacy.title')}>
      <EmptyState
        emoji="🔒"
        sideEmojis={['🥑', '🥕', '🍋', '🥚']}
        title={t('privacy.promise.title')}
        message={t('privacy.promise.message')}
      />
      <PrivacySection section="local" emojiByTopic={LOCAL_TOPICS} />
      <PrivacySection section="online" emojiByTopic={ONLINE_TOPICS} />
      <SectionHeading title={t('privacy.controls')} />
      <RowGroup>
        <ListRow
          icon="bug-outline"
          title={t('privacy.errorLog.title')}
          valueText={t(isErrorLogEnabled ? 'privacy.errorLog.on' : 'privacy.errorLog.off')}
          onPress={() => navigation.navigate('ErrorLog')}
        />
        <ListRow
          icon="archive-outline"
          title={t('privacy.backup.title')}
          onPress={() => navigation.navigate('Backup')}
        />
      </RowGroup>
    </Screen>
  );
}
