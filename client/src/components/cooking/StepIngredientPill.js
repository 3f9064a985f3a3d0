import { getFoodPicture } from '@thyme-left/domain/foods';
import { useTranslation } from 'react-i18next';
import { RADII, SPACE } from '../../constants/theme';
import { useRecipeFormat } from '../../hooks/useRecipeFormat';
import { createStylesHook } from '../../hooks/useTheme';
import { AppText } from '../common/AppText';
import { Picture } from '../common/Picture';
import { Row } from '../common/Row';

/** mention is one of the ingredients of a step, shown at servings of recipe. */
export function StepIngredientPill({ mention: { ingredient, isPartial, sourceStepIndex }, recipe, servings }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatIngredientParts } = useRecipeFormat();
  const amount = ingredient.amount ? (ingredient.amount * servings) / recipe.servings : null;
  const { quantity, name } = formatIngredientParts({ ...ingredient, amount }, recipe);
  const notes = [
    isPartial && amount && t('cooking.inTotal'),
    sourceStepIndex === null ? ingredient.note : t('cooking.fromStep', { number: sourceStepIndex + 1 }),
    ingredient.optional && t('recipes.view.optional'),
  ].filter(Boolean);

  return (
    <Row accessible style={styles.pill}>
      <Picture emoji={getFoodPicture(ingredient)} size={24} />
      <AppText variant="row" maxScale={1.6} style={styles.text}>
        {`${quantity} ${name}`.trim()}
        {notes.length > 0 && (
          <AppText variant="caption" color="secondaryText" maxScale={1.6}>
            {` · ${notes.join(', ')}`}
          </AppText>
        )}
      </AppText>
    </Row>
  );
}

const useStyles = createStylesHook((colors) => ({
  pill: {
    maxWidth: '100%',
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADII.card,
    backgroundColor: colors.surface,
  },
  text: { flexShrink: 1 },
}));
