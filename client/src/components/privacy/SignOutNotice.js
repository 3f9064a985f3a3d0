import { useTranslation } from 'react-i18next';
import { useDeviceValue } from '../../hooks/useStoreValue';
import { Notice } from '../common/Notice';

export function SignOutNotice() {
  const { t } = useTranslation();
  const account = useDeviceValue('account');

  return account && <Notice message={t('privacy.backup.signOutNotice')} />;
}
