import { StyleSheet } from 'react-native';
import { SPACE } from '../../constants/theme';
import { useBottomInset } from '../../hooks/useBottomInset';
import { Column } from '../common/Column';
import { QueryContent } from '../common/QueryContent';
import { Screen } from '../common/Screen';
import { VirtualList } from '../common/VirtualList';

/** A screen that lists the rows of query as cards. The other props go to VirtualList. */
export function QueryListScreen({ title, query, emptyState, renderItem, ...listProps }) {
  const bottomInset = useBottomInset();
  const hasRows = query.data?.length > 0;

  function renderList(rows) {
    return (
      <VirtualList
        data={rows}
        keyExtractor={(row) => row.id}
        renderItem={(info) => (
          <Column gap="md" style={styles.item}>
            {renderItem(info)}
          </Column>
        )}
        contentContainerStyle={{ padding: SPACE.lg, paddingBottom: bottomInset }}
        {...listProps}
      />
    );
  }

  return (
    <Screen isScrollable={!hasRows} title={title}>
      <QueryContent query={query} noticeStyle={hasRows && styles.notice}>
        {(rows) => (hasRows ? renderList(rows) : emptyState)}
      </QueryContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  notice: { margin: SPACE.lg, marginBottom: 0 },
  item: { paddingBottom: SPACE.md },
});
