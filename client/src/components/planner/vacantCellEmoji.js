import { EMOJI_BY_MEAL } from '../../constants/meals';

/** Returns the picture of a cell that has no recipe. */
export function getVacantCellEmoji({ slot, meal }) {
  if (!slot) {
    return EMOJI_BY_MEAL[meal];
  }
  return slot.kind === 'eating_out' ? '🛎️' : '🗑️';
}
