import { groupLinesByAisle } from '@thyme-left/domain/shopping';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RADII, SPACE } from '../../constants/theme';
import { useProfile } from '../../hooks/useStoreValue';
import { createStylesHook } from '../../hooks/useTheme';
import { Divider } from '../common/Divider';
import { SectionHeading } from '../common/SectionHeading';
import { VirtualList } from '../common/VirtualList';

/** The lines of a list under their aisles, each as renderLine(line). header and footer scroll with them. */
export function AisleList({ lines, renderLine, header, footer }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const aisleOrder = useProfile((profile) => profile.aisleOrder);
  const rows = useMemo(() => groupLinesByAisle(lines, aisleOrder).flatMap(listRows), [lines, aisleOrder]);

  function renderRow({ item: row }) {
    if (row.type === 'aisle') {
      return <SectionHeading title={t(`foods.aisles.${row.key}`)} style={styles.aisle} />;
    }
    return (
      <View style={[styles.line, row.isFirst && styles.firstLine, row.isLast && styles.lastLine]}>
        {!row.isFirst && <Divider isInset />}
        {renderLine(row.line)}
      </View>
    );
  }

  return (
    <VirtualList
      data={rows}
      keyExtractor={(row) => row.key}
      getItemType={(row) => row.type}
      renderItem={renderRow}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      contentContainerStyle={styles.content}
    />
  );
}

function listRows({ aisle, lines }) {
  const lineRows = lines.map((line) => ({
    type: 'line',
    key: line.id,
    line,
    isFirst: line === lines[0],
    isLast: line === lines.at(-1),
  }));
  return [{ type: 'aisle', key: aisle }, ...lineRows];
}

const useStyles = createStylesHook((colors) => ({
  content: { paddingHorizontal: SPACE.lg, paddingBottom: SPACE.lg },
  aisle: { marginTop: SPACE.lg, marginBottom: SPACE.md },
  line: { backgroundColor: colors.surface },
  firstLine: { borderTopLeftRadius: RADII.card, borderTopRightRadius: RADII.card },
  lastLine: { borderBottomLeftRadius: RADII.card, borderBottomRightRadius: RADII.card },
}));
