import { listCellMarks } from '@thyme-left/domain/planner';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RADII } from '../../../constants/theme';
import { createStylesHook } from '../../../hooks/useTheme';
import { AppText } from '../../common/AppText';
import { Icon } from '../../common/Icon';
import { RecipeThumbnail } from '../../recipes/RecipeThumbnail';
import { CELL_MARKS } from '../cellMarks';
import { MIN_PICTURE_HEIGHT, useTileLayout } from './useTileLayout';

const PICTURE_SIZE = 48;
const MARK_POSITIONS = [{ right: 3 }, { left: 3 }];

/** The content of a grid cell that has a recipe: its picture, its short title and its two most important marks. */
export function RecipeTile({ cell }) {
  const { t } = useTranslation();
  const { titleLineCount, captionHeight } = useTileLayout();
  const styles = useStyles();
  const { slot, recipe, hasConflict } = cell;
  const title = slot.kind === 'leftovers' ? t('planner.cell.leftovers') : (recipe.shortTitle ?? recipe.title);
  const marks = listCellMarks(cell).slice(0, MARK_POSITIONS.length);

  return (
    <View style={[styles.tile, hasConflict && styles.conflict]}>
      <RecipeThumbnail
        recipe={recipe}
        size={PICTURE_SIZE}
        style={[styles.picture, slot.status === 'skipped' && styles.skipped]}
      />
      <View style={[styles.caption, { height: captionHeight }]}>
        <AppText variant="micro" color={hasConflict ? 'danger' : 'text'} align="center" numberOfLines={titleLineCount}>
          {title}
        </AppText>
      </View>
      {marks.map((mark, index) => (
        <View key={mark} style={[styles.mark, MARK_POSITIONS[index]]}>
          <Icon name={CELL_MARKS[mark].icon} color={CELL_MARKS[mark].tone} size={12} />
        </View>
      ))}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  tile: {
    flexGrow: 1,
    overflow: 'hidden',
    borderRadius: RADII.control,
    backgroundColor: colors.surface,
    boxShadow: `0 0 0 1px ${colors.track}`,
  },
  conflict: { backgroundColor: colors.dangerFill, boxShadow: `0 0 0 2px ${colors.dangerGraphic}` },
  picture: { flexGrow: 1, width: '100%', height: MIN_PICTURE_HEIGHT, paddingBottom: 3, borderRadius: 0 },
  skipped: { opacity: 0.35 },
  caption: { justifyContent: 'center', paddingHorizontal: 2 },
  mark: {
    position: 'absolute',
    top: 3,
    width: 19,
    height: 19,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    backgroundColor: colors.surface,
  },
}));
