import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormat } from '../../hooks/useFormat';
import { useIsOnline } from '../../hooks/useStoreValue';
import { AppText } from '../common/AppText';
import { Chip } from '../common/Chip';
import { Column } from '../common/Column';
import { Notice } from '../common/Notice';

/** page is the first page of results. hiddenCount is the number of loaded recipes that the profile excludes. */
export function OnlineResultsHeader({
  page: { catalogSize, correctedQuery },
  hiddenCount,
  showsHidden,
  onToggleHidden,
}) {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  const isOnline = useIsOnline();

  return (
    <Column gap="sm">
      {!isOnline && (
        <Notice icon="cloud-offline" title={t('common.offline.title')} message={t('online.search.offline')} />
      )}
      {correctedQuery && <AppText variant="label">{t('online.search.corrected', { query: correctedQuery })}</AppText>}
      <AppText variant="caption" color="secondaryText">
        {t('online.search.catalogSize', { count: catalogSize, size: formatNumber(catalogSize) })}
      </AppText>
      {hiddenCount > 0 && (
        <Chip
          icon={showsHidden ? 'eye' : 'eye-off-outline'}
          label={t('online.search.showHidden', { count: hiddenCount })}
          isSelected={showsHidden}
          onPress={onToggleHidden}
          style={styles.chip}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  chip: { alignSelf: 'flex-start' },
});
