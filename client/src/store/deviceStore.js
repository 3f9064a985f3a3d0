import { fromKeyValueRows } from '../utils/keyValueRows';
import { createDerivedStore } from './createDerivedStore';
import { createMirrorStore } from './createMirrorStore';

/** Holds each value of the deviceState table under its id. */
export async function createDeviceStore({ database }) {
  const tableStore = await createMirrorStore(database, ['deviceState']);
  return createDerivedStore(tableStore, ({ deviceState }) => fromKeyValueRows(deviceState));
}
