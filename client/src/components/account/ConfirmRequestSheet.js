import { useTranslation } from 'react-i18next';
import { useAccountRequest } from '../../hooks/useAccountRequest';
import { useToast } from '../../hooks/useToast';
import { ConfirmSheet } from '../common/ConfirmSheet';
import { FailureNotice } from './FailureNotice';

/**
 * Asks before request(actions) and stays open if it fails. textKey names its title, message, confirm and done texts.
 */
export function ConfirmRequestSheet({ textKey, textValues, isDestructive, request, onClose }) {
  const { t } = useTranslation();
  const showToast = useToast();
  const { runRequest, failure } = useAccountRequest();

  async function sendRequest(actions) {
    await request(actions);
    showToast({ message: t(`${textKey}.done`) });
  }

  return (
    <ConfirmSheet
      title={t(`${textKey}.title`)}
      message={t(`${textKey}.message`, textValues)}
      confirmLabel={t(`${textKey}.confirm`)}
      isDestructive={isDestructive}
      onConfirm={() => runRequest(sendRequest)}
      onClose={onClose}
    >
      <FailureNotice failure={failure} />
    </ConfirmSheet>
  );
}
