import { StyleSheet } from 'react-native';
import { usePlannerText } from '../../hooks/usePlannerText';
import { Touchable } from '../common/Touchable';
import { RecipeTile } from './RecipeTile';
import { VacantTile } from './VacantTile';

export function GridCell({ cell, isDisabled, onPress }) {
  const { formatCellLabel } = usePlannerText();

  return (
    <Touchable
      aria-label={formatCellLabel(cell)}
      disabled={isDisabled}
      onPress={() => onPress(cell)}
      style={styles.cell}
    >
      {cell.recipe ? <RecipeTile cell={cell} /> : <VacantTile cell={cell} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  cell: { flex: 1 },
});
