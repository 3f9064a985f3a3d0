import { usePlannerText } from '../../hooks/usePlannerText';
import { ListRow } from '../common/ListRow';
import { PictureTile } from '../common/PictureTile';
import { RecipeRow } from '../recipes/RecipeRow';
import { getVacantCellEmoji } from './vacantCellEmoji';

/** A ListRow with the picture and the content of cell. */
export function CellRow({ cell, ...rowProps }) {
  const { formatCellContent } = usePlannerText();

  if (cell.recipe) {
    return <RecipeRow recipe={cell.recipe} {...rowProps} />;
  }
  return (
    <ListRow
      leading={<PictureTile emoji={getVacantCellEmoji(cell)} size={48} />}
      title={formatCellContent(cell)}
      {...rowProps}
    />
  );
}
