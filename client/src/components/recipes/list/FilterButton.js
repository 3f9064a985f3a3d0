import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { CountBadge } from '../../common/CountBadge';
import { IconButton } from '../../common/IconButton';

export function FilterButton({ activeCount, onPress }) {
  const { t } = useTranslation();

  return (
    <IconButton
      variant="outlined"
      icon="options-outline"
      label={t('recipes.filters.open', { count: activeCount })}
      onPress={onPress}
    >
      <CountBadge count={activeCount} style={styles.badge} />
    </IconButton>
  );
}

const styles = StyleSheet.create({
  badge: { top: -6, right: -6 },
});
