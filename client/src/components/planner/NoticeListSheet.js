import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat';
import { usePlannerText } from '../../hooks/usePlannerText';
import { useRecipes } from '../../hooks/useRecipes';
import { formatRoundedMoney } from '../../utils/shoppingText';
import { Button } from '../common/Button';
import { Notice } from '../common/Notice';
import { Sheet } from '../common/Sheet';

const ROUTE_BY_NOTICE_TYPE = { noRecipes: 'DietSettings', tooFewRecipes: 'RecipeEditor', rotationSkipped: 'Rotations' };

/** Explains each rule that the generator relaxed or could not meet, with a link to its remedy. */
export function NoticeListSheet({ notices, onClose }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const { formatSlotIds } = usePlannerText();
  const recipes = useRecipes();

  function formatMessage({ type, count, meals = [], cost = 0, budget = 0, slotId, recipeId }) {
    return t(`planner.notices.${type}.message`, {
      count,
      meals: format.formatList(meals.map((meal) => t(`planner.mealNames.${meal}`))),
      cost: formatRoundedMoney(cost, format),
      budget: formatRoundedMoney(budget, format),
      cell: slotId && formatSlotIds([slotId]),
      recipe: recipes.find((recipe) => recipe.id === recipeId)?.title,
    });
  }

  return (
    <Sheet
      title={t('planner.notices.title')}
      footer={<Button grows label={t('common.done')} onPress={onClose} />}
      onClose={onClose}
    >
      {notices.map((notice, index) => {
        const routeName = ROUTE_BY_NOTICE_TYPE[notice.type];
        return (
          <Notice
            key={index}
            tone="warning"
            title={t(`planner.notices.${notice.type}.title`)}
            message={formatMessage(notice)}
            actionLabel={routeName && t(`planner.notices.${notice.type}.action`)}
            onAction={() => navigation.navigate(routeName)}
          />
        );
      })}
    </Sheet>
  );
}
