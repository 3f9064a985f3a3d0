import { getWeekStart } from '@thyme-left/domain/dates';
import { union } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat';
import { useProfileEditor } from '../../hooks/useProfileEditor';
import { useToday } from '../../hooks/useStoreValue';
import { RowGroup } from '../common/RowGroup';
import { SelectRow } from '../common/SelectRow';

const THEME_NAMES = ['system', 'light', 'dark'];
const TEXT_SCALES = { standard: 1, large: 1.2, larger: 1.5, largest: 2 };
const MEASUREMENT_SYSTEMS = ['us', 'metric'];
const COMMON_CURRENCIES = [
  'USD',
  'EUR',
  'GBP',
  'CAD',
  'AUD',
  'NZD',
  'CHF',
  'SEK',
  'NOK',
  'DKK',
  'PLN',
  'INR',
  'JPY',
  'SGD',
  'ZAR',
  'MXN',
  'BRL',
];
const FIRST_WEEKDAYS = [1, 0, 6];

export function PreferenceRows() {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const today = useToday();
  const { profile, onChange } = useProfileEditor();

  const preferences = [
    {
      field: 'theme',
      icon: 'moon-outline',
      title: t('settings.appearance.title'),
      options: THEME_NAMES.map((value) => ({ value, label: t(`settings.appearance.${value}`) })),
    },
    {
      field: 'textScale',
      icon: 'text-outline',
      title: t('settings.textSize.title'),
      options: Object.entries(TEXT_SCALES).map(([name, value]) => ({ value, label: t(`settings.textSize.${name}`) })),
    },
    {
      field: 'measurementSystem',
      icon: 'scale-outline',
      title: t('settings.units.title'),
      options: MEASUREMENT_SYSTEMS.map((value) => ({
        value,
        label: t(`settings.units.${value}`),
        subtitle: t(`settings.units.${value}Example`),
      })),
    },
    {
      field: 'currency',
      icon: 'cash-outline',
      title: t('settings.currency'),
      options: union(COMMON_CURRENCIES, [profile.currency]).map((value) => ({
        value,
        label: value,
        subtitle: COMMON_CURRENCIES.includes(value) ? t(`settings.currencyNames.${value}`) : null,
      })),
    },
    {
      field: 'weekStartsOn',
      icon: 'calendar-outline',
      title: t('settings.weekStart'),
      options: union(FIRST_WEEKDAYS, [profile.weekStartsOn]).map((value) => ({
        value,
        label: formatDate(getWeekStart(today, value), 'weekdayLong'),
      })),
    },
  ];

  return (
    <RowGroup>
      {preferences.map(({ field, ...rowProps }) => (
        <SelectRow
          key={field}
          value={profile[field]}
          onChange={(value) => onChange({ [field]: value })}
          {...rowProps}
        />
      ))}
    </RowGroup>
  );
}
