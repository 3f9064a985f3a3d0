import { registerApp } from './src/registerApp';
import { createPhoneServices } from './src/services';

registerApp(createPhoneServices({ apiUrl: process.env.EXPO_PUBLIC_API_URL }));
