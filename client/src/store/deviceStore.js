import { fromKeyValueRows } from '../utils/keyValueRows';
import { createDerivedStore } from './createDerivedStore';
import { createMirrorStore } from './createMirrorStore';

/** Holds each value of the deviceState table under its id. */
export async function createDeviceStore(context) {
  const tableStore = await createMirrorStore(context, ['deviceState']);
  return createDerivedStore(tableStore, ({ deviceState }) => fromKeyValueRows(deviceState));
}
