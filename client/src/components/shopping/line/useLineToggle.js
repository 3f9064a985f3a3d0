import { useFormat } from '../../../hooks/useFormat';
import { useRunAction } from '../../../hooks/useRunAction';
import { playSelectionHaptic } from '../../../utils/haptics';
import { formatLineTitle } from '../../../utils/shoppingText';

/** Returns the props that make a touchable the checkbox of line. */
export function useLineToggle(line) {
  const format = useFormat();
  const runAction = useRunAction();

  function toggleLine() {
    playSelectionHaptic();
    runAction((actions) => actions.shopping.setChecked(line.item.id, !line.checked));
  }

  return {
    role: 'checkbox',
    'aria-checked': line.checked,
    'aria-label': formatLineTitle(line, format),
    onPress: toggleLine,
  };
}
