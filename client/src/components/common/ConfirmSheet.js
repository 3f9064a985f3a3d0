import { useTranslation } from 'react-i18next';
import { AppText } from './AppText';
import { Button } from './Button';
import { Sheet } from './Sheet';

/** Asks before an action. The sheet closes once onConfirm has finished, unless it resolves to false. */
export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  onConfirm,
  onClose,
  children,
}) {
  const { t } = useTranslation();

  async function confirmAction() {
    if ((await onConfirm()) !== false) {
      onClose();
    }
  }

  const footer = (
    <>
      <Button grows variant="secondary" label={cancelLabel ?? t('common.cancel')} onPress={onClose} />
      <Button grows variant={isDestructive ? 'danger' : 'primary'} label={confirmLabel} onPress={confirmAction} />
    </>
  );

  return (
    <Sheet title={title} onClose={onClose} footer={footer}>
      {Boolean(message) && <AppText color="secondaryText">{message}</AppText>}
      {children}
    </Sheet>
  );
}
