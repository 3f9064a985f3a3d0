import { AboutScreen } from '../../screens/AboutScreen';
import { BackupScreen } from '../../screens/BackupScreen';
import { ErrorLogScreen } from '../../screens/ErrorLogScreen';
import { LicensesScreen } from '../../screens/LicensesScreen';
import { PrivacyScreen } from '../../screens/PrivacyScreen';

export const PRIVACY_ROUTES = [
  { name: 'Privacy', getComponent: () => PrivacyScreen },
  { name: 'ErrorLog', getComponent: () => ErrorLogScreen },
  { name: 'Backup', getComponent: () => BackupScreen },
  { name: 'About', getComponent: () => AboutScreen },
  { name: 'Licenses', getComponent: () => LicensesScreen },
];
