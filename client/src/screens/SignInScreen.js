import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CodeStep } from '../components/account/CodeStep';
import { EmailStep } from '../components/account/EmailStep';
import { useDeviceValue } from '../hooks/useStoreValue';
import { useToast } from '../hooks/useToast';
import { playSuccessHaptic } from '../utils/haptics';

export function SignInScreen({ navigation }) {
  const { t } = useTranslation();
  const showToast = useToast();
  const expiredAccount = useDeviceValue('account');
  const [codeRequest, setCodeRequest] = useState({ email: expiredAccount?.user.email ?? '' });

  function finishSignIn() {
    playSuccessHaptic();
    showToast({ message: t('account.signIn.done') });
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  }

  if (!codeRequest.requestId) {
    return <EmailStep initialEmail={codeRequest.email} onCodeSent={setCodeRequest} />;
  }
  return (
    <CodeStep
      codeRequest={codeRequest}
      onCodeSent={setCodeRequest}
      onChangeEmail={() => setCodeRequest({ email: codeRequest.email })}
      onSignedIn={finishSignIn}
    />
  );
}
