import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useHasFeature, useIsSignedIn } from '../../hooks/useAccount';
import { usePlusGate } from '../../hooks/usePlusGate';
import { useRunAction } from '../../hooks/useRunAction';
import { useProfile } from '../../hooks/useStoreValue';
import { PlusBadge } from '../account/PlusBadge';
import { ListRow } from '../common/ListRow';
import { ToggleRow } from '../common/ToggleRow';

/** style applies to each row. */
export function OnlineSurpriseSwitch({ style }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const runAction = useRunAction();
  const runWithPlus = usePlusGate();
  const isUnlocked = useHasFeature('onlineSurprises');
  const isSignedIn = useIsSignedIn();
  const isOn = useProfile((profile) => profile.hasOnlineSurprises) && isUnlocked;

  function changeSetting(hasOnlineSurprises) {
    runWithPlus('onlineSurprises', () =>
      runAction((actions) => actions.settings.updateProfile({ hasOnlineSurprises })),
    );
  }

  return (
    <>
      <ToggleRow
        title={t('online.surprise.title')}
        subtitle={t('online.surprise.subtitle')}
        value={isOn}
        onChange={changeSetting}
        style={style}
        {...(!isUnlocked && { trailing: <PlusBadge /> })}
      />
      {isOn && !isSignedIn && (
        <ListRow
          icon="log-in-outline"
          title={t('online.surprise.signedOut')}
          onPress={() => navigation.navigate('SignIn')}
          style={style}
        />
      )}
    </>
  );
}
