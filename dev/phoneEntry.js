import { registerApp } from '@thyme-left/client/src/registerApp';
import { createPhoneServices } from '@thyme-left/client/src/services';
import Constants from 'expo-constants';
import { createFakeBilling } from './fakes/fakeBilling';
import { getDevApiUrl } from './getDevApiUrl';

const [metroHostname] = (Constants.expoConfig.hostUri ?? 'localhost').split(':');
const apiUrl = getDevApiUrl(metroHostname);
const services = createPhoneServices({ apiUrl });

registerApp({ ...services, billing: createFakeBilling({ ...services, apiUrl }) });
