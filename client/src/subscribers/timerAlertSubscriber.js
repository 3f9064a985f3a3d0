import { Vibration } from 'react-native';
import { getPermissionQuery } from '../utils/notificationPermission';
import { subscribeToTimerEnds } from './subscribeToTimerEnds';

const VIBRATION_PATTERN_MS = [0, 500, 300, 500, 300, 500];

/** Vibrates and shows a toast when a timer ends in the open app and its notification is not permitted. */
export function startTimerAlertSubscriber({ queryClient, services, stores, t }) {
  function alertTimerEnd({ label }) {
    if (queryClient.getQueryData(getPermissionQuery(services).queryKey) !== 'granted') {
      Vibration.vibrate(VIBRATION_PATTERN_MS);
      stores.toast.setState({ toast: { message: t('cooking.timer.alert', { label }) } });
    }
  }

  return subscribeToTimerEnds({ services, stores }, alertTimerEnd);
}
