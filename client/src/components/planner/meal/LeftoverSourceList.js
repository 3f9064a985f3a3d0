import { isSuitableForLeftovers } from '@thyme-left/domain/planner';
import { compact } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { usePlannerText } from '../../../hooks/usePlannerText';
import { Column } from '../../common/Column';
import { RecipeRow } from '../../recipes/RecipeRow';
import { CellRow } from '../CellRow';

/** The leftovers in the pantry and the earlier meals of options, from listLeftoverOptions. */
export function LeftoverSourceList({ options, onSelectLeftovers, onSelectCell }) {
  const { t } = useTranslation();
  const { formatCellHeading } = usePlannerText();

  return (
    <Column>
      {options.pantryLeftovers.map((leftovers) => (
        <RecipeRow
          key={leftovers.recipe.id}
          recipe={leftovers.recipe}
          subtitle={t('planner.leftovers.inPantry', { count: leftovers.servings })}
          onPress={() => onSelectLeftovers(leftovers)}
          style={styles.row}
        />
      ))}
      {options.sourceCells.map((cell) => (
        <CellRow
          key={cell.id}
          cell={cell}
          subtitle={compact([
            formatCellHeading(cell),
            !isSuitableForLeftovers(cell.recipe) && t('planner.leftovers.bestFresh'),
          ]).join('\n')}
          onPress={() => onSelectCell(cell)}
          style={styles.row}
        />
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: 0 },
});
