import { AddSeveralScreen } from '../../screens/AddSeveralScreen';
import { ExpiredReviewScreen } from '../../screens/ExpiredReviewScreen';
import { ItemFormScreen } from '../../screens/ItemFormScreen';
import { PantryItemScreen } from '../../screens/PantryItemScreen';
import { ReminderSettingsScreen } from '../../screens/ReminderSettingsScreen';

export const PANTRY_ROUTES = [
  { name: 'ItemForm', getComponent: () => ItemFormScreen },
  { name: 'AddSeveral', getComponent: () => AddSeveralScreen, path: 'add-several' },
  { name: 'PantryItem', getComponent: () => PantryItemScreen, path: 'items/:itemId' },
  { name: 'ExpiredReview', getComponent: () => ExpiredReviewScreen, path: 'expired' },
  { name: 'ReminderSettings', getComponent: () => ReminderSettingsScreen, path: 'reminders' },
];
