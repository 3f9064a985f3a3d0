import { getItemKey } from '@thyme-left/domain/pantry';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../../constants/theme';
import { useBottomInset } from '../../../hooks/useBottomInset';
import { useToday } from '../../../hooks/useStoreValue';
import { SectionHeading } from '../../common/SectionHeading';
import { VirtualList } from '../../common/VirtualList';
import { PantryListRow } from './PantryListRow';

// Unlike ListFooterComponent, an entry is not rendered until it is near the viewport.
const FOOTER_ENTRY = { type: 'footer', key: 'footer' };

/** The pantry's sections as one recycling list. selectedIds is null outside selection mode. */
export function PantrySectionList({ sections, view, lowItemKeys, selectedIds, handlers, header, footer }) {
  const { t } = useTranslation();
  const today = useToday();
  const bottomInset = useBottomInset();
  const entries = useMemo(() => [...sections.flatMap(listEntries), FOOTER_ENTRY], [sections]);

  function renderEntry({ item: entry }) {
    if (entry.type === 'footer') {
      return <View style={styles.footer}>{footer}</View>;
    }
    if (entry.type === 'heading') {
      return (
        <SectionHeading
          title={t(view === 'soon' ? `pantry.list.statuses.${entry.key}` : `foods.categories.${entry.key}`)}
          caption={t('pantry.itemCount', { count: entry.itemCount })}
          style={styles.heading}
        />
      );
    }
    return (
      <PantryListRow
        item={entry.item}
        today={today}
        isLow={lowItemKeys.has(getItemKey(entry.item))}
        isFirst={entry.isFirst}
        isLast={entry.isLast}
        isSelected={selectedIds?.includes(entry.key)}
        handlers={handlers}
      />
    );
  }

  return (
    <VirtualList
      data={entries}
      keyExtractor={(entry) => entry.key}
      getItemType={(entry) => entry.type}
      renderItem={renderEntry}
      ListHeaderComponent={header}
      contentContainerStyle={{ padding: SPACE.lg, paddingBottom: SPACE.lg + (selectedIds ? 0 : bottomInset) }}
    />
  );
}

function listEntries({ key, items }) {
  return [
    { type: 'heading', key, itemCount: items.length },
    ...items.map((item, index) => ({
      type: 'item',
      key: item.id,
      item,
      isFirst: index === 0,
      isLast: index === items.length - 1,
    })),
  ];
}

const styles = StyleSheet.create({
  heading: { marginTop: SPACE.lg, marginBottom: SPACE.md },
  footer: { paddingTop: SPACE.md },
});
