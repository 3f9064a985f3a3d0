import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../hooks/useFormat';
import { useProfile } from '../../../hooks/useStoreValue';
import { AppText } from '../../common/AppText';
import { Badge } from '../../common/Badge';
import { Card } from '../../common/Card';
import { Row } from '../../common/Row';
import { SectionHeading } from '../../common/SectionHeading';

export const AllergenSection = memo(function AllergenSection({ recipe }) {
  const { t } = useTranslation();
  const { formatList } = useFormat();
  const allergies = useProfile((profile) => profile.allergies);
  const { allergens, unrecognizedIngredients, nutritionPerServing, isNutritionEstimated } = recipe;
  const sentences = [
    t(allergens.length > 0 ? 'recipes.view.allergensHint' : 'recipes.view.noAllergens'),
    unrecognizedIngredients.length > 0 &&
      t('recipes.view.unrecognized', { names: formatList(unrecognizedIngredients) }),
    nutritionPerServing && isNutritionEstimated && t('recipes.nutrition.estimated'),
  ].filter(Boolean);

  return (
    <>
      <SectionHeading title={t('recipes.view.allergens')} />
      <Card>
        {allergens.length > 0 && (
          <Row wraps>
            {allergens.map((allergen) => (
              <Badge
                key={allergen}
                tone={allergies.includes(allergen) ? 'danger' : 'neutral'}
                label={t(`foods.allergens.${allergen}`)}
              />
            ))}
          </Row>
        )}
        <AppText variant="caption" color="secondaryText">
          {sentences.join(' ')}
        </AppText>
      </Card>
    </>
  );
});
