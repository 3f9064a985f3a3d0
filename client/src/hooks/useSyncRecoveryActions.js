import { useNavigation } from '@react-navigation/native';

/** Returns, for each sync status that only the user can resolve, the function that opens the screen for it. */
export function useSyncRecoveryActions() {
  const navigation = useNavigation();

  return {
    signedOut: () => navigation.navigate('SignIn'),
    plusRequired: () => navigation.navigate('Paywall', { feature: 'householdSync' }),
  };
}
