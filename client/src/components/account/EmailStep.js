import { codeRequestSchema } from '@thyme-left/domain/account';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useAccountRequest } from '../../hooks/useAccountRequest';
import { usePendingCallback } from '../../hooks/usePendingCallback';
import { Button } from '../common/Button';
import { FormTextField } from '../common/FormTextField';
import { HeroCard } from '../common/HeroCard';
import { Notice } from '../common/Notice';
import { Screen } from '../common/Screen';
import { createFormResolver } from '../../utils/createFormResolver';

const EMAIL_FORM_SCHEMA = codeRequestSchema.pick({ email: true });

/** Calls onCodeSent with the result of actions.account.requestCode. */
export function EmailStep({ initialEmail, onCodeSent }) {
  const { t } = useTranslation();
  const { runRequest, failure, clearFailure } = useAccountRequest();
  const { control, handleSubmit } = useForm({
    resolver: createFormResolver(EMAIL_FORM_SCHEMA),
    defaultValues: { email: initialEmail },
  });
  const [submitEmail, isSending] = usePendingCallback(handleSubmit(requestCode, clearFailure));

  function requestCode(form) {
    return runRequest(async (actions) => onCodeSent(await actions.account.requestCode(form)));
  }

  return (
    <Screen
      hasInputs
      title={t('account.signIn.title')}
      footer={<Button grows label={t('account.signIn.send')} isLoading={isSending} onPress={submitEmail} />}
    >
      <HeroCard
        emojis={['💌', '🔑', '🌿', '✨', '🍋']}
        title={t('account.signIn.emailTitle')}
        message={t('account.signIn.emailMessage')}
      >
        <FormTextField
          autoFocus
          control={control}
          name="email"
          label={t('account.signIn.email')}
          placeholder={t('account.signIn.emailPlaceholder')}
          inputMode="email"
          autoComplete="email"
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="send"
          onSubmitEditing={submitEmail}
          {...(failure && { error: failure.message })}
        />
      </HeroCard>
      <Notice icon="lock-closed" message={t('account.signIn.privacy')} />
    </Screen>
  );
}
