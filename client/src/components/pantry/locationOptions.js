import { LOCATIONS } from '@thyme-left/domain/foods';

const EMOJI_BY_LOCATION = { fridge: '🥛', freezer: '🧊', cupboard: '🥫' };

export function listLocationOptions(t) {
  return LOCATIONS.map((value) => ({ value, label: t(`foods.locations.${value}`), emoji: EMOJI_BY_LOCATION[value] }));
}
