import { getWeekStart } from '@thyme-left/domain/dates';
import { useProfile, useToday } from './useStoreValue';

export function useCurrentWeekStart() {
  const today = useToday();
  const weekStartsOn = useProfile((profile) => profile.weekStartsOn);
  return getWeekStart(today, weekStartsOn);
}
