import { RecipeTile } from './RecipeTile';
import { VacantTile } from './VacantTile';

export function CellTile({ cell }) {
  return cell.recipe ? <RecipeTile cell={cell} /> : <VacantTile cell={cell} />;
}
