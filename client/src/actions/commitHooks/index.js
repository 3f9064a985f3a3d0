import { awardProgress } from './awardProgress';
import { enqueueSyncChanges } from './enqueueSyncChanges';
import { markLowStock } from './markLowStock';
import { refreshPersonalRecords } from './refreshPersonalRecords';
import { updateSharedAllergies } from './updateSharedAllergies';

/** Run inside every transaction. enqueueSyncChanges is last, so that it sees the writes of the others. */
export const COMMIT_HOOKS = [
  markLowStock,
  refreshPersonalRecords,
  awardProgress,
  updateSharedAllergies,
  enqueueSyncChanges,
];
