import { countActiveFilters } from '@thyme-left/domain/recipes';
import { useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Column } from '../components/common/Column';
import { Row } from '../components/common/Row';
import { SegmentedControl } from '../components/common/SegmentedControl';
import { OnlineRecipeList } from '../components/online/OnlineRecipeList';
import { FilterButton } from '../components/recipes/list/FilterButton';
import { LocalRecipeList } from '../components/recipes/list/LocalRecipeList';
import { RecipeFilterSheet } from '../components/recipes/RecipeFilterSheet';
import { RecipeSearchField } from '../components/recipes/RecipeSearchField';
import { TabScreen } from '../components/shell/TabScreen';
import { SPACE } from '../constants/theme';
import { RECIPE_TABS, useRecipeCriteria } from '../hooks/useRecipeCriteria';
import { useRecipeResults } from '../hooks/useRecipeResults';

export function RecipeListScreen({ route }) {
  const { t } = useTranslation();
  const [isFilterSheetOpen, setIsFilterSheetOpen] = useState(false);
  const { criteria, updateCriteria, clearCriteria } = useRecipeCriteria(route.params);
  // The list renders after the search field, so that typing does not wait for it.
  const listCriteria = useDeferredValue(criteria);
  const results = useRecipeResults(listCriteria);
  const isOnlineTab = listCriteria.tab === 'online';

  return (
    <TabScreen title={t('recipes.title')} isScrollable={false}>
      <Column gap="md" style={styles.controls}>
        <SegmentedControl
          label={t('recipes.tabs.label')}
          options={RECIPE_TABS.map((tab) => ({ value: tab, label: t(`recipes.tabs.${tab}`) }))}
          value={criteria.tab}
          onChange={(tab) => updateCriteria({ tab })}
        />
        <Row>
          <RecipeSearchField
            value={criteria.query}
            onChangeText={(query) => updateCriteria({ query })}
            style={styles.searchField}
          />
          <FilterButton activeCount={countActiveFilters(criteria.filters)} onPress={() => setIsFilterSheetOpen(true)} />
        </Row>
      </Column>
      {isOnlineTab ? (
        <OnlineRecipeList query={listCriteria.query} filters={listCriteria.filters} onClear={clearCriteria} />
      ) : (
        <LocalRecipeList criteria={listCriteria} results={results} onChange={updateCriteria} onClear={clearCriteria} />
      )}
      {isFilterSheetOpen && (
        <RecipeFilterSheet
          filters={criteria.filters}
          resultCount={isOnlineTab ? undefined : results.recipes.length}
          onChange={(filters) => updateCriteria({ filters })}
          onClose={() => setIsFilterSheetOpen(false)}
        />
      )}
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  controls: { padding: SPACE.lg, paddingBottom: SPACE.md },
  searchField: { flex: 1 },
});
