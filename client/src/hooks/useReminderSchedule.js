import { useEffect, useState } from 'react';
import { readReminderSchedule, subscribeToReminderInputs } from '../store/reminderSelectors';
import { useRuntime } from './useRuntime';

/** Returns the reminders that the subscriber keeps pending. */
export function useReminderSchedule() {
  const runtime = useRuntime();
  const [reminders, setReminders] = useState(() => readReminderSchedule(runtime));

  useEffect(
    () => subscribeToReminderInputs(runtime.stores, () => setReminders(readReminderSchedule(runtime))),
    [runtime],
  );

  return reminders;
}
