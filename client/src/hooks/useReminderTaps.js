import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { openReminder } from '../navigation/openReminder';
import { useServices } from './useRuntime';

/** Opens the screen of each tapped notification, including the one that launched the app. */
export function useReminderTaps() {
  const navigation = useNavigation();
  const { notifier } = useServices();

  useEffect(
    () => notifier.subscribeToTaps((reminderId) => openReminder(navigation, reminderId)),
    [notifier, navigation],
  );
}
