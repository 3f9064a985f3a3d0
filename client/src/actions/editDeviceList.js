import { isEqual } from 'es-toolkit';
import { readDeviceValue, saveDeviceValue } from './deviceValues';

/** Stores edit(list) under the device value id. An absent value is an empty list. */
export async function editDeviceList(repositories, id, edit) {
  const list = (await readDeviceValue(repositories, id)) ?? [];
  const editedList = edit(list);
  if (!isEqual(editedList, list)) {
    await saveDeviceValue(repositories, id, editedList);
  }
}
