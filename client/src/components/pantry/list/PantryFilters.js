import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Chip } from '../../common/Chip';
import { Column } from '../../common/Column';
import { HorizontalScroller } from '../../common/HorizontalScroller';
import { ListRow } from '../../common/ListRow';
import { RowGroup } from '../../common/RowGroup';
import { SearchField } from '../../common/SearchField';
import { SegmentedControl } from '../../common/SegmentedControl';
import { listLocationOptions } from '../locationOptions';
import { FreshnessBar } from './FreshnessBar';

const VIEW_ICONS = { soon: 'time-outline', low: 'cart-outline' };

/** The controls above the pantry list. filters is { query, location, view }, and onChange receives the changed ones. */
export function PantryFilters({ filters, counts, onChange, onStartSelecting }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const locationOptions = [{ value: 'all', label: t('pantry.list.all') }, ...listLocationOptions(t)];
  // The summaries are hidden during a search, so that the results fit above the keyboard.
  const isSearching = filters.query !== '';

  return (
    <Column gap="md">
      <SearchField
        placeholder={t('pantry.list.search', { count: counts.all })}
        value={filters.query}
        onChangeText={(query) => onChange({ query })}
      />
      <SegmentedControl
        label={t('pantry.form.location')}
        options={locationOptions}
        value={filters.location}
        onChange={(location) => onChange({ location })}
      />
      {!isSearching && <FreshnessBar counts={counts} />}
      <HorizontalScroller>
        {Object.entries(VIEW_ICONS).map(([view, icon]) => (
          <Chip
            key={view}
            icon={icon}
            label={t(`pantry.list.views.${view}`)}
            isSelected={filters.view === view}
            onPress={() => onChange({ view: filters.view === view ? 'all' : view })}
          />
        ))}
        <Chip icon="checkmark-done" label={t('pantry.selection.start')} onPress={onStartSelecting} />
      </HorizontalScroller>
      {!isSearching && counts.expired > 0 && (
        <RowGroup>
          <ListRow
            emoji="⏰"
            color="danger"
            title={t('pantry.toCheck', { count: counts.expired })}
            subtitle={t('pantry.list.reviewHint')}
            onPress={() => navigation.navigate('ExpiredReview')}
          />
        </RowGroup>
      )}
    </Column>
  );
}
