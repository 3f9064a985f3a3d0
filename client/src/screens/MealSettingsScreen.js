import { useTranslation } from 'react-i18next';
import { Screen } from '../components/common/Screen';
import { SectionHeading } from '../components/common/SectionHeading';
import { HouseholdSizePicker } from '../components/settings/HouseholdSizePicker';
import { MealTimePicker } from '../components/settings/MealTimePicker';
import { useProfileEditor } from '../hooks/useProfileEditor';

export function MealSettingsScreen() {
  const { t } = useTranslation();
  const profileEditor = useProfileEditor();

  return (
    <Screen title={t('settings.household.title')}>
      <SectionHeading title={t('settings.household.sizeTitle')} />
      <HouseholdSizePicker {...profileEditor} />
      <SectionHeading title={t('settings.household.mealTimes')} />
      <MealTimePicker {...profileEditor} />
    </Screen>
  );
}
