import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../hooks/useRuntime';
import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';

export function CameraDeniedState() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { permissions } = useServices();

  return (
    <EmptyState
      emoji="📷"
      sideEmojis={['🥫', '🥛', '🧀', '🍞']}
      title={t('online.scanner.denied.title')}
      message={t('online.scanner.denied.message')}
      actionLabel={t('common.openSettings')}
      actionIcon="settings-outline"
      onAction={permissions.openSettings}
    >
      <Button variant="text" label={t('online.scanner.addByName')} onPress={() => navigation.replace('ItemForm')} />
    </EmptyState>
  );
}
