import { createInstance } from 'i18next';
import account from './en/account.json';
import common from './en/common.json';
import cooking from './en/cooking.json';
import foods from './en/foods.json';
import household from './en/household.json';
import native from './en/native.json';
import nutrition from './en/nutrition.json';
import onboarding from './en/onboarding.json';
import online from './en/online.json';
import pantry from './en/pantry.json';
import planner from './en/planner.json';
import privacy from './en/privacy.json';
import progress from './en/progress.json';
import recipes from './en/recipes.json';
import reminders from './en/reminders.json';
import settings from './en/settings.json';
import shopping from './en/shopping.json';
import today from './en/today.json';
import units from './en/units.json';
import workouts from './en/workouts.json';

const ENGLISH = {
  account,
  common,
  cooking,
  foods,
  household,
  native,
  nutrition,
  onboarding,
  online,
  pantry,
  planner,
  privacy,
  progress,
  recipes,
  reminders,
  settings,
  shopping,
  today,
  units,
  workouts,
};

export function createI18n() {
  const i18n = createInstance();
  i18n.init({
    lng: 'en',
    resources: { en: { translation: ENGLISH } },
    initAsync: false,
    // Text components do not interpret markup. Code that builds HTML escapes its own values.
    interpolation: { escapeValue: false },
  });
  return i18n;
}
