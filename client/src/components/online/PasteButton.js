import { useTranslation } from 'react-i18next';
import { useServices } from '../../hooks/useRuntime';
import { useToast } from '../../hooks/useToast';
import { Button } from '../common/Button';

export function PasteButton({ onPaste }) {
  const { t } = useTranslation();
  const { sharing } = useServices();
  const showToast = useToast();

  async function pasteText() {
    const text = await sharing.readCopiedText();
    if (text) {
      onPaste(text);
    } else {
      showToast({ tone: 'danger', message: t('online.import.nothingCopied') });
    }
  }

  return <Button variant="secondary" icon="clipboard-outline" label={t('online.import.paste')} onPress={pasteText} />;
}
