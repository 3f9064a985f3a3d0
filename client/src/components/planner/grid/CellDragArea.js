import { useState } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { RADII } from '../../../constants/theme';
import { createStylesHook } from '../../../hooks/useTheme';
import { CellTile } from './CellTile';
import { locateGridPoint } from './gridMetrics';

export const LONG_PRESS_MS = 350;
const DRAGGED_SCALE = 1.12;

/**
 * Lets the user hold a meal in children, the rows of days, and drop it on another cell.
 * The meal's sheet has Move for those who cannot drag.
 */
export function CellDragArea({ days, onMoveCell, style, children }) {
  const styles = useStyles();
  const [layout, setLayout] = useState({ width: 0, height: 0 });
  const [source, setSource] = useState(null);
  const [target, setTarget] = useState(null);
  const offset = useSharedValue({ x: 0, y: 0 });
  const draggedStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: offset.get().x }, { translateY: offset.get().y }, { scale: DRAGGED_SCALE }],
  }));

  function locateEditableCell(point) {
    const { rowIndex, columnIndex, frame } = locateGridPoint(point, { ...layout, rowCount: days.length });
    const cell = days[rowIndex]?.cells[columnIndex];
    return cell?.isEditable ? { cell, frame } : null;
  }

  function startDrag(event) {
    const location = locateEditableCell(event);
    if (location?.cell.slot) {
      offset.set({ x: 0, y: 0 });
      setSource(location);
    }
  }

  function updateDrag(event) {
    const location = locateEditableCell(event);
    offset.set({ x: event.translationX, y: event.translationY });
    if (location?.cell.id !== target?.cell.id) {
      setTarget(location);
    }
  }

  function finishDrag(event, isDropped) {
    const targetCell = locateEditableCell(event)?.cell;
    if (isDropped && source && targetCell && targetCell.id !== source.cell.id) {
      onMoveCell(source.cell, targetCell);
    }
    setSource(null);
    setTarget(null);
  }

  const dragGesture = Gesture.Pan()
    .activateAfterLongPress(LONG_PRESS_MS)
    .runOnJS(true)
    .onStart(startDrag)
    .onUpdate(updateDrag)
    .onEnd(finishDrag);

  return (
    <GestureDetector gesture={dragGesture}>
      <View collapsable={false} onLayout={(event) => setLayout(event.nativeEvent.layout)} style={style}>
        {children}
        {source && target && <View style={[styles.target, target.frame]} />}
        {source && (
          <Animated.View aria-hidden style={[styles.dragged, source.frame, draggedStyle]}>
            <CellTile cell={source.cell} />
          </Animated.View>
        )}
      </View>
    </GestureDetector>
  );
}

const useStyles = createStylesHook((colors) => ({
  target: { position: 'absolute', borderWidth: 3, borderColor: colors.primary, borderRadius: RADII.control },
  dragged: {
    position: 'absolute',
    borderRadius: RADII.control,
    backgroundColor: colors.surface,
    boxShadow: `0 8px 20px -4px ${colors.scrim}`,
  },
}));
