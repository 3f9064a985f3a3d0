import { registerRootComponent } from 'expo';
import { hide as hideSplashScreen, preventAutoHideAsync } from 'expo-splash-screen';
import { App } from './App';

/** Starts the app on a phone, and keeps the splash screen up until the first screen has rendered. */
export function registerApp(services) {
  preventAutoHideAsync();
  registerRootComponent(() => <App services={services} onReady={hideSplashScreen} />);
}
