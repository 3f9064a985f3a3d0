import { isEqual } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { usePantryCommands } from '../../../hooks/usePantryCommands';
import { Button } from '../../common/Button';
import { Column } from '../../common/Column';
import { CommonFoodGrid } from '../CommonFoodGrid';
import { ExpiringItemRecipes } from './ExpiringItemRecipes';
import { NoMatchingItems } from './NoMatchingItems';
import { DEFAULT_PANTRY_FILTERS } from './usePantryFilters';

/** The list's footer: the state for no results, recipes, the actions of the low view, or the quick-add grid. */
export function PantryListFooter({ items, filters, onClearFilters }) {
  const { t } = useTranslation();
  const commands = usePantryCommands();

  if (items.length === 0) {
    return <NoMatchingItems filters={filters} onClearFilters={onClearFilters} />;
  }
  if (filters.view === 'soon') {
    return <ExpiringItemRecipes items={items} />;
  }
  if (filters.view === 'low') {
    const finishedItems = items.filter((item) => item.qty === 0 && item.lowThreshold === null);
    return (
      <Column gap="sm">
        <Button icon="cart-outline" label={t('pantry.list.addAllToList')} onPress={() => commands.addToList(items)} />
        {finishedItems.length > 0 && (
          <Button
            variant="text"
            label={t('pantry.list.clearFinished', { count: finishedItems.length })}
            onPress={() => commands.deleteItems(finishedItems)}
          />
        )}
      </Column>
    );
  }
  return isEqual(filters, DEFAULT_PANTRY_FILTERS) ? <CommonFoodGrid /> : null;
}
