import { useFormat } from '../../../hooks/useFormat';
import { useOptimisticValue } from '../../../hooks/useOptimisticValue';
import { useRunAction } from '../../../hooks/useRunAction';
import { playSelectionHaptic } from '../../../utils/haptics';
import { formatLineTitle } from '../../../utils/shoppingText';

/**
 * Returns { isChecked, toggleProps }, where toggleProps make a touchable the checkbox of line.
 * isChecked changes before the write commits, and reverts if the write fails.
 */
export function useLineToggle(line) {
  const format = useFormat();
  const runAction = useRunAction();
  const [pendingLine, showDuringWrite] = useOptimisticValue(null);
  // FlashList can reuse the row for another line while the write is pending.
  const isChecked = pendingLine?.id === line.id ? pendingLine.checked : line.checked;

  function toggleLine() {
    playSelectionHaptic();
    const writePromise = runAction((actions) => actions.shopping.setChecked(line.item.id, !isChecked));
    showDuringWrite({ id: line.id, checked: !isChecked }, writePromise);
  }

  const toggleProps = {
    role: 'checkbox',
    'aria-checked': isChecked,
    'aria-label': formatLineTitle(line, format),
    onPress: toggleLine,
  };
  return { isChecked, toggleProps };
}
