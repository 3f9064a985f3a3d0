import { DRAFT_SOURCES } from '@thyme-left/domain/nutrition';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SPACE } from '../../../constants/theme';
import { useLatestLogsQuery } from '../../../hooks/useNutrition';
import { Column } from '../../common/Column';
import { LoadingState } from '../../common/LoadingState';
import { RetryNotice } from '../../common/RetryNotice';
import { SearchField } from '../../common/SearchField';
import { SegmentedControl } from '../../common/SegmentedControl';
import { DraftList } from './DraftList';
import { NoDrafts } from './NoDrafts';

const NO_LOGS = [];

/** Searches recents, the food catalog and recipes. header is shown above the search field. */
export function DraftSearch({ header, query, onChangeQuery, onOpen, onAdd, onEnterCalories }) {
  const { t } = useTranslation();
  const [source, setSource] = useState('all');
  const logsQuery = useLatestLogsQuery();
  const emptyState = (
    <NoDrafts
      hasQuery={query.trim() !== ''}
      onEnterCalories={onEnterCalories}
      onBrowseFoods={() => setSource('foods')}
    />
  );
  const errorNotice = (
    <RetryNotice message={t('nutrition.search.recentsFailed')} onRetry={logsQuery.refetch} style={styles.notice} />
  );

  return (
    <>
      <Column gap="sm" style={styles.controls}>
        {header}
        <SearchField placeholder={t('nutrition.search.placeholder')} value={query} onChangeText={onChangeQuery} />
        <SegmentedControl
          label={t('nutrition.search.source')}
          options={DRAFT_SOURCES.map((value) => ({ value, label: t(`nutrition.search.sources.${value}`) }))}
          value={source}
          onChange={setSource}
        />
        {logsQuery.isPending && <LoadingState />}
      </Column>
      {!logsQuery.isPending && (
        <DraftList
          source={source}
          query={query}
          latestLogs={logsQuery.data ?? NO_LOGS}
          header={logsQuery.isError ? errorNotice : null}
          emptyState={emptyState}
          onOpen={onOpen}
          onAdd={onAdd}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  controls: { paddingHorizontal: SPACE.lg, paddingTop: SPACE.md, paddingBottom: SPACE.xs },
  notice: { marginTop: SPACE.sm },
});
