import { useTranslation } from 'react-i18next';
import { Screen } from '../components/common/Screen';
import { SectionHeading } from '../components/common/SectionHeading';
import { AllergyPicker } from '../components/settings/AllergyPicker';
import { DietPicker } from '../components/settings/DietPicker';
import { SharedAllergiesNotice } from '../components/settings/SharedAllergiesNotice';
import { useProfileEditor } from '../hooks/useProfileEditor';

export function DietSettingsScreen() {
  const { t } = useTranslation();
  const profileEditor = useProfileEditor();

  return (
    <Screen hasInputs title={t('settings.diet.title')}>
      <SectionHeading title={t('settings.diet.allergies')} />
      <SharedAllergiesNotice />
      <AllergyPicker {...profileEditor} />
      <SectionHeading title={t('settings.diet.diets')} />
      <DietPicker {...profileEditor} />
    </Screen>
  );
}
