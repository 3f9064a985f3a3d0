import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../common/EmptyState';

export function SignedOutState({ title, message }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <EmptyState
      emoji="💌"
      sideEmojis={['🔑', '🌿', '✨', '🍋']}
      title={title ?? t('account.signedOut.title')}
      message={message ?? t('account.signedOut.message')}
      actionLabel={t('account.signIn.title')}
      onAction={() => navigation.navigate('SignIn')}
    />
  );
}
