import { getDaysLeft, isExpired } from '@thyme-left/domain/pantry';
import { requiresThawing } from '@thyme-left/domain/planner';
import { isRescuable } from '@thyme-left/domain/recipes';
import { useTranslation } from 'react-i18next';
import { useToday } from '../../../hooks/useStoreValue';
import { Badge } from '../../common/Badge';
import { ExpiryBadge } from '../../pantry/ExpiryBadge';

/** States an ingredient's shortage, or the status of the batch that covers it. */
export function IngredientStockBadge({ entry: { ingredient, status, stockUses } }) {
  const { t } = useTranslation();
  const today = useToday();

  if (status !== 'have') {
    const tone = status === 'not_enough' ? 'warning' : 'neutral';
    return ingredient.optional ? null : <Badge tone={tone} label={t(`recipes.view.status.${status}`)} />;
  }
  if (stockUses.some(({ item }) => requiresThawing(item))) {
    return <Badge tone="info" label={t('recipes.view.frozen')} />;
  }

  const earliestItem = stockUses[0]?.item;
  if (!earliestItem || !isRescuable(earliestItem, today)) {
    return null;
  }
  if (isExpired(earliestItem, today)) {
    return <Badge tone="danger" label={t('recipes.view.checkFirst')} />;
  }
  return <ExpiryBadge daysLeft={getDaysLeft(earliestItem.expiresOn, today)} />;
}
