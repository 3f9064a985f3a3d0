import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsSignedIn } from '../../hooks/useAccount';
import { usePlusGate } from '../../hooks/usePlusGate';
import { useDeviceValue } from '../../hooks/useStoreValue';
import { ConfirmRequestSheet } from '../account/ConfirmRequestSheet';
import { FeatureIntro } from '../account/FeatureIntro';
import { Button } from '../common/Button';

/** The next step toward sync on a phone that is not linked to a household. */
export function SyncSetup() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const runWithPlus = usePlusGate();
  const isSignedIn = useIsSignedIn();
  const household = useDeviceValue('household');
  const [isConfirming, setIsConfirming] = useState(false);
  const openJoinScreen = () => navigation.navigate('JoinHousehold');

  if (!isSignedIn) {
    return (
      <FeatureIntro
        feature="householdSync"
        actionLabel={t('household.setup.signIn')}
        onAction={() => navigation.navigate('SignIn')}
      />
    );
  }
  if (household) {
    return (
      <FeatureIntro
        feature="householdSync"
        title={t('household.setup.resumeTitle')}
        message={t('household.setup.resumeMessage')}
        actionLabel={t('household.setup.resume')}
        onAction={openJoinScreen}
      />
    );
  }
  return (
    <FeatureIntro
      feature="householdSync"
      actionLabel={t('household.setup.create')}
      actionIcon="sync"
      onAction={() => runWithPlus('householdSync', () => setIsConfirming(true))}
    >
      <Button variant="secondary" label={t('household.setup.join')} onPress={openJoinScreen} />
      {isConfirming && (
        <ConfirmRequestSheet
          textKey="household.create"
          request={(actions) => actions.household.createHousehold()}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </FeatureIntro>
  );
}
