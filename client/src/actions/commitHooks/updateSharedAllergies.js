import { difference, union } from 'es-toolkit';
import { ALLERGY_FIELDS } from '../../constants/household';
import { readDeviceValue } from '../deviceValues';

/** Applies an edit of the user's allergies to their shared copy, and keeps those that their other phone shared. */
export async function updateSharedAllergies(repositories, { changes }) {
  const allergyChanges = changes.filter(({ tableName, id }) => tableName === 'settings' && ALLERGY_FIELDS.includes(id));
  const link = allergyChanges.length > 0 && (await readDeviceValue(repositories, 'syncLink'));
  const sharedRow = link && (await repositories.sharedAllergies.getById(link.userId));
  if (!sharedRow) {
    return;
  }
  for (const { id: field, before, after } of allergyChanges) {
    const otherValues = difference(sharedRow[field], before?.value ?? []);
    await repositories.sharedAllergies.save({ id: link.userId, [field]: union(otherValues, after?.value ?? []) });
  }
}
