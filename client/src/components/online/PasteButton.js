import { useTranslation } from 'react-i18next';
import { useLayout } from '../../hooks/useLayout';
import { useServices } from '../../hooks/useRuntime';
import { useToast } from '../../hooks/useToast';
import { Button } from '../common/Button';
import { IconButton } from '../common/IconButton';

export function PasteButton({ onPaste }) {
  const { t } = useTranslation();
  const { sharing } = useServices();
  const { isLargeText } = useLayout();
  const showToast = useToast();

  async function pasteText() {
    const text = await sharing.readCopiedText();
    if (text) {
      onPaste(text);
    } else {
      showToast({ tone: 'danger', message: t('online.import.nothingCopied') });
    }
  }

  const buttonProps = { icon: 'clipboard-outline', label: t('online.import.paste'), onPress: pasteText };

  return isLargeText ? (
    <IconButton variant="outlined" {...buttonProps} />
  ) : (
    <Button variant="secondary" {...buttonProps} />
  );
}
