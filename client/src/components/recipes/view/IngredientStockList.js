import { memo } from 'react';
import { RowGroup } from '../../common/RowGroup';
import { IngredientStockRow } from './IngredientStockRow';

export const IngredientStockList = memo(function IngredientStockList({ recipe, match }) {
  return (
    <RowGroup>
      {match.ingredients.map((entry, index) => (
        <IngredientStockRow key={index} entry={entry} recipe={recipe} />
      ))}
    </RowGroup>
  );
});
