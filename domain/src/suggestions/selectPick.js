import { minBy } from 'es-toolkit';

/**
 * Returns the pick to show, or null. The pick of pinnedId stays while it is among picks. Otherwise it is the best one
 * that is not in dismissedIds, or the one that was dismissed longest ago.
 */
export function selectPick(picks, { pinnedId, dismissedIds }) {
  const pinnedPick = picks.find(({ recipe }) => recipe.id === pinnedId);
  return pinnedPick ?? minBy(picks, ({ recipe }) => dismissedIds.lastIndexOf(recipe.id)) ?? null;
}
