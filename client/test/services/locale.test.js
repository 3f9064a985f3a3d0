import { getCalendars, getLocales } from 'expo-localization';
import { readDeviceLocale } from '../../src/services/locale';

jest.mock('expo-localization', () => ({ getCalendars: jest.fn(), getLocales: jest.fn() }));

test('derives metric units, euros and Monday from a German phone', () => {
  getLocales.mockReturnValue([{ languageTag: 'de-DE', currencyCode: 'EUR', measurementSystem: 'metric' }]);
  getCalendars.mockReturnValue([{ firstWeekday: 2 }]);

  expect(readDeviceLocale().profileDefaults).toEqual({
    currency: 'EUR',
    measurementSystem: 'metric',
    weightUnit: 'kg',
    weekStartsOn: 1,
  });
});

test('derives US units, dollars and Sunday from an American phone', () => {
  getLocales.mockReturnValue([{ languageTag: 'en-US', currencyCode: 'USD', measurementSystem: 'us' }]);
  getCalendars.mockReturnValue([{ firstWeekday: 1 }]);

  expect(readDeviceLocale().profileDefaults).toEqual({
    currency: 'USD',
    measurementSystem: 'us',
    weightUnit: 'lb',
    weekStartsOn: 0,
  });
});
