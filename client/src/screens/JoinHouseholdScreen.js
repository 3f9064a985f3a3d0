import { joinRequestSchema } from '@thyme-left/domain/account';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FailureNotice } from '../components/account/FailureNotice';
import { SignedOutState } from '../components/account/SignedOutState';
import { Button } from '../components/common/Button';
import { Column } from '../components/common/Column';
import { FormTextField } from '../components/common/FormTextField';
import { HeroCard } from '../components/common/HeroCard';
import { Screen } from '../components/common/Screen';
import { AllergyQuestion } from '../components/household/AllergyQuestion';
import { OwnItemsQuestion } from '../components/household/OwnItemsQuestion';
import { FEATURE_EMOJIS } from '../constants/plus';
import { useIsSignedIn } from '../hooks/useAccount';
import { useAccountRequest } from '../hooks/useAccountRequest';
import { useDeviceValue } from '../hooks/useStoreValue';
import { useToast } from '../hooks/useToast';
import { playSuccessHaptic } from '../utils/haptics';
import { createFormResolver } from '../utils/createFormResolver';

/** Links this phone to a household. A user who is already a member, on another phone, needs no invite. */
export function JoinHouseholdScreen({ navigation }) {
  const { t } = useTranslation();
  const showToast = useToast();
  const isSignedIn = useIsSignedIn();
  const household = useDeviceValue('household');
  const { runRequest, failure } = useAccountRequest();
  const { control, handleSubmit, formState } = useForm({
    resolver: createFormResolver(joinRequestSchema),
    defaultValues: { code: '' },
  });
  const [addsOwnItems, setAddsOwnItems] = useState(true);
  const [sharesAllergies, setSharesAllergies] = useState(false);
  const choices = { addsOwnItems, sharesAllergies };
  // The household is stored before the join has finished.
  const showsInviteForm = formState.isSubmitting || !household;

  async function submitJoinRequest(request) {
    if ((await runRequest(request)) && navigation.isFocused()) {
      playSuccessHaptic();
      showToast({ message: t('household.join.done') });
      navigation.goBack();
    }
  }

  const submitInvite = handleSubmit(({ code }) =>
    submitJoinRequest((actions) => actions.household.joinHousehold(code, choices)),
  );
  const submitAsMember = () => submitJoinRequest((actions) => actions.household.enableSync(household, choices));

  if (!isSignedIn) {
    return (
      <Screen title={t('household.join.title')}>
        <SignedOutState />
      </Screen>
    );
  }

  const footer = (
    <Column fills gap="sm">
      <FailureNotice failure={failure} />
      <Button
        label={t(showsInviteForm ? 'household.join.submit' : 'household.join.submitAsMember')}
        onPress={showsInviteForm ? submitInvite : submitAsMember}
      />
    </Column>
  );

  return (
    <Screen hasInputs title={t(showsInviteForm ? 'household.join.title' : 'household.setup.resume')} footer={footer}>
      {showsInviteForm ? (
        <HeroCard
          emojis={FEATURE_EMOJIS.householdSync}
          title={t('household.join.heading')}
          message={t('household.join.codeHint')}
        >
          <FormTextField
            control={control}
            name="code"
            label={t('household.join.code')}
            placeholder={t('household.join.codePlaceholder')}
            autoCapitalize="characters"
            autoComplete="off"
            autoCorrect={false}
            enterKeyHint="done"
          />
        </HeroCard>
      ) : (
        <HeroCard
          emojis={FEATURE_EMOJIS.householdSync}
          title={t('household.join.memberHeading')}
          message={t('household.join.memberHint')}
        />
      )}
      <OwnItemsQuestion addsOwnItems={addsOwnItems} onChange={setAddsOwnItems} />
      <AllergyQuestion sharesAllergies={sharesAllergies} onSharingChange={setSharesAllergies} />
    </Screen>
  );
}
