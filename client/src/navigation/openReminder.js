import { parseReminderId } from '@thyme-left/domain/reminders';
import { openTab } from './openTab';

const PANTRY_PARAMS_BY_KIND = { expiry: { view: 'soon' }, lowStock: { view: 'low' }, thaw: { location: 'freezer' } };

/** Opens the screen that the kind and the target of reminderId select. */
export function openReminder(navigation, reminderId) {
  const { kind, key, targetId } = parseReminderId(reminderId);

  switch (kind) {
    case 'expiry':
    case 'lowStock':
    case 'thaw':
      return targetId
        ? navigation.navigate('PantryItem', { itemId: targetId })
        : openTab(navigation, 'Pantry', PANTRY_PARAMS_BY_KIND[kind]);
    case 'streak':
      return openTab(navigation, 'Today');
    case 'recap':
      return navigation.navigate('Recap', { weekEnd: key });
    case 'trial':
      return navigation.navigate('Subscription');
    case 'cookingTimer':
      return navigation.navigate('Cooking', { recipeId: targetId }, { pop: true, merge: true });
    case 'restTimer':
      return navigation.navigate('WorkoutSession', undefined, { pop: true });
  }
}
