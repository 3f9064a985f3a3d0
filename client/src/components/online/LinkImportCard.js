import { useTranslation } from 'react-i18next';
import { useIsSignedIn } from '../../hooks/useAccount';
import { useIsOnline } from '../../hooks/useStoreValue';
import { SignedOutState } from '../account/SignedOutState';
import { Button } from '../common/Button';
import { FormTextField } from '../common/FormTextField';
import { HeroCard } from '../common/HeroCard';
import { OfflineState } from '../common/OfflineState';

const PROMPT_EMOJIS = ['🌐', '🍝', '🥗', '🔗', '🥧'];
const FAILURE_EMOJIS = ['🤔', '📄', '🔗'];

/** linkForm is the result of useLinkImportForm. */
export function LinkImportCard({ linkForm: { control, submit, error }, onSwitchToText }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const isSignedIn = useIsSignedIn();
  const textKeys = error ? [`failures.${error.code}`, 'failures.unknown'] : ['link'];
  const getText = (part) => t(textKeys.map((key) => `online.import.${key}.${part}`));

  if (!isOnline) {
    return (
      <OfflineState
        message={t('online.import.offline')}
        actionLabel={t('online.import.pasteInstead')}
        onAction={onSwitchToText}
      />
    );
  }
  if (!isSignedIn) {
    return <SignedOutState message={t('online.import.signedOut')} />;
  }
  return (
    <HeroCard emojis={error ? FAILURE_EMOJIS : PROMPT_EMOJIS} title={getText('title')} message={getText('message')}>
      <FormTextField
        control={control}
        name="url"
        label={t('online.import.link.label')}
        placeholder={t('online.import.link.placeholder')}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="go"
        onSubmitEditing={submit}
      />
      {error && <Button variant="tonal" label={t('online.import.pasteInstead')} onPress={onSwitchToText} />}
    </HeroCard>
  );
}
