import { useNavigation } from '@react-navigation/native';
import { createExclusionLookup } from '@thyme-left/domain/planner';
import { MEALS } from '@thyme-left/domain/recipes';
import { intersection } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../hooks/useFormat';
import { usePlannerText } from '../../../hooks/usePlannerText';
import { formatRoundedMoney } from '../../../utils/shoppingText';
import { Button } from '../../common/Button';
import { Notice } from '../../common/Notice';
import { Sheet } from '../../common/Sheet';

const ROUTE_BY_NOTICE_TYPE = { noRecipes: 'DietSettings', tooFewRecipes: 'RecipeEditor', rotationSkipped: 'Rotations' };

/** Explains each rule that the generator relaxed or could not meet, with a link to the screen that resolves it. */
export function NoticeListSheet({ notices, input, onClose }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const { formatSlotIds } = usePlannerText();
  const getExclusion = createExclusionLookup(input);

  /** Each type of notice has only the fields that its message uses. */
  function formatMessage({ type, count, meals = [], cost = 0, budget = 0, slotId, recipeId }) {
    return t(`planner.notices.${type}.message`, {
      count,
      meals: format.formatList(intersection(MEALS, meals).map((meal) => t(`planner.mealNames.${meal}`))),
      cost: formatRoundedMoney(cost, format),
      budget: formatRoundedMoney(budget, format),
      cell: slotId && formatSlotIds([slotId]),
      recipe: input.recipes.find((recipe) => recipe.id === recipeId)?.title,
      cause: t(`planner.notices.causes.${getExclusion(recipeId) ?? 'noFreeCell'}`),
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
