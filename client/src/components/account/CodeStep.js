import { SIGN_IN_CODE_MINUTES, verifyRequestSchema } from '@thyme-left/domain/account';
import { useEffect, useEffectEvent } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useAccountRequest } from '../../hooks/useAccountRequest';
import { usePendingCallback } from '../../hooks/usePendingCallback';
import { useToast } from '../../hooks/useToast';
import { addEmailBreaks } from '../../utils/addEmailBreaks';
import { createFormResolver } from '../../utils/createFormResolver';
import { Button } from '../common/Button';
import { Column } from '../common/Column';
import { FormTextField } from '../common/FormTextField';
import { HeroCard } from '../common/HeroCard';
import { Screen } from '../common/Screen';
import { ResendButton } from './ResendButton';

const CODE_FORM_SCHEMA = verifyRequestSchema.pick({ code: true });

export function CodeStep({ codeRequest, onCodeSent, onChangeEmail, onSignedIn }) {
  const { t } = useTranslation();
  const showToast = useToast();
  const { runRequest, failure, clearFailure } = useAccountRequest();
  const { control, handleSubmit, reset } = useForm({
    resolver: createFormResolver(CODE_FORM_SCHEMA),
    defaultValues: { code: '' },
  });
  const [submitCode, isVerifying] = usePendingCallback(handleSubmit(verifyCode, clearFailure));
  const completeCode = CODE_FORM_SCHEMA.safeParse(useWatch({ control })).data?.code;
  const submitCompleteCode = useEffectEvent(submitCode);

  useEffect(() => {
    if (completeCode) {
      submitCompleteCode();
    }
  }, [completeCode]);

  async function verifyCode({ code }) {
    if (await runRequest((actions) => actions.account.verifyCode(codeRequest, code))) {
      onSignedIn();
    }
  }

  async function resendCode(actions) {
    onCodeSent(await actions.account.requestCode(codeRequest));
    reset();
    showToast({ message: t('account.signIn.resent') });
  }

  return (
    <Screen
      hasInputs
      title={t('account.signIn.title')}
      footer={<Button grows label={t('account.signIn.title')} isLoading={isVerifying} onPress={submitCode} />}
    >
      <HeroCard
        emojis={['📬', '💌', '🔑', '✨', '🌿']}
        title={t('account.signIn.codeTitle')}
        message={t('account.signIn.codeMessage', {
          email: addEmailBreaks(codeRequest.email),
          minutes: SIGN_IN_CODE_MINUTES,
        })}
      >
        <FormTextField
          autoFocus
          selectTextOnFocus
          control={control}
          name="code"
          label={t('account.signIn.code')}
          inputMode="numeric"
          autoComplete="one-time-code"
          onSubmitEditing={submitCode}
          inputStyle={styles.code}
          {...(failure && { error: failure.message })}
        />
        <Column>
          <ResendButton sentAt={codeRequest.sentAt} onPress={() => runRequest(resendCode)} />
          <Button isSmall variant="text" label={t('account.signIn.changeEmail')} onPress={onChangeEmail} />
        </Column>
      </HeroCard>
    </Screen>
  );
}

const styles = StyleSheet.create({
  code: { fontSize: 26, letterSpacing: 8, textAlign: 'center' },
});
