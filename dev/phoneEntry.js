import { registerApp } from '@thyme-left/client/src/registerApp';
import { createPhoneServices } from '@thyme-left/client/src/services';
import { createFakeBilling } from './fakes/fakeBilling';
import { getDevApiUrl } from './getDevApiUrl';

// Expo sets import.meta.url to the URL from which Metro served the bundle.
const metroHostname = new URL(import.meta.url).hostname;
const services = createPhoneServices({ apiUrl: getDevApiUrl(metroHostname) });

registerApp({ ...services, billing: createFakeBilling(services) });
