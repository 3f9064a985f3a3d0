import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { FeatureIntro } from './FeatureIntro';

/** Says what Plus adds for feature, a key of PAID_FEATURES, and opens the paywall. */
export function LockedState({ feature }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <FeatureIntro
      feature={feature}
      actionLabel={t('account.locked.action')}
      actionIcon="sparkles"
      onAction={() => navigation.navigate('Paywall', { feature })}
    />
  );
}
