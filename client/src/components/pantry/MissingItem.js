import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { openTab } from '../../navigation/openTab';
import { EmptyState } from '../common/EmptyState';
import { Screen } from '../common/Screen';

/** The screen for an item that was removed after a notification or a link named it. */
export function MissingItem() {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <Screen title={t('common.navigation.Pantry')}>
      <EmptyState
        emoji="🍽️"
        sideEmojis={['✨', '🥄']}
        title={t('pantry.missing.title')}
        message={t('pantry.missing.message')}
        actionLabel={t('pantry.missing.action')}
        onAction={() => openTab(navigation, 'Pantry')}
      />
    </Screen>
  );
}
