import { getDraftKey, searchDrafts } from '@thyme-left/domain/nutrition';
import { useDeferredValue, useEffect, useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SPACE } from '../../../constants/theme';
import { useLibraryRecipes } from '../../../hooks/useRecipes';
import { useProfile } from '../../../hooks/useStoreValue';
import { SectionHeading } from '../../common/SectionHeading';
import { VirtualList } from '../../common/VirtualList';
import { DraftRow } from './DraftRow';

/** Lists what matches query in source. */
export function DraftList({ source, query, latestLogs, header, emptyState, onOpen, onAdd }) {
  const { t } = useTranslation();
  const deferredQuery = useDeferredValue(query);
  const listRef = useRef(null);
  const recipes = useLibraryRecipes();
  const profile = useProfile();
  const rows = useMemo(
    () => searchDrafts({ source, query: deferredQuery }, { latestLogs, recipes, profile }).flatMap(listSectionRows),
    [source, deferredQuery, latestLogs, recipes, profile],
  );

  useEffect(() => {
    listRef.current?.scrollToTop();
  }, [source, deferredQuery]);

  function renderRow({ item: row }) {
    if (row.type === 'header') {
      return <SectionHeading title={t(`nutrition.search.sources.${row.key}`)} style={styles.header} />;
    }
    return <DraftRow draft={row.draft} isFirst={row.isFirst} isLast={row.isLast} onOpen={onOpen} onAdd={onAdd} />;
  }

  return (
    <VirtualList
      ref={listRef}
      data={rows}
      keyExtractor={(row) => row.key}
      getItemType={(row) => row.type}
      renderItem={renderRow}
      ListHeaderComponent={header}
      ListEmptyComponent={emptyState}
      contentContainerStyle={styles.content}
    />
  );
}

function listSectionRows({ source, drafts }) {
  const draftRows = drafts.map((draft, index) => ({
    type: 'draft',
    key: `${source}:${getDraftKey(draft)}`,
    draft,
    isFirst: index === 0,
    isLast: index === drafts.length - 1,
  }));
  return [{ type: 'header', key: source }, ...draftRows];
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACE.lg, paddingBottom: SPACE.lg },
  header: { paddingVertical: SPACE.sm },
});
