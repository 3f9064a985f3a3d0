import { StyleSheet, View } from 'react-native';
import { usePlannerText } from '../../hooks/usePlannerText';
import { Touchable } from '../common/Touchable';
import { RecipeTile } from './RecipeTile';
import { VacantTile } from './VacantTile';

/** A cell is a button when it has onPress, and a preview otherwise. */
export function GridCell({ cell, isDisabled, onPress }) {
  const { formatCellLabel } = usePlannerText();
  const label = formatCellLabel(cell);
  const tile = cell.recipe ? <RecipeTile cell={cell} /> : <VacantTile cell={cell} />;

  if (!onPress) {
    return (
      <View accessible role="img" aria-label={label} style={styles.cell}>
        {tile}
      </View>
    );
  }
  return (
    <Touchable aria-label={label} disabled={isDisabled} onPress={() => onPress(cell)} style={styles.cell}>
      {tile}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  cell: { flex: 1 },
});
