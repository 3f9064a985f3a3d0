import { DEFAULT_PROFILE } from '@thyme-left/domain/profile';
import { getCalendars, getLocales } from 'expo-localization';

export function readDeviceLocale() {
  const [locale] = getLocales();
  const [calendar] = getCalendars();
  const isUsSystem = locale.measurementSystem === 'us';
  return {
    languageTag: locale.languageTag,
    decimalSeparator: locale.decimalSeparator ?? '.',
    uses24HourClock: calendar.uses24hourClock ?? false,
    profileDefaults: {
      currency: locale.currencyCode ?? DEFAULT_PROFILE.currency,
      measurementSystem: isUsSystem ? 'us' : 'metric',
      weightUnit: isUsSystem ? 'lb' : 'kg',
      // expo-localization numbers Sunday as 1.
      weekStartsOn: calendar.firstWeekday ? calendar.firstWeekday - 1 : DEFAULT_PROFILE.weekStartsOn,
    },
  };
}
