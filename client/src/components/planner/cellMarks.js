/** The icon and the theme tone of each mark that listCellMarks returns. */
export const CELL_MARKS = {
  rescues: { icon: 'leaf', tone: 'success' },
  leftovers: { icon: 'return-down-forward', tone: 'success' },
  rotation: { icon: 'repeat', tone: 'success' },
  cooked: { icon: 'checkmark-circle', tone: 'success' },
  freeze: { icon: 'snow', tone: 'info' },
  thaw: { icon: 'water', tone: 'info' },
  unavailable: { icon: 'cart', tone: 'warning' },
  shortage: { icon: 'alert-circle', tone: 'warning' },
  conflict: { icon: 'warning', tone: 'danger' },
  locked: { icon: 'lock-closed', tone: 'neutral' },
  unconfirmed: { icon: 'help', tone: 'neutral' },
  skipped: { icon: 'close', tone: 'neutral' },
};
