import { MEALS } from '@thyme-left/domain/recipes';

export const GRID_GAP = 5;
export const DAY_LABEL_WIDTH = 34;
export const FIRST_COLUMN_OFFSET = DAY_LABEL_WIDTH + GRID_GAP;

/** gridSize is { width, height, rowCount }. A stride is the size of a cell plus one gap. */
function getStrides({ width, height, rowCount }) {
  return {
    columnStride: (width - FIRST_COLUMN_OFFSET + GRID_GAP) / MEALS.length,
    rowStride: (height + GRID_GAP) / rowCount,
  };
}

/** Returns the { rowIndex, columnIndex, frame } at a point of the grid. An index is out of range outside the cells. */
export function locateGridPoint({ x, y }, gridSize) {
  const { columnStride, rowStride } = getStrides(gridSize);
  const columnIndex = Math.floor((x - FIRST_COLUMN_OFFSET) / columnStride);
  const rowIndex = Math.floor(y / rowStride);
  const frame = {
    left: FIRST_COLUMN_OFFSET + columnIndex * columnStride,
    top: rowIndex * rowStride,
    width: columnStride - GRID_GAP,
    height: rowStride - GRID_GAP,
  };
  return { rowIndex, columnIndex, frame };
}
