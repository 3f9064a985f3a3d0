import { listCellMarks } from '@thyme-left/domain/planner';
import { isEqual } from 'es-toolkit';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { shallow } from 'zustand/shallow';
import { usePlannerText } from '../../../hooks/usePlannerText';
import { playSelectionHaptic } from '../../../utils/haptics';
import { Touchable } from '../../common/Touchable';
import { LONG_PRESS_MS } from './CellDragArea';
import { CellTile } from './CellTile';

/** Every edit explains the whole week again, but a cell shows only the marks of its explanation. */
function arePropsEqual({ cell: previousCell, ...previousProps }, { cell, ...props }) {
  return (
    shallow(previousProps, props) &&
    shallow({ ...previousCell, explanation: null }, { ...cell, explanation: null }) &&
    isEqual(listCellMarks(previousCell), listCellMarks(cell))
  );
}

/** A cell is a button when it has onPress, and a preview otherwise. */
export const GridCell = memo(function GridCell({ cell, isDisabled, isDraggable, onPress }) {
  const { formatCellLabel } = usePlannerText();

  if (!onPress) {
    return (
      <View accessible role="img" aria-label={formatCellLabel(cell)} style={styles.cell}>
        <CellTile cell={cell} />
      </View>
    );
  }
  return (
    <Touchable
      aria-label={formatCellLabel(cell)}
      disabled={isDisabled}
      onPress={() => onPress(cell)}
      // A handled long press does not end in onPress, so a drag does not open the meal.
      onLongPress={isDraggable ? playSelectionHaptic : undefined}
      delayLongPress={LONG_PRESS_MS}
      style={styles.cell}
    >
      <CellTile cell={cell} />
    </Touchable>
  );
}, arePropsEqual);

const styles = StyleSheet.create({
  cell: { flex: 1 },
});
