import { useTranslation } from 'react-i18next';
import { Badge } from '../common/Badge';

/** States what a recipe rescues, or else what it still needs. */
export function MatchBadge({ match: { rescuedItems, shortages } }) {
  const { t } = useTranslation();

  if (rescuedItems.length > 0) {
    return <Badge tone="success" label={t('recipes.match.rescues', { count: rescuedItems.length })} />;
  }
  if (shortages.length === 0) {
    return <Badge tone="success" label={t('recipes.match.complete')} />;
  }
  return <Badge label={t('recipes.match.toBuy', { count: shortages.length })} />;
}
