import { findAvoidedFoods } from './avoidedFoods.js';
import { violatesDiet } from './exclusionDiets.js';
import { findNameMentions } from './findFoodMentions.js';
import { findMisspelledMentions } from './findMisspelledMentions.js';
import { getFoodContents } from './getFoodContents.js';
import { resolveFood } from './resolveFood.js';

/** Returns the allergies, exclusion diets and avoided foods of profile that contents or texts conflict with. */
export function findProfileConflicts({ foods, allergens, traits }, texts, profile) {
  return {
    allergens: allergens.filter((allergen) => profile.allergies?.includes(allergen)),
    diets: (profile.diets ?? []).filter((dietId) => violatesDiet(traits, dietId)),
    avoidedFoods: findAvoidedFoods(profile.avoidedFoods ?? [], { foods, texts }),
  };
}

export function hasRestrictions(profile) {
  return [profile?.allergies, profile?.diets, profile?.avoidedFoods].some((entries) => entries?.length > 0);
}

export function hasConflicts(conflicts) {
  return Object.values(conflicts).some((entries) => entries.length > 0);
}

/** Checks a pantry item, list item or scanned product, including the allergens and traces in its `labelAllergens`. */
export function getFoodConflicts(record, profile) {
  const food = resolveFood(record);
  const name = record.name ?? '';
  const isCatalogName = name.toLowerCase() === food?.name.toLowerCase();
  const nameMentions = isCatalogName ? [] : [...findNameMentions(name), ...findMisspelledMentions(name)];
  const label = { allergens: record.labelAllergens ?? [] };
  const contents = getFoodContents(food ? [food] : [], [...nameMentions, label]);
  return findProfileConflicts(contents, [name], profile);
}

export function isFoodAllowed(record, profile) {
  return !hasRestrictions(profile) || !hasConflicts(getFoodConflicts(record, profile));
}
