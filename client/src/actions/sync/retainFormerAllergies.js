import { difference, uniq } from 'es-toolkit';
import { ALLERGY_FIELDS, FORMER_ALLERGIES_ID } from '../../constants/household';

/**
 * Merges the members' rows of sharedAllergies into one row, without the values of this phone's own profile.
 * That row applies until the user removes it, also in a later household.
 */
export async function retainFormerAllergies({ settings, sharedAllergies }) {
  const rows = await sharedAllergies.listAll();
  const formerRow = { id: FORMER_ALLERGIES_ID };
  for (const field of ALLERGY_FIELDS) {
    const ownValues = (await settings.getById(field))?.value ?? [];
    formerRow[field] = difference(uniq(rows.flatMap((row) => row[field])), ownValues);
  }
  await sharedAllergies.purgeAll(rows.map((row) => row.id));
  if (ALLERGY_FIELDS.some((field) => formerRow[field].length > 0)) {
    await sharedAllergies.save(formerRow);
  }
}
