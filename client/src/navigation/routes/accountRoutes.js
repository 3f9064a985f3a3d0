import { AccountScreen } from '../../screens/AccountScreen';
import { HouseholdScreen } from '../../screens/HouseholdScreen';
import { JoinHouseholdScreen } from '../../screens/JoinHouseholdScreen';
import { PaywallScreen } from '../../screens/PaywallScreen';
import { SignInScreen } from '../../screens/SignInScreen';
import { SubscriptionScreen } from '../../screens/SubscriptionScreen';
import { TermsScreen } from '../../screens/TermsScreen';

export const ACCOUNT_ROUTES = [
  { name: 'Paywall', getComponent: () => PaywallScreen, options: { animation: 'slide_from_bottom' } },
  { name: 'Subscription', getComponent: () => SubscriptionScreen, path: 'subscription' },
  { name: 'Terms', getComponent: () => TermsScreen },
  { name: 'SignIn', getComponent: () => SignInScreen },
  { name: 'Account', getComponent: () => AccountScreen },
  { name: 'Household', getComponent: () => HouseholdScreen, path: 'household' },
  { name: 'JoinHousehold', getComponent: () => JoinHouseholdScreen },
];
