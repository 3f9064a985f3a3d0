/** The profile fields that a row of sharedAllergies holds. */
export const ALLERGY_FIELDS = ['allergies', 'avoidedFoods'];

/** The id of the sharedAllergies row for households that this phone no longer syncs with. Other ids are user ids. */
export const FORMER_ALLERGIES_ID = 'formerHouseholds';
