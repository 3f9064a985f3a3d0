import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SPACE } from '../../../constants/theme';
import { ArtworkScene } from '../../common/ArtworkScene';
import { Badge } from '../../common/Badge';
import { Card } from '../../common/Card';
import { RecipeArtwork } from '../../recipes/RecipeArtwork';
import { CELL_MARKS } from '../cellMarks';
import { getVacantCellEmoji } from '../vacantCellEmoji';

const HEIGHT = 112;

/** The artwork of a cell, with a badge once its meal is cooked or skipped. */
export function MealHero({ cell }) {
  const { t } = useTranslation();
  const { status } = cell.slot;

  return (
    <Card isFlush>
      {cell.recipe ? (
        <RecipeArtwork recipe={cell.recipe} height={HEIGHT} />
      ) : (
        <ArtworkScene emoji={getVacantCellEmoji(cell)} height={HEIGHT} />
      )}
      {status !== 'planned' && (
        <Badge label={t(`planner.marks.${status}`)} style={styles.status} {...CELL_MARKS[status]} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  status: { position: 'absolute', top: SPACE.sm, right: SPACE.sm },
});
