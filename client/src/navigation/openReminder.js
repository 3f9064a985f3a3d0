import { parseReminderId } from '@thyme-left/domain/reminders';
import { openTab } from './openTab';

/** Opens the screen that the kind and the target of reminderId select. */
export function openReminder(navigation, reminderId) {
  const { kind, key, targetId } = parseReminderId(reminderId);

  function openItemOrPantry(filters) {
    return targetId ? navigation.navigate('PantryItem', { itemId: targetId }) : openTab(navigation, 'Pantry', filters);
  }

  switch (kind) {
    case 'expiry':
      return openItemOrPantry({ view: 'soon' });
    case 'lowStock':
      return openItemOrPantry({ view: 'low' });
    case 'thaw':
      return openItemOrPantry({ location: 'freezer' });
    case 'streak':
      return openTab(navigation, 'Today');
    case 'recap':
      return navigation.navigate('Recap', { weekEnd: key });
    case 'trial':
      return navigation.navigate('Subscription');
    case 'cookingTimer':
      return navigation.navigate('Cooking', { recipeId: targetId }, { pop: true });
    case 'restTimer':
      return navigation.navigate('WorkoutSession', undefined, { pop: true });
  }
}
