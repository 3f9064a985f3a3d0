import { buildPantryList, searchSections } from '@thyme-left/domain/pantry';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyPantry } from '../components/pantry/list/EmptyPantry';
import { PantryFilters } from '../components/pantry/list/PantryFilters';
import { PantryListFooter } from '../components/pantry/list/PantryListFooter';
import { PantrySectionList } from '../components/pantry/list/PantrySectionList';
import { useItemSelection } from '../components/pantry/list/useItemSelection';
import { DEFAULT_PANTRY_FILTERS, usePantryFilters } from '../components/pantry/list/usePantryFilters';
import { useItemSheets } from '../components/pantry/useItemSheets';
import { TabScreen } from '../components/shell/TabScreen';
import { usePantryItems } from '../hooks/usePantry';
import { usePantryCommands } from '../hooks/usePantryCommands';
import { useToday } from '../hooks/useStoreValue';

export function PantryListScreen({ navigation, route }) {
  const { t } = useTranslation();
  const today = useToday();
  const pantryItems = usePantryItems();
  const commands = usePantryCommands();
  const [filters, changeFilters] = usePantryFilters(route.params);
  const { view, location, query } = filters;
  const list = useMemo(
    () => buildPantryList({ pantryItems, today, view, location }),
    [pantryItems, today, view, location],
  );
  const sections = useMemo(() => searchSections(list.sections, query), [list, query]);
  const visibleItems = sections.flatMap((section) => section.items);
  const { selectedIds, toggleItem, startSelecting, barProps } = useItemSelection(visibleItems);
  const { startConsuming, startDeleting, itemSheet } = useItemSheets();

  const rowHandlers = useMemo(
    () => ({
      onOpen: (item) => navigation.navigate('PantryItem', { itemId: item.id }),
      onToggle: toggleItem,
      onConsume: startConsuming,
      onAddToList: (item) => commands.addToList([item]),
      onDelete: startDeleting,
    }),
    [navigation, commands, toggleItem, startConsuming, startDeleting],
  );

  if (pantryItems.length === 0) {
    return (
      <TabScreen title={t('common.navigation.Pantry')}>
        <EmptyPantry />
      </TabScreen>
    );
  }
  return (
    <TabScreen isScrollable={false} title={t('common.navigation.Pantry')} {...barProps}>
      <PantrySectionList
        sections={sections}
        view={view}
        lowItemKeys={list.lowItemKeys}
        selectedIds={selectedIds}
        handlers={rowHandlers}
        header={
          <PantryFilters
            filters={filters}
            counts={list.counts}
            onChange={changeFilters}
            onStartSelecting={startSelecting}
          />
        }
        footer={
          !selectedIds && (
            <PantryListFooter
              items={visibleItems}
              filters={filters}
              onClearFilters={() => changeFilters(DEFAULT_PANTRY_FILTERS)}
            />
          )
        }
      />
      {itemSheet}
    </TabScreen>
  );
}
