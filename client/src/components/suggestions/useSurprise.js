import { getAvailableMinutes, rankSurprises, selectPick } from '@thyme-left/domain/suggestions';
import { unionBy } from 'es-toolkit';
import { useMemo, useState } from 'react';
import { useNow } from '../../hooks/useNow';
import { useOnlineSurpriseCandidates } from '../../hooks/useOnlineSurpriseCandidates';
import { usePlanInput } from '../../hooks/usePlanInput';
import { useLibraryRecipes } from '../../hooks/useRecipes';

const NO_HISTORY = { pinnedId: null, dismissedIds: [] };

/** Returns { pick, emptyReason, criteria, changeCriteria(fields), dismissPick() }. pick is null when nothing fits. */
export function useSurprise(initialMeal) {
  const [criteria, setCriteria] = useState({ meal: initialMeal, steers: [], includesSkipped: false });
  const [history, setHistory] = useState(NO_HISTORY);
  const input = usePlanInput();
  const { picks, emptyReason } = useRankedSurprises(input, criteria);
  const pick = selectPick(picks, history);
  const { diets, allergies, avoidedFoods } = input.profile;
  const restrictionKey = JSON.stringify([diets, allergies, avoidedFoods]);

  // Pinning keeps the recipe on screen when online candidates arrive or time passes, but not when the diet changes.
  if (pick && pick.recipe.id !== history.pinnedId) {
    setHistory({ ...history, pinnedId: pick.recipe.id, restrictionKey });
  } else if (pick && restrictionKey !== history.restrictionKey) {
    setHistory({ pinnedId: null, dismissedIds: [pick.recipe.id] });
  }

  function changeCriteria(fields) {
    setCriteria({ ...criteria, ...fields });
    setHistory(NO_HISTORY);
  }

  function dismissPick() {
    setHistory({ pinnedId: null, dismissedIds: [...history.dismissedIds, pick.recipe.id] });
  }

  return { pick, emptyReason, criteria, changeCriteria, dismissPick };
}

function useRankedSurprises(input, criteria) {
  const libraryRecipes = useLibraryRecipes();
  const onlineRecipes = useOnlineSurpriseCandidates(criteria.meal);
  const availableMinutes = getAvailableMinutes(useNow(), input.profile.mealTimes[criteria.meal]);

  return useMemo(() => {
    const recipes = unionBy(libraryRecipes, onlineRecipes, (recipe) => recipe.id);
    return rankSurprises(recipes, input, { ...criteria, availableMinutes });
  }, [libraryRecipes, onlineRecipes, input, criteria, availableMinutes]);
}
