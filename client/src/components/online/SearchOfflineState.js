import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { OfflineState } from '../common/OfflineState';

export function SearchOfflineState() {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <OfflineState
      actionLabel={t('online.search.browseBuiltIn')}
      onAction={() => navigation.setParams({ tab: 'builtin' })}
    />
  );
}
