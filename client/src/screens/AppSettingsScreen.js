import { useTranslation } from 'react-i18next';
import { AccountSettingsRows } from '../components/account/AccountSettingsRows';
import { ListRow } from '../components/common/ListRow';
import { RowGroup } from '../components/common/RowGroup';
import { Screen } from '../components/common/Screen';
import { SectionHeading } from '../components/common/SectionHeading';
import { NotificationPermissionNotice } from '../components/reminders/NotificationPermissionNotice';
import { PreferenceRows } from '../components/settings/PreferenceRows';
import { useProfile } from '../hooks/useStoreValue';

export function AppSettingsScreen({ navigation }) {
  const { t } = useTranslation();
  const { diets, allergies, avoidedFoods, householdSize } = useProfile();
  const restrictions = [
    ...diets.map((diet) => t(`foods.diets.${diet}.label`)),
    ...allergies.map((allergen) => t(`foods.allergens.${allergen}`)),
    ...avoidedFoods,
  ];

  return (
    <Screen title={t('settings.title')}>
      <NotificationPermissionNotice />
      <AccountSettingsRows />

      <SectionHeading title={t('settings.sections.kitchen')} />
      <RowGroup>
        <ListRow
          emoji="🥦"
          title={t('settings.diet.title')}
          subtitle={restrictions.join(', ') || t('settings.diet.none')}
          onPress={() => navigation.navigate('DietSettings')}
        />
        <ListRow
          emoji="🍽️"
          title={t('settings.household.title')}
          subtitle={t('settings.household.people', { count: householdSize })}
          onPress={() => navigation.navigate('MealSettings')}
        />
        <ListRow
          emoji="🔔"
          title={t('settings.reminders')}
          subtitle={t('settings.remindersSubtitle')}
          onPress={() => navigation.navigate('ReminderSettings')}
        />
      </RowGroup>

      <SectionHeading title={t('settings.sections.preferences')} />
      <PreferenceRows />

      <SectionHeading title={t('settings.sections.data')} />
      <RowGroup>
        <ListRow
          emoji="🔒"
          title={t('settings.privacy')}
          subtitle={t('settings.privacySubtitle')}
          onPress={() => navigation.navigate('Privacy')}
        />
        <ListRow
          emoji="📦"
          title={t('settings.backup')}
          subtitle={t('settings.backupSubtitle')}
          onPress={() => navigation.navigate('Backup')}
        />
        <ListRow emoji="🌿" title={t('settings.about')} onPress={() => navigation.navigate('About')} />
      </RowGroup>
    </Screen>
  );
}
